import { screen } from '@testing-library/react-native';
import { en } from '../../src/i18n/en';
import { launch, pass, press } from '../support/app';
import { GRANTED_PERMISSIONS, listScreenPaths, PHONE_MODELS } from '../support/screenPaths';

const INVALID_TEXT = new RegExp(`NaN|undefined|Infinity|\\[object|{{|${en.crashed}|${en.reading}`);

describe.each(PHONE_MODELS)('on the %s phone', (model) => {
  test.each(listScreenPaths())(
    'the $expectedTitle screen renders valid text',
    async ({ tab, buttons, expectedTitle }) => {
      await launch({ model, ...GRANTED_PERMISSIONS });
      await press(tab, ...buttons);
      await pass(1000);
      expect(screen.getAllByRole('heading')[0]).toHaveTextContent(expectedTitle);
      expect(screen.queryAllByText(INVALID_TEXT)).toHaveLength(0);
    },
  );
});

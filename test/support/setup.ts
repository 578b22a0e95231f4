import * as fc from 'fast-check';

fc.configureGlobal({ seed: 20_270_107, numRuns: 200 });

// Hermes has no plural rules, so the tests must not lean on Node's.
delete Intl.PluralRules;

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Jest has no layout, so lists are told the size of a phone and of a row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 50 }),
}));

jest.mock('expo-localization', () => ({ useLocales: () => [{ languageTag: 'en-US' }] }));

let errors: jest.SpyInstance;
beforeEach(() => {
  errors = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {})
    .mockClear();
});
afterEach(() => {
  expect(errors.mock.calls.slice(0, 1)).toEqual([]);
});

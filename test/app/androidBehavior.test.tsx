import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { SystemBars } from 'react-native-edge-to-edge';
import { launch, press } from '../support/app';

// SystemBars keeps its last native state unless a mounted instance sets `hidden` explicitly.
test('the system bars are shown again after a full-screen hardware test', async () => {
  await launch();
  await press('Tools', 'Hardware tests', 'Multi-touch', 'Start', 'Stop');
  expect(screen.UNSAFE_getByType(SystemBars).props.hidden).toBe(false);
});

test('text with maxFontSizeMultiplier has no fixed lineHeight', async () => {
  await launch();
  const headerTitle = screen.getByRole('heading', { name: 'Glassback' });
  expect(StyleSheet.flatten(headerTitle.props.style).lineHeight).toBeUndefined();
});

test('Share is disabled during a sensor recording, because the share sheet would end it', async () => {
  await launch({ model: 'budget' });
  await press('Sensors', 'Accelerometer', 'Record');
  expect(screen.getByLabelText('Share')).toBeDisabled();
});

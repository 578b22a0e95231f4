import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { launch, pass, press, store } from '../support/app';

const exitApp = jest.spyOn(BackHandler, 'exitApp');
const title = () => screen.getAllByRole('heading')[0];

async function back() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await pass(500);
}

beforeEach(() => exitApp.mockClear());

test('Back closes a dialog, then the screen, then the tab, and only then the app', async () => {
  await launch();
  await press('Info', 'Settings', 'Theme');
  await back();
  expect(screen.queryByText('Dark')).toBeNull();
  expect(title()).toHaveTextContent('Settings');
  await back();
  expect(title()).toHaveTextContent('Info');
  await back();
  expect(title()).toHaveTextContent('Glassback');
  expect(exitApp).not.toHaveBeenCalled();
  await back();
  expect(exitApp).toHaveBeenCalled();
});

test('Back does not return to onboarding', async () => {
  await launch({}, (services) => store(services, 'settings', {}));
  await press('Skip all');
  await back();
  expect(exitApp).toHaveBeenCalled();
});

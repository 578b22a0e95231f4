import { impactAsync } from 'expo-haptics';
import { AppState } from 'react-native';
import { phoneServices } from '../../platform/services';
import { SETTINGS } from '../../src/store/settings';
import { Vault } from '../../src/store/Vault';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeModule: (moduleName) => ({ moduleName }),
}));
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }));

test.each(Object.keys(phoneServices.device))('device.%s is the native module of the same name', (topic) => {
  expect(phoneServices.device[topic].moduleName.toLowerCase()).toBe(`glassback${topic}`);
});

test('settings round-trip through AsyncStorage', async () => {
  await new Vault(phoneServices.storage)
    .open(SETTINGS)
    .update((settings) => ({ ...settings, tempUnit: 'F' }));
  const reopenedRecord = new Vault(phoneServices.storage).open(SETTINGS);
  await reopenedRecord.loaded;
  expect(reopenedRecord.value.tempUnit).toBe('F');
});

test('speedTest is null if EXPO_PUBLIC_SPEED_TEST_URL is not set', () => {
  expect(phoneServices.speedTest).toBeNull();
});

test('pulseVibrator triggers a heavy impact', async () => {
  await phoneServices.pulseVibrator();
  expect(impactAsync).toHaveBeenCalledWith('heavy');
});

test.each([
  ['active', true],
  ['background', false],
])('in the app state %s, isForeground returns %s', (appState, expected) => {
  AppState.currentState = appState;
  expect(phoneServices.lifecycle.isForeground()).toBe(expected);
});

test('the function that lifecycle.subscribe returns removes the AppState listener', () => {
  const subscription = { remove: jest.fn() };
  jest.spyOn(AppState, 'addEventListener').mockReturnValue(subscription);
  const unsubscribe = phoneServices.lifecycle.subscribe(() => {});
  unsubscribe();
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

import { fireEvent, screen } from '@testing-library/react-native';
import { pass, press } from '../support/app';
import { openHardwareTest, startHardwareTest } from './support';

function performGesture(touchCount: number) {
  const touches = Array.from({ length: touchCount }, () => ({ pageX: 100, pageY: 100 }));
  fireEvent(screen.getByTestId('touchArea'), 'responderStart', { nativeEvent: { touches } });
  fireEvent(screen.getByTestId('touchArea'), 'responderRelease');
}

describe.each([
  { testName: 'Ear proximity', testKey: 'proximity', stimulus: { covered: true } },
  { testName: 'Light sensor', testKey: 'light', stimulus: { covered: true } },
  { testName: 'Accelerometer', testKey: 'accelerometer', stimulus: { pose: 'rotating' } },
  { testName: 'Charging', testKey: 'charging', stimulus: { charging: true } },
  { testName: 'Headset', testKey: 'headset', stimulus: { headsetConnected: true } },
  { testName: 'Volume up', testKey: 'volumeUp', stimulus: { pressedVolumeKey: 'up' } },
  { testName: 'Volume down', testKey: 'volumeDown', stimulus: { pressedVolumeKey: 'down' } },
  { testName: 'NFC', testKey: 'nfc', stimulus: { nfcTagInRange: true } },
])('the $testKey test', ({ testName, testKey, stimulus }) => {
  test('passes after its stimulus', async () => {
    const app = await startHardwareTest(testName);
    await app.set(stimulus);
    await pass(2000);
    expect(await app.stored('testResults')).toMatchObject([{ testKey, status: 'passed', note: 'automatic' }]);
  });

  test('stores no result without its stimulus', async () => {
    const app = await startHardwareTest(testName);
    await pass(2000);
    expect(await app.stored('testResults')).toBeUndefined();
  });
});

test.each([
  { testName: 'Flashlight', testKey: 'flashlight', button: 'Pass', status: 'passed' },
  { testName: 'Loudspeaker', testKey: 'loudspeaker', button: 'Fail', status: 'failed' },
  { testName: 'Ear speaker', testKey: 'earSpeaker', button: 'Pass', status: 'passed' },
  { testName: 'Microphone', testKey: 'microphone', button: 'Fail', status: 'failed' },
  { testName: 'Vibration', testKey: 'vibration', button: 'Pass', status: 'passed' },
])('pressing $button marks the $testKey test as $status', async ({ testName, testKey, button, status }) => {
  const app = await startHardwareTest(testName);
  await press(button);
  expect(await app.stored('testResults')).toMatchObject([{ testKey, status, note: 'manual' }]);
});

test('the display test accepts a verdict after its six colors', async () => {
  const app = await startHardwareTest('Display');
  await press('Red', 'Green', 'Blue', 'White', 'Grey', 'Black', 'Pass');
  expect(await app.stored('testResults')).toMatchObject([{ testKey: 'display', status: 'passed' }]);
});

test('the multiTouch test passes with two simultaneous touches', async () => {
  await startHardwareTest('Multi-touch');
  performGesture(2);
  await pass();
  expect(screen.getByTestId('testStatus')).toHaveTextContent(/Passed/);
});

test('the multiTouch test does not pass with two consecutive single touches', async () => {
  const app = await startHardwareTest('Multi-touch');
  performGesture(1);
  performGesture(1);
  await pass();
  expect(await app.stored('testResults')).toBeUndefined();
});

test('the bluetooth test passes after the user enables the adapter in the system dialog', async () => {
  await startHardwareTest('Bluetooth', { bluetoothEnabled: false });
  await pass(1000);
  expect(screen.getByTestId('testStatus')).toHaveTextContent(/Passed/);
});

test('the fingerprint test passes after a successful authentication', async () => {
  await startHardwareTest('Fingerprint');
  await pass(1000);
  expect(screen.getByTestId('testStatus')).toHaveTextContent(/Passed/);
});

test('the charging test passes when the charger is unplugged', async () => {
  const app = await startHardwareTest('Charging', { charging: true });
  await app.set({ charging: false });
  await pass(500);
  expect(screen.getByTestId('testStatus')).toHaveTextContent(/Passed/);
});

test('the volumeUp test ignores the volume down key', async () => {
  const app = await startHardwareTest('Volume up');
  await app.set({ pressedVolumeKey: 'down' });
  expect(await app.stored('testResults')).toBeUndefined();
});

test('the microphone test shows the level in dBFS', async () => {
  await startHardwareTest('Microphone');
  await pass();
  expect(screen.getByText(/^-\d+ dBFS$/)).toBeOnTheScreen();
});

test('a skipped test stores no result', async () => {
  const app = await openHardwareTest('Fingerprint', { model: 'budget' });
  expect(screen.getByTestId('testStatus')).toHaveTextContent(/Skipped/);
  expect(await app.stored('testResults')).toBeUndefined();
});

test.each([
  { cause: 'a timeout', testName: 'Charging', state: {}, waitMs: 30_000, message: /Nothing was detected/ },
  {
    cause: 'a denied permission',
    testName: 'Microphone',
    state: { promptAnswer: 'deny' },
    message: /its permission/,
  },
  {
    cause: 'no enrolled finger',
    testName: 'Fingerprint',
    state: { biometricResult: 'notEnrolled' },
    message: /No fingerprint/,
  },
  {
    cause: 'a biometric lockout',
    testName: 'Fingerprint',
    state: { biometricResult: 'lockout' },
    message: /too many tries/,
  },
  {
    cause: 'a cancelled prompt',
    testName: 'Fingerprint',
    state: { biometricResult: 'cancelled' },
    message: /interrupted/,
  },
  { cause: 'disabled NFC', testName: 'NFC', state: { nfcEnabled: false }, message: /NFC is turned off/ },
  {
    cause: 'a rejected native call',
    testName: 'Flashlight',
    state: { model: 'locked' },
    message: /would not let/,
  },
  {
    cause: 'a refused sensor',
    testName: 'Accelerometer',
    state: { model: 'locked' },
    message: /would not let/,
  },
])('$cause shows a message instead of a verdict', async ({ testName, state, waitMs = 1000, message }) => {
  const app = await startHardwareTest(testName, state);
  await pass(waitMs);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(await app.stored('testResults')).toBeUndefined();
});

test('a test can be repeated after an inconclusive run', async () => {
  const app = await startHardwareTest('Fingerprint', { biometricResult: 'cancelled' });
  await pass(1000);
  await app.set({ biometricResult: 'success' });
  await press('Test again');
  await pass(1000);
  expect(screen.getByTestId('testStatus')).toHaveTextContent(/Passed/);
});

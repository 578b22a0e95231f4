import { pass, press } from '../support/app';
import { openHardwareTest, startHardwareTest } from './support';

describe.each([
  { testName: 'Flashlight', hardware: 'torch' },
  { testName: 'Loudspeaker', hardware: 'speaker' },
  { testName: 'Ear speaker', hardware: 'earpiece' },
  { testName: 'Microphone', hardware: 'microphone' },
  { testName: 'Vibration', hardware: 'vibrator' },
  { testName: 'Volume up', hardware: 'volumeKeys' },
  { testName: 'NFC', hardware: 'nfcReader' },
])('$hardware', ({ testName, hardware }) => {
  test('is acquired when the test starts', async () => {
    const app = await startHardwareTest(testName);
    expect(app.outputs().activeHardware).toBe(hardware);
  });

  test('is released when the user leaves the screen', async () => {
    const app = await startHardwareTest(testName);
    await press('Back');
    expect(app.outputs().activeHardware).toBeUndefined();
  });

  test('is released when the app enters the background', async () => {
    const app = await startHardwareTest(testName);
    await app.set({ foreground: false });
    expect(app.outputs().activeHardware).toBeUndefined();
  });
});

test('the torch is released when the user gives a verdict', async () => {
  const app = await startHardwareTest('Flashlight');
  await press('Pass');
  expect(app.outputs().activeHardware).toBeUndefined();
});

test('a sensor test removes its listener when the user leaves the screen', async () => {
  const app = await startHardwareTest('Accelerometer');
  expect(app.outputs().sensorListeners).toBe(1);
  await press('Back');
  expect(app.outputs().sensorListeners).toBe(0);
});

test('the microphone is not acquired if the permission is granted after the screen closes', async () => {
  const app = await openHardwareTest('Microphone');
  app.device.access.requestPermissions = () => new Promise((resolve) => setTimeout(resolve, 1000, true));
  await press('Start', 'Back');
  await app.set({ microphone: true });
  await pass(1000);
  expect(app.outputs().activeHardware).toBeUndefined();
});

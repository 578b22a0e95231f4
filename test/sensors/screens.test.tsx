import { fireEvent, screen } from '@testing-library/react-native';
import { launch, part, pass, press, store } from '../support/app';

async function find(query) {
  await press('Sensors', 'Search sensors');
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await pass(1200);
}

test('200 opens and closes leave no listener', async () => {
  const { outputs } = await launch({ model: 'budget' });
  await press('Sensors');
  for (let visit = 0; visit < 200; visit++) {
    await press('Accelerometer');
    expect(outputs().sensorListeners).toBe(1);
    await press('Back');
  }
  await press('Back');
  expect(outputs().sensorListeners).toBe(0);
});

test('only visible rows are listened to, and none in the background', async () => {
  const { outputs, set } = await launch({ scale: 10 });
  await press('Sensors');
  await pass(1000);
  const visible = outputs().sensorListeners;
  expect(visible).toBeGreaterThan(10);
  expect(visible).toBeLessThanOrEqual(16);
  await set({ foreground: false });
  expect(outputs().sensorListeners).toBe(0);
  await set({ foreground: true });
  expect(outputs().sensorListeners).toBe(visible);
});

test.each([
  ['Waiting for a trigger', 'significant', {}],
  ['Waiting for a change', 'proximity', { fault: 'silent', faultySensor: 'proximity' }],
  ['No data', 'barometer', { fault: 'silent', faultySensor: 'barometer' }],
  ['Refused by the system', 'barometer', { fault: 'refused', faultySensor: 'barometer' }],
  ['Requires permission', 'pedometer', {}],
])('a row says "%s"', async (words, query, world) => {
  await launch(world);
  await find(query);
  await pass(3500);
  expect(part(/^sensor:/)).toHaveTextContent(words, { exact: false });
});

test('a permission granted while the screen is open starts the sensor', async () => {
  await launch();
  await find('pedometer');
  await press('Step counter', 'Allow: Physical activity');
  await pass(1000);
  expect(part('figure:steps')).toHaveTextContent(/4,820/);
});

test('a sensor’s temperatures follow the chosen unit', async () => {
  await launch({}, (services) => store(services, 'settings', { onboarded: true, tempUnit: 'F' }));
  await find('air temp');
  expect(part(/^sensor:/)).toHaveTextContent(/max\s257\s°F7\d\.\d\d°F/);
  await press('Air temperature');
  expect(part('fact:Resolution')).toHaveTextContent(/0\.018 °F/);
});

test('leaving the app ends a recording, keeps it and says why on return', async () => {
  const { set, outputs, recordings, stored } = await launch();
  await press('Sensors', 'Accelerometer', 'Record');
  await pass(1300);
  await set({ foreground: false });
  expect(outputs().sensorListeners).toBe(0);
  await pass(20_000);
  await set({ foreground: true });
  expect(screen.getByText(/Ended when you left the app/)).toBeOnTheScreen();

  const [{ fileName, rows }] = await stored('sensorRecordings');
  await recordings.share(fileName);
  expect(rows).toBeGreaterThan(70);
  expect(outputs().shared.text.trimEnd().split('\n')).toHaveLength(1 + rows);
});

test('leaving the app in the middle of a check step does not count as silence', async () => {
  const { set, outputs } = await launch();
  await press('Sensors', 'Check the sensors', 'Start');
  await pass(3000);
  await set({ foreground: false });
  expect(outputs().sensorListeners).toBe(0);
  await pass(10_000);
  await set({ foreground: true });
  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});

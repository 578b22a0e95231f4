import { screen } from '@testing-library/react-native';
import { readSysfsSources } from '../../modules/device/src/monitor/sysfsSources';
import { launch, press, store } from '../support/app';
import { deviceWith } from '../support/phones';

async function startMonitor(simulatorState = {}) {
  const app = await launch({ overlay: true, ...simulatorState });
  await press('Tools', 'Floating monitor', 'Show the monitor');
  return app;
}

async function readTemperatureSources(zoneName: string, zoneText: string) {
  const zoneDirectory = '/sys/class/thermal/thermal_zone0';
  const files = { [`${zoneDirectory}/type`]: zoneName, [`${zoneDirectory}/temp`]: zoneText };
  return (await readSysfsSources(deviceWith({ files }).info)).temperatureSources;
}

test.each([
  ['41200', 1000],
  ['412', 10],
  ['41', 1],
])('a CPU zone that holds %s has the divisor %i', async (zoneText, divisor) => {
  expect(await readTemperatureSources('cpu-0-0', zoneText)).toMatchObject([{ divisor }]);
});

test('a CPU zone with an unknown scale is not a temperature source', async () => {
  expect(await readTemperatureSources('cpu-0-0', '0')).toEqual([]);
});

test('a non-CPU zone is not a temperature source', async () => {
  expect(await readTemperatureSources('battery', '31000')).toEqual([]);
});

test('a running monitor receives a new refresh interval', async () => {
  const app = await startMonitor();
  await press('Back', 'Settings', 'Refresh interval', '5 seconds');
  expect(app.outputs().monitor.config.intervalMs).toBe(5000);
});

test('a running monitor receives a new language', async () => {
  const app = await startMonitor();
  await press('Back', 'Settings', 'Language', 'Español');
  expect(app.outputs().monitor.config).toMatchObject({ languageTag: 'es', stopLabel: 'Detener' });
});

test('a running monitor receives a new opacity', async () => {
  const app = await startMonitor();
  await press('30');
  expect(app.outputs().monitor.config.opacity).toBe(0.3);
});

test('the last selected metric cannot be deselected', async () => {
  const app = await startMonitor();
  await press('RAM in use', 'Battery level', 'CPU temperature', 'CPU frequency');
  expect(app.outputs().monitor.config.overlayMetrics).toEqual(['cpuFrequency']);
});

test('the overlay shows Unavailable for a restricted metric', async () => {
  const app = await startMonitor({ model: 'locked' });
  expect(app.outputs().monitor.rows).toContainEqual({ label: 'CPU temp.', value: 'Unavailable' });
});

test('the switch is off if floatingEnabled was stored but the service is not running', async () => {
  await launch({ overlay: true }, (services) =>
    store(services, 'settings', { onboarded: true, floatingEnabled: true }),
  );
  await press('Tools', 'Floating monitor');
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('the switch stays off if startService rejects', async () => {
  const app = await launch({ overlay: true });
  jest.spyOn(app.device.monitor, 'startService').mockRejectedValue(new Error('Not allowed'));
  await press('Tools', 'Floating monitor', 'Show the monitor');
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('the config is saved at startup, so the widget works without the overlay', async () => {
  const app = await launch({}, async (services) => jest.spyOn(services.device.monitor, 'saveConfig'));
  expect(app.device.monitor.saveConfig).toHaveBeenCalledTimes(1);
});

import { probeCpuTemperature } from '../../modules/device/src/info/thermal';
import { ZoneGauge } from '../../modules/device/src/info/zoneRules';
import { deviceWith, shown } from '../support/phones';

const zones = (byName) => ({ zones: Object.entries(byName).map(([type, temp]) => ({ type, temp })) });

test.each([
  ['thousandths', 'skin', '35250\n', 35.25],
  ['tenths', 'tsens_tz_sensor1', '412', 41.2],
  ['whole degrees', 'quiet_therm', '29', 29],
  ['frost', 'battery', '-4500', -4.5],
  ['the chip under the name soc', 'soc_max', '51000', 51],
  ['an empty file', 'modem', '', { missing: 'deadZone' }],
  ['zero', 'charger', '0', { missing: 'deadZone' }],
  ['an open thermistor', 'pa_therm', '-40', { missing: 'deadZone' }],
  ['an absent sensor', 'camera', '-273000', { missing: 'deadZone' }],
  ['a shorted thermistor', 'usb_therm', '125000', { missing: 'deadZone' }],
  ['an error code', 'wifi', '-22', { missing: 'deadZone' }],
  ['a current', 'pmic-ibat-lvl1', '350', { missing: 'notTemperature' }],
  ['a voltage', 'vbat_adc', '3900', { missing: 'notTemperature' }],
  ['the state of charge', 'soc', '55', { missing: 'notTemperature' }],
  ['a trip point', 'cpu-hw-trip-1', '95000', { missing: 'threshold' }],
  ['a throttling limit', 'lmh-dcvs-00', '75000', { missing: 'threshold' }],
])('%s: %s reading %j', (_, name, raw, expected) => {
  expect(new ZoneGauge(name).read(raw)).toEqual(expected);
});

test('a zone that cools towards zero keeps its scale', () => {
  const gauge = new ZoneGauge('battery');
  expect(['4000', '800', '100'].map((raw) => gauge.read(raw))).toEqual([4, 0.8, 0.1]);
});

test('the CPU temperature is the hottest working CPU zone', async () => {
  const phone = zones({
    LITTLE: '50000',
    BIG: '61000',
    'cpu-1': '-40000',
    ocp_cpu1: '7000',
    'cpu-hw-trip-0': '95000',
    G3D: '70000',
  });
  expect((await shown(phone)).cpuTempC).toBe(61);
  expect((await probeCpuTemperature(deviceWith(phone).info)).paths).toHaveLength(3);
});

test('no other zone stands in for the CPU', async () => {
  expect((await shown(zones({ battery: '30000', gpu: '45000' }))).cpuTempC).toBeNull();
});

test('zones keep their numeric order past ten', async () => {
  const names = Array.from({ length: 12 }, (_, index) => `zone ${index}`);
  const result = await shown(zones(Object.fromEntries(names.map((name) => [name, '30000']))));
  expect(result.zones.map(({ name }) => name)).toEqual(names);
});

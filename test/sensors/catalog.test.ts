import { sensorsFrom } from '../../dev/phones/sensorParts';
import { range } from '../../modules/device/src/lists';
import { channelsOf, decimalsOf } from '../../modules/device/src/sensors/channels';
import { proximityOf } from '../../modules/device/src/sensors/proximity';
import { decodeSensors } from '../../modules/device/src/sensors/sensorList';
import { ratesOf } from '../../src/sensors/detail/rates';
import { listItems } from '../../src/sensors/list/listItems';
import { channelName, sensorTitle } from '../../src/sensors/sensorText';
import { formatter, sensorOf } from '../support/phones';

const { t } = formatter();

test('all 42 standard types have their own name, and distinct channels', () => {
  const sensors = range(42).map((index) => sensorOf(index + 1));
  expect(new Set(sensors.map((sensor) => sensorTitle(sensor, t))).size).toBe(42);
  for (const sensor of sensors) {
    const names = channelsOf(sensor, 0).map((channel) => channelName(channel, t));
    expect(sensor.group).not.toBe('maker');
    expect(new Set(names).size).toBe(names.length);
  }
});

test('a maker’s type has its own name, numbered channels and no unit', () => {
  const sensor = sensorOf(65_600, { name: 'Rear  Proximity' });
  expect([sensorTitle(sensor, t), sensor.group, sensor.unit]).toEqual(['Rear Proximity', 'maker', undefined]);
  expect(channelsOf(sensor, 2).map((channel) => channelName(channel, t))).toEqual(['Value 1', 'Value 2']);
});

test('twins get different keys, which stay the same when another sensor leaves', () => {
  const twin = [1, 'Same', 'Same', 1, 1, 1];
  const keys = (specs) => decodeSensors(sensorsFrom(specs)).map(({ key }) => key);
  expect(new Set(keys([twin, twin])).size).toBe(2);
  expect(keys([[4, 'Pad', '', 1, 1, 1], twin, twin]).slice(1)).toEqual(keys([twin, twin]));
});

test('a controller’s gyroscope does not count as the phone’s', () => {
  const items = listItems([sensorOf(1), sensorOf(5), sensorOf(8), sensorOf(4, { dynamic: true })], '', t);
  expect(items.flatMap((item) => item.absent ?? [])).toEqual(['gyroscope', 'magnetometer', 'barometer']);
});

test.each([
  [0.0024, 3],
  [Math.fround(0.01), 2],
  [1, 0],
  [6e-8, 4],
  [0, 3],
  [100, 3],
])('a resolution of %d shows %d decimals', (resolution, decimals) => {
  expect(decimalsOf(sensorOf(1, { resolution }))).toBe(decimals);
});

test.each([
  [1000, [5, 50, 200]],
  [10_000, [5, 50, 100]],
  [40_000, [5, 25]],
  [0, [5, 50, 200]],
])('a shortest period of %d µs offers %j Hz', (minDelayUs, offered) => {
  expect(ratesOf(sensorOf(1, { minDelayUs })).offered).toEqual(offered);
});

test.each([
  [0, 9, [0, 1], 'near'],
  [1, 9, [0, 1], 'far'],
  [1, 9, [1, 1], undefined],
  [1, 1, [1, 1], 'far'],
  [3, 100, [3, 100], 'near'],
  [5, 5.0003, [5, 5], 'far'],
])('proximity %d with a range of %d, having seen %j, is %s', (cm, maxRange, [min, max], expected) => {
  expect(proximityOf(cm, sensorOf(8, { maxRange }), { min, max })).toBe(expected);
});

import * as fc from 'fast-check';
import { Tally } from '../../modules/device/src/sensors/Tally';
import { Timeline } from '../../modules/device/src/sensors/Timeline';
import { sample, sensorOf, shown } from '../support/phones';

const traceOf = async (type, samples) => (await shown({ trace: { type, samples } })).trace;

test('NaN is left out, and padding is ignored', async () => {
  const trace = await traceOf(6, [
    [0, 1000, 0, 0],
    [100, null, 0, 0],
    [200, 1002, 0, 0],
  ]);
  expect(trace).toEqual({ rateHz: 10, channels: [{ min: 1000, max: 1002, mean: 1001, sd: Math.SQRT2 }] });
});

test('a short array leaves its last channels, and the magnitude, without a value', () => {
  const tally = new Tally(sensorOf(1));
  tally.add(sample(0, 1, 2));
  expect([tally.latest, tally.rejected]).toEqual([[1, 2, NaN, NaN], 0]);
});

test('an impossible value is counted and left out, and a violent but possible one is kept', () => {
  const tally = new Tally(sensorOf(1));
  [0.1, 0.1, 3e38, 150, 0.1].forEach((x, index) => tally.add(sample(index, x, 0, 9.8)));
  expect([tally.statisticsOf(0).max, tally.statisticsOf(2).count, tally.rejected]).toEqual([150, 5, 1]);
});

test('a reading beyond a wrongly stated range is shown', () => {
  const tally = new Tally(sensorOf(5, { maxRange: 1 }));
  tally.add(sample(0, 25_000));
  expect(tally.latest).toEqual([25_000]);
});

test('an unknown heading error is not called impossible', () => {
  const tally = new Tally(sensorOf(11));
  tally.add(sample(0, 0, 0, 0, 1, -1));
  expect([tally.latest[4], tally.rejected]).toEqual([NaN, 0]);
});

test.each([
  ['stale', -7_200_000],
  ['backwards', 7_200_000],
])('a %s first timestamp does not bend the rate, and its value still counts', async (_, first) => {
  const trace = await traceOf(5, [
    [first, 1],
    [20, 2],
    [40, 3],
    [60, 4],
    [80, 5],
  ]);
  expect(trace).toMatchObject({ rateHz: 50, channels: [{ min: 1, mean: 3 }] });
});

test('a sensor that counts from another zero keeps its spacing', () => {
  const timeline = new Timeline();
  const times = [0, 20, 45].map((ms) => timeline.place(1.7e12 + ms, 5000 + ms));
  expect(times.map((time) => time - times[0])).toEqual([0, 20, 45]);
  expect(Math.abs(times[0] - 5000)).toBeLessThanOrEqual(250);
});

test('any timestamps come out in order, and never far ahead of the clock', () => {
  fc.assert(
    fc.property(fc.array(fc.oneof(fc.integer({ min: 0, max: 2000 }), fc.integer())), (stamps) => {
      const timeline = new Timeline();
      const times = stamps.map((stamp, index) => timeline.place(stamp, 1000 + index * 50));
      expect(times).toEqual([...times].sort((a, b) => a - b));
      expect(times.filter((time, index) => time > 1250 + index * 50)).toEqual([]);
    }),
  );
});

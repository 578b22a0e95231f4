import * as fc from 'fast-check';
import { SensorTrace } from '../../src/sensors/detail/SensorTrace';
import { Thinner } from '../../src/sensors/detail/Thinner';
import { linePath, valueBounds } from '../../src/ui/chart/geometry';
import { sample, sensorOf } from '../support/phones';

const points = (thinner, endMs) => thinner.marks(0, endMs).map(([time, value]) => [time, value]);

test('a minute at 200 Hz is a few hundred marks, and spikes of one sample are among them', () => {
  const thinner = new Thinner(60_000, false);
  for (let time = 0; time <= 180_000; time += 5)
    thinner.add(time, [{ 150_005: 40, 150_010: -40 }[time] ?? Math.sin(time)]);
  const drawn = points(thinner, 180_000);
  expect(drawn.length).toBeLessThanOrEqual(302);
  expect(drawn).toEqual(
    expect.arrayContaining([
      [150_005, 40],
      [150_010, -40],
    ]),
  );
  expect(drawn[0][0]).toBeGreaterThanOrEqual(120_000);
});

test('an on-change value holds across the chart, from the last change and not the largest', () => {
  const thinner = new Thinner(10_000, true);
  [100, 900, 300].forEach((lux, time) => thinner.add(time, [lux]));
  expect(points(thinner, 90_000)).toEqual([
    [80_000, 300],
    [90_000, 300],
  ]);
});

test('steps are drawn as steps, and a pause as a gap', () => {
  const thinner = new Thinner(10_000, true);
  thinner.add(0, [0]);
  thinner.add(2000, [10]);
  thinner.interrupt(4000);
  thinner.add(8000, [5]);
  const plot = { x: [0, 10_000], y: [0, 10], width: 10, height: 10, steps: true };
  expect(linePath(thinner.marks(0, 10_000), plot)).toBe('M0,10L2,10L2,0L4,0L4,0M8,5L10,5L10,5');
});

test('a continuous sensor that falls silent leaves a gap', () => {
  const trace = new SensorTrace(sensorOf(6));
  [0, 100, 5000].forEach((time) => trace.add(sample(time, 1000)));
  expect(points(trace.thinners[0], 5000).map(([, value]) => value)).toEqual([1000, 1000, NaN, 1000]);
});

test('no samples put NaN or Infinity in a path', () => {
  const samples = fc.array(fc.tuple(fc.nat(4000), fc.array(fc.float(), { maxLength: 5 }), fc.boolean()));
  fc.assert(
    fc.property(fc.constantFrom(1, 5, 11, 70_000), samples, (type, all) => {
      const trace = new SensorTrace(sensorOf(type));
      let time = 0;
      for (const [step, values, paused] of all) {
        trace.add(sample((time += step), ...values));
        if (paused) trace.interrupt(time);
      }
      const lines = [0, 1, 2, 3].map((index) => trace.thinners[0].marks(index, time));
      const y = valueBounds(lines, 0.004) ?? [0, 0];
      const paths = lines.map((line) =>
        linePath(line, { x: [time - 10_000, time], y, width: 300, height: 170 }),
      );
      expect(paths.join('')).toMatch(/^[MLZ\d.,-]*$/);
    }),
  );
});

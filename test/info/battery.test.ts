import { flagship } from '../../dev/phones/flagship';
import { decodeBattery } from '../../modules/device/src/info/battery';
import { CurrentGauge } from '../../modules/device/src/info/currentGauge';
import { batteryLine } from '../../src/info/batteryLine';
import { BatteryHistory } from '../../src/live/BatteryHistory';
import { shown } from '../support/phones';

async function watts(...readings) {
  const { battery } = await shown({
    battery: readings.map(([status, current, voltage = 4000]) => ({ status, current, voltage })),
  });
  return battery.at(-1).watts;
}
const thrice = (reading) => [reading, reading, reading];
const decode = (raw) =>
  decodeBattery({ ...flagship(1).battery(0, false), ...raw }, new CurrentGauge('uA', () => {}));

test.each([
  ['microamps', 1.2, [['discharging', -300_000]]],
  ['milliamps', 1.2, [['discharging', -300]]],
  ['a negative current while charging', 2, [['charging', -500_000]]],
  ['whole volts', 6, [['charging', 1500, 4]]],
  ['the unsupported marker', null, [['discharging', -2147483648]]],
  ['a current that is always zero', null, [['discharging', 0]]],
  ['a trickle in an unknown unit', null, [['charging', 18_000]]],
  ['a full battery in an unknown unit', null, [['full', 900]]],
  ['a trickle once microamps are proved', 0.072, [...thrice(['charging', 90_000]), ['charging', 18_000]]],
  [
    'two large readings, which prove nothing',
    null,
    [
      ['charging', 90_000],
      ['charging', 90_000],
      ['charging', 18_000],
    ],
  ],
  ['fast charging once milliamps are shown', 48, [...thrice(['discharging', 400]), ['charging', 12_000]]],
  [
    'microamps proved after milliamps',
    0.02,
    [...thrice(['discharging', 9000]), ...thrice(['discharging', 300_000]), ['full', 5000]],
  ],
  [
    'small unplugged readings after microamps',
    0.036,
    [...thrice(['charging', 90_000]), ...thrice(['discharging', 9000])],
  ],
])('%s gives %p W', async (_, expected, readings) => {
  expect(await watts(...readings)).toBe(expected);
});

test('the direction comes from the status and not the sign', () => {
  expect(decode({ status: 2, plugged: 1, current: -500_000 }).currentMa).toBe(500);
  expect(decode({ status: 3, plugged: 0, current: 500_000 }).currentMa).toBe(-500);
});

test('whole volts are marked as rough', () => {
  expect(decode({ voltage: 4 })).toMatchObject({ voltageMv: 4000, roughVoltage: true });
});

test.each([
  [2_400_000, 50, 4800],
  [2400, 50, 4800],
  [60_000, 50, { missing: 'implausible' }],
  [3, 50, { missing: 'implausible' }],
  [-2147483648, 50, { missing: 'unreported' }],
  [40_000, 0, { missing: 'lowCharge' }],
])('a charge counter of %d at level %d gives a capacity of %j', (chargeCounter, level, expected) => {
  expect(decode({ chargeCounter, level }).capacityMah).toEqual(expected);
});

test('the history holds ten minutes and at most 600 samples, and a pause is a gap', () => {
  const history = new BatteryHistory();
  for (let t = 0; t <= 900_000; t += 500) history.add(t, decode({}));
  expect(history.samples).toHaveLength(600);

  history.add(1_440_000, decode({}));
  expect(history.samples[0].t).toBe(840_000);
  expect(batteryLine(history.samples, 'levelPct').slice(-3)).toEqual([
    [900_000, 78],
    [1_440_000, NaN],
    [1_440_000, 78],
  ]);
});

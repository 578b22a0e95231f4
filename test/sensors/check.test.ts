import { simulatedDevice } from '../../dev/device/device';
import { Simulator } from '../../dev/Simulator';
import { SensorHub } from '../../modules/device/src/sensors/SensorHub';
import { readSensors } from '../../modules/device/src/sensors/sensorList';
import { Tally } from '../../modules/device/src/sensors/Tally';
import { dimming } from '../../src/sensors/check/measures';
import { createObservation, observe } from '../../src/sensors/check/observe';
import { STEPS, wasMoved } from '../../src/sensors/check/steps';
import { judge } from '../../src/sensors/check/verdicts';
import { sample, sensorOf } from '../support/phones';

async function runSteps(world, poses = ['lying', 'rotating', 'held']) {
  const simulator = new Simulator(world, () => 0);
  const device = simulatedDevice(simulator);
  const sensors = await readSensors(device.sensors);
  return STEPS.map((step, index) => {
    const observation = createObservation(sensors, Object.keys(step.measures));
    const stop = observe(new SensorHub(device.sensors), observation);
    for (const covered of [false, true]) {
      simulator.world.setState({ pose: poses[index], covered });
      simulator.skip(step.durationMs / 2);
    }
    stop();
    return observation;
  });
}

const notGood = (results) =>
  Object.fromEntries(
    results.filter(({ verdict }) => verdict !== 'good').map(({ kind, verdict }) => [kind, verdict]),
  );

async function checkTwice(world, poses) {
  const first = judge(await runSteps(world, poses));
  return [notGood(first), notGood(judge(await runSteps(world, poses), first))];
}

test('a healthy phone is good throughout', async () => {
  expect(await checkTwice({})).toEqual([{}, {}]);
});

test('absent sensors are not present, and a proximity sensor that sends 0 and 1 is good', async () => {
  const [verdicts] = await checkTwice({ model: 'budget' });
  expect(verdicts).toEqual({ gyroscope: 'notPresent', magnetometer: 'notPresent', barometer: 'notPresent' });
});

test.each([
  ['silent', 'barometer', 'likelyFault'],
  ['silent', 'accelerometer', 'likelyFault'],
  ['stuck', 'accelerometer', 'likelyFault'],
  ['stuck', 'magnetometer', 'likelyFault'],
  ['biased', 'accelerometer', 'likelyFault'],
  ['biased', 'gyroscope', 'likelyFault'],
  ['noisy', 'accelerometer', 'checkAgain'],
  ['noisy', 'gyroscope', 'checkAgain'],
  ['noisy', 'magnetometer', 'checkAgain'],
  ['biased', 'magnetometer', 'checkAgain'],
  ['biased', 'barometer', 'checkAgain'],
  ['stuck', 'proximity', 'checkAgain'],
  ['silent', 'proximity', 'checkAgain'],
  ['stuck', 'light', 'checkAgain'],
])('a %s %s is Check again at first, and %s when found twice', async (fault, faultySensor, second) => {
  expect(await checkTwice({ fault, faultySensor })).toEqual([
    { [faultySensor]: 'checkAgain' },
    { [faultySensor]: second },
  ]);
});

test('two different findings are not a fault', async () => {
  const first = judge(await runSteps({ fault: 'biased', faultySensor: 'gyroscope' }));
  expect(notGood(judge(await runSteps({ fault: 'stuck', faultySensor: 'gyroscope' }), first))).toEqual({
    gyroscope: 'checkAgain',
  });
});

test.each([
  ['flagship', 'held'],
  ['flagship', 'rotating'],
  ['budget', 'walking'],
])(
  'a healthy %s that is %s in the first step is asked to repeat it, and never accused',
  async (model, pose) => {
    const poses = [pose, 'rotating', 'held'];
    expect(wasMoved(STEPS[0], (await runSteps({ model }, poses))[0])).toBe(true);
    const [, second] = await checkTwice({ model }, poses);
    expect(second.accelerometer).toBe('couldNotTest');
    expect(Object.values(second)).not.toContain('likelyFault');
  },
);

test('a phone that is left lying through the figure of eight is not accused', async () => {
  const [, second] = await checkTwice({}, ['lying', 'lying', 'lying']);
  expect(second).toEqual({
    accelerometer: 'checkAgain',
    gyroscope: 'checkAgain',
    magnetometer: 'checkAgain',
  });
});

test('when all sensors are silent, none is blamed', async () => {
  const [, second] = await checkTwice({ fault: 'silent', faultySensor: 'all' });
  expect(Object.values(second)).toEqual(Array(6).fill('couldNotTest'));
});

test('light cannot be tested under 10 lx', () => {
  const tally = new Tally(sensorOf(5));
  [9, 0].forEach((lux, time) => tally.add(sample(time, lux)));
  expect(dimming(tally).result).toBe('untested');
});

import { Events } from '../../dev/device/Events';
import { SensorHub } from '../../modules/device/src/sensors/SensorHub';
import { Tally } from '../../modules/device/src/sensors/Tally';
import { sensorOf } from '../support/phones';

const [accelerometer, light] = [sensorOf(1), sensorOf(5)];

function setUp(listen = async () => true) {
  const events = new Events();
  const native = { addListener: events.addListener, listen: jest.fn(listen), unlisten: jest.fn() };
  const send = (data, lost = 0) =>
    events.emit('onSamples', { data, lost, uptimeMs: 100, epochMs: 0, rotation: 0 });
  return { hub: new SensorHub(native), native, send };
}

test('one flat batch reaches each sensor’s sinks, with the overflow count', () => {
  const { hub, send } = setUp();
  const [motion, lux] = [new Tally(accelerometer), new Tally(light)];
  hub.subscribe(accelerometer, 50, motion);
  hub.subscribe(light, 5, lux);
  send([1, 60, 3, 3, 0, 0, 9, 77, 70, 3, 2, 1, 1, 5, 70, 2, 1, 214, 1, 80, 3, 3, 0, 3, 4], 6);
  expect(motion).toMatchObject({ count: 2, latest: [0, 3, 4, 5], lost: 6, rateHz: 50 });
  expect(lux).toMatchObject({ count: 1, latest: [214], accuracy: 2 });
});

test('a shared sensor runs at the fastest rate asked, never above 200 Hz, until its last sink leaves', () => {
  const { hub, native } = setUp();
  const stopSlow = hub.subscribe(accelerometer, 5, new Tally(accelerometer));
  hub.subscribe(accelerometer, 1000, new Tally(accelerometer))();
  expect(native.listen.mock.calls).toEqual([
    [1, 200_000],
    [1, 5000],
    [1, 200_000],
  ]);
  expect(native.unlisten).not.toHaveBeenCalled();
  stopSlow();
  expect(native.unlisten.mock.calls).toEqual([[1]]);
});

test.each([
  ['returns false', async () => false],
  ['gives a reason', async () => ({ missing: 'restricted' })],
  ['throws', () => Promise.reject(new Error('SecurityException'))],
])('registration that %s is a refusal', async (_, listen) => {
  const tally = new Tally(accelerometer);
  setUp(listen).hub.subscribe(accelerometer, 50, tally);
  await new Promise(setImmediate);
  expect(tally.refused).toBe(true);
});

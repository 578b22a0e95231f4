import { simulatedDevice } from '../../dev/device/device';
import { Simulator } from '../../dev/Simulator';
import { SensorHub } from '../../modules/device/src/sensors/SensorHub';
import { readSensors } from '../../modules/device/src/sensors/sensorList';
import { Recorder } from '../../src/sensors/recording/Recorder';
import { sample, sensorOf } from '../support/phones';

function record(sensor) {
  const append = jest.fn(async () => {});
  const onEnd = jest.fn();
  const lines = () => append.mock.calls.join('').trimEnd().split('\n');
  return { recorder: new Recorder(sensor, append, onEnd), append, onEnd, lines };
}

beforeEach(() => jest.useFakeTimers());

test('ten minutes at 200 Hz are 120,000 rows, written once a second, and then it ends by itself', async () => {
  const { sensors } = simulatedDevice(new Simulator({ pose: 'walking' }));
  const [accelerometer] = await readSensors(sensors);
  const { recorder, append, onEnd, lines } = record(accelerometer);
  const stop = new SensorHub(sensors).subscribe(accelerometer, 200, recorder);
  await jest.advanceTimersByTimeAsync(605_000);
  stop();
  expect(lines()).toHaveLength(1 + 120_000);
  expect(append.mock.calls.length).toBeLessThanOrEqual(601);
  expect(onEnd.mock.calls).toEqual([[{ ending: 'timeLimit', rows: 120_000, lost: 0 }]]);
});

test('the file keeps what the sensor sent, impossible or not, in a fixed number of columns', async () => {
  const { recorder, lines } = record(sensorOf(1));
  recorder.add(sample(1000, Math.fround(0.1), Math.fround(-9.8066501), Math.fround(1.00000012), 7));
  recorder.add(sample(1005.25, NaN, Math.fround(3e38)));
  recorder.end('stopped');
  await jest.advanceTimersByTimeAsync(0);
  expect(lines()).toEqual([
    'elapsed (s),time (UTC),x (m/s^2),y (m/s^2),z (m/s^2),accuracy',
    '0.000000,1970-01-01T00:00:01.000Z,0.1,-9.80665,1.00000012,3',
    '0.005250,1970-01-01T00:00:01.005Z,NaN,3e+38,,3',
  ]);
});

test('a full disk ends the recording, and counts what was kept and what was lost', async () => {
  const { recorder, append, onEnd } = record(sensorOf(5));
  recorder.add(sample(0, 1));
  recorder.lose(4);
  await jest.advanceTimersByTimeAsync(1000);
  append.mockRejectedValue(new Error('ENOSPC'));
  recorder.add(sample(1500, 2));
  await jest.advanceTimersByTimeAsync(5000);
  expect(onEnd.mock.calls).toEqual([[{ ending: 'writeFailed', rows: 1, lost: 5 }]]);
});

test('a silent sensor makes no file, and still ends at the limit', async () => {
  const { append, onEnd } = record(sensorOf(17));
  await jest.advanceTimersByTimeAsync(602_000);
  expect([append.mock.calls, onEnd.mock.calls]).toEqual([[], [[{ ending: 'timeLimit', rows: 0, lost: 0 }]]]);
});

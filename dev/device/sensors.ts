import { derive, missing, valueOr, type Reading } from '../../modules/device/src/reading';
import type { RawSensor, SensorsEvents, SensorsModule } from '../../modules/device/src/sensors/native';
import type { Phone } from '../phones/phone';
import { DYNAMIC_SENSOR } from '../phones/sensorParts';
import type { Simulator } from '../Simulator';
import { Events } from './Events';
import { faultOf, motionFeed, type Feed } from './motionFeed';
import { traceFeed } from './traceFeed';

const BATCH_MS = 50;
const ACCURACY = { low: 1, high: 3 };

export function simulatedSensors(simulator: Simulator, phone: Phone): SensorsModule {
  const events = new Events<SensorsEvents>();
  const feeds = new Map<number, { sensor: RawSensor; feed: Feed }>();
  let timer: ReturnType<typeof setInterval> | undefined;

  const present = (): Reading<RawSensor[]> =>
    derive(phone.sensors, (builtIn) =>
      simulator.state.dynamicSensor ? [...builtIn, DYNAMIC_SENSOR] : builtIn,
    );

  const pump = (): void => {
    const uptimeMs = simulator.uptimeMs();
    const data: number[] = [];
    feeds.forEach(({ sensor, feed }, handle) => {
      const accuracy = faultOf(sensor, simulator.state) === 'biased' ? ACCURACY.low : ACCURACY.high;
      feed(uptimeMs, (timeMs, values) => data.push(handle, timeMs, accuracy, values.length, ...values));
    });
    if (data.length === 0) return;
    events.emit('onSamples', {
      data,
      lost: 0,
      uptimeMs,
      epochMs: Date.now(),
      rotation: simulator.state.screenRotation,
    });
  };

  const feedsChanged = (): void => {
    simulator.outputs.setState({ sensorListeners: feeds.size });
    if (feeds.size > 0) timer ??= setInterval(pump, BATCH_MS);
    else timer = void clearInterval(timer);
  };

  const feedFor = (sensor: RawSensor, periodUs: number): Feed => {
    const source = phone.sensorFeed;
    if (source === 'motion')
      return motionFeed(simulator, sensor, Math.max(periodUs, valueOr(sensor.minDelayUs, 0)) / 1000);
    return typeof source === 'object' && source.type === sensor.type
      ? traceFeed(source, simulator.uptimeMs())
      : () => {};
  };

  simulator.pumps.add(pump);
  simulator.world.subscribe((now, before) => {
    if (now.dynamicSensor !== before.dynamicSensor) events.emit('onSensorsChanged', {});
  });

  return {
    addListener: events.addListener,
    listSensors: async () => present(),
    listen: async (handle, periodUs) => {
      const sensor = valueOr(present(), []).find((candidate) => candidate.handle === handle);
      if (phone.sensorFeed === 'refused') return missing('restricted');
      if (!sensor || faultOf(sensor, simulator.state) === 'refused') return false;
      feeds.set(handle, { sensor, feed: feedFor(sensor, periodUs) });
      feedsChanged();
      return true;
    },
    unlisten: async (handle) => {
      feeds.delete(handle);
      feedsChanged();
    },
  };
}

import { standardType, type SensorKind } from '../../modules/device/src/sensors/catalog';
import type { RawSensor } from '../../modules/device/src/sensors/native';
import { drift } from '../phones/parts';
import type { Simulator } from '../Simulator';
import type { World } from '../world';
import { Motion } from './motion';

/** Emits a listened sensor's samples up to a time. */
export type Feed = (untilMs: number, emit: (timeMs: number, values: number[]) => void) => void;

/** A healthy sensor's noise, and the error of a biased one, by unit. */
const ERRORS: Record<string, { noise: number; bias: number }> = {
  'm/s²': { noise: 0.02, bias: 2.6 },
  'rad/s': { noise: 0.0015, bias: 0.08 },
  µT: { noise: 0.6, bias: -90 },
  hPa: { noise: 0.02, bias: 400 },
  lx: { noise: 0, bias: 900 },
};

/** Repeatable noise between -1 and 1. */
const jitter = (seed: number): number => (Math.sin(seed * 12.9898) * 43_758.5453) % 1;

function idealValues(
  kind: SensorKind | undefined,
  sensor: RawSensor,
  world: World,
  seconds: number,
): number[] {
  const motion = new Motion(world.pose, seconds);
  const degrees = (radians: number): number => (radians * 180) / Math.PI;
  const lux = world.covered ? 3 : Math.round(214 + 6 * drift(seconds, 7));
  switch (kind) {
    case 'accelerometer':
    case 'accelerometerUncalibrated': {
      const { push } = motion;
      return motion.gravity.map((part, axis) => part + push[axis]);
    }
    case 'gravity':
      return motion.gravity;
    case 'linearAcceleration':
      return motion.push;
    case 'gyroscope':
    case 'gyroscopeUncalibrated':
      return motion.spin;
    case 'magnetometer':
    case 'magnetometerUncalibrated':
      return motion.field;
    case 'rotationVector':
    case 'geomagneticRotationVector':
    case 'gameRotationVector':
      return [...motion.quaternion, 0.17];
    case 'orientation':
      return [
        ((degrees(-motion.angles[0]) % 360) + 360) % 360,
        degrees(-motion.angles[1]),
        degrees(-motion.angles[2]),
      ];
    case 'light':
      return [lux];
    case 'proximity':
      return [world.covered ? 0 : sensor.maxRange === 9 ? 1 : 5, 0, 0];
    case 'barometer':
      return [1009.4 + 0.05 * drift(seconds, 8)];
    case 'ambientTemperature':
      return [Math.round(230 + 3 * drift(seconds, 9)) / 10];
    case 'deviceOrientation':
      return [world.screenRotation];
    default:
      return [world.covered ? 1 : 0, lux * 19, ...Array<number>(14).fill(0)];
  }
}

/** Seconds between a trigger sensor's events in a pose, or Infinity if it does not fire. */
function eventPeriod(kind: SensorKind | undefined, pose: World['pose']): number {
  if (kind === 'stepDetector' || kind === 'stepCounter') return pose === 'walking' ? 0.55 : Infinity;
  return (kind === 'stationaryDetector') === (pose === 'lying') ? 2 : Infinity;
}

export function faultOf(sensor: RawSensor, { fault, faultySensor }: World): World['fault'] {
  return faultySensor === 'all' || faultySensor === standardType(sensor.type)?.kind ? fault : 'none';
}

export function motionFeed(simulator: Simulator, sensor: RawSensor, periodMs: number): Feed {
  const { kind, mode = 'onChange', channels = [] } = standardType(sensor.type) ?? {};
  const { noise = 0, bias = 0 } = ERRORS[channels[0]?.unit ?? ''] ?? {};
  const startMs = simulator.uptimeMs();
  const stepMs = mode === 'continuous' ? periodMs : Math.max(periodMs, 100);
  let index = 0;
  let steps = 4820;
  let lastEventMs = startMs;
  let previous = '';

  const valuesAt = (timeMs: number, world: World, fault: World['fault']): number[] | undefined => {
    const fired = timeMs - lastEventMs >= eventPeriod(kind, world.pose) * 1000;
    if (fired) lastEventMs = timeMs;
    if (mode === 'oneShot' || mode === 'special') return fired ? [1] : undefined;
    if (kind === 'stepCounter') return [fired ? ++steps : steps];
    const values = idealValues(kind, sensor, world, timeMs / 1000).map((value, axis, all) => {
      const error = noise * (fault === 'noisy' ? 12 : 1) * jitter(index * 3 + axis + 1);
      return value + error + (fault === 'biased' && axis === Math.min(2, all.length - 1) ? bias : 0);
    });
    if (fault === 'stuck') values[0] = kind === 'light' ? 214 : kind === 'proximity' ? 5 : 0;
    if (fault === 'garbled' && index % 10 === 5) values[0] = index % 20 === 5 ? NaN : 3e38;
    while (values.length < channels.length) values.push(0);
    return values.map(Math.fround);
  };

  return (untilMs, emit) => {
    const world = simulator.state;
    const fault = faultOf(sensor, world);
    for (; startMs + index * stepMs <= untilMs; index++) {
      const timeMs = startMs + (index + 0.02 * Math.abs(jitter(index))) * stepMs;
      const values = fault === 'silent' ? undefined : valuesAt(timeMs, world, fault);
      if (!values) continue;
      if (mode !== 'onChange') emit(timeMs, values);
      else if (String(values) !== previous) {
        // Real on-change sensors open with the time of their last change, which may be long ago.
        emit(previous ? timeMs : timeMs - 3_600_000, values);
        previous = String(values);
      }
    }
  };
}

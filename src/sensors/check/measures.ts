import { range } from '../../../modules/device/src/lists';
import { proximityOf } from '../../../modules/device/src/sensors/proximity';
import type { Statistics } from '../../../modules/device/src/sensors/Statistics';
import type { Tally } from '../../../modules/device/src/sensors/Tally';
import { SILENCE_MS } from '../SensorWatch';

/** docs/sensors.md gives the source of each. */
const GRAVITY = 9.81;
const LIMITS = {
  accelerometerNoise: 0.05,
  flat: 1.95,
  gravity: 0.5,
  gravityFault: 1.95,
  gyroscopeBias: 0.01,
  gyroscopeBiasFault: 0.05,
  gyroscopeVariancePerHz: 1e-7,
  magnetometerNoise: 1.5,
  field: [22, 67],
  pressure: [300, 1100],
  dimLux: 10,
};

/** The swing, in each sensor's unit, that shows an axis was really turned. Noise alone never reaches it. */
const SWINGS: Record<string, number> = { accelerometer: 2, gyroscope: 0.5, magnetometer: 10 };

export type Measure =
  | 'gravity'
  | 'flat'
  | 'noise'
  | 'drift'
  | 'field'
  | 'pressure'
  | 'axes'
  | 'stuckX'
  | 'stuckY'
  | 'stuckZ'
  | 'unmoved'
  | 'covered'
  | 'dim'
  | 'toggled'
  | 'untoggled'
  | 'silent'
  | 'noReading'
  | 'refused'
  | 'restless'
  | 'allSilent';

export interface Finding {
  measure: Measure;
  /** `suspect` is a miss that becomes a likely fault if the next check finds it too. */
  result: 'good' | 'miss' | 'suspect' | 'untested';
  /** What was measured, then its limits, in the sensor's unit. */
  numbers?: number[];
}

const axesOf = (tally: Tally): Statistics[] => range(3).map((axis) => tally.statisticsOf(axis));

function atMost(measure: Measure, value: number, limit: number): Finding {
  return { measure, result: value <= limit ? 'good' : 'miss', numbers: [value, limit] };
}

function between(measure: Measure, value: number, [low, high]: number[]): Finding {
  return { measure, result: value >= low && value <= high ? 'good' : 'miss', numbers: [value, low, high] };
}

/** Why a sensor's values cannot be judged, if they cannot. */
export function obstacle(tally: Tally, durationMs: number): Finding | undefined {
  if (tally.refused) return { measure: 'refused', result: 'untested' };
  const { count, mean, max } = tally.intervals;
  const silenceMs = count === 0 ? durationMs : Math.max(max, durationMs - count * mean);
  if (tally.sensor.mode === 'continuous' && silenceMs >= SILENCE_MS)
    return { measure: 'silent', result: 'suspect' };
  return tally.statisticsOf(tally.mainIndex).count === 0
    ? { measure: 'noReading', result: 'miss' }
    : undefined;
}

export function noise(tally: Tally): Finding {
  const limits: Record<string, number> = {
    accelerometer: LIMITS.accelerometerNoise,
    gyroscope: Math.sqrt(LIMITS.gyroscopeVariancePerHz * tally.rateHz),
    magnetometer: LIMITS.magnetometerNoise,
  };
  return atMost('noise', Math.max(...axesOf(tally).map(({ sd }) => sd)), limits[String(tally.sensor.kind)]);
}

export function gravity(tally: Tally): Finding {
  const { mean } = tally.statisticsOf(tally.mainIndex);
  const finding = between('gravity', mean, [GRAVITY - LIMITS.gravity, GRAVITY + LIMITS.gravity]);
  return Math.abs(mean - GRAVITY) > LIMITS.gravityFault ? { ...finding, result: 'suspect' } : finding;
}

export function flat(tally: Tally): Finding {
  const offsets = axesOf(tally).map(({ mean }, axis) => Math.abs(mean - (axis === 2 ? GRAVITY : 0)));
  return atMost('flat', Math.max(...offsets), LIMITS.flat);
}

export function drift(tally: Tally): Finding {
  const bias = Math.max(...axesOf(tally).map(({ mean }) => Math.abs(mean)));
  const result = bias < LIMITS.gyroscopeBias ? 'good' : bias > LIMITS.gyroscopeBiasFault ? 'suspect' : 'miss';
  return { measure: 'drift', result, numbers: [bias, LIMITS.gyroscopeBias] };
}

export const field = (tally: Tally): Finding =>
  between('field', tally.statisticsOf(tally.mainIndex).mean, LIMITS.field);

export const pressure = (tally: Tally): Finding =>
  between('pressure', tally.statisticsOf(0).mean, LIMITS.pressure);

export function response(tally: Tally): Finding {
  const swings = axesOf(tally).map(({ min, max }) => max - min);
  const moving = swings.filter((swing) => swing >= SWINGS[String(tally.sensor.kind)]).length;
  const stuck = (['stuckX', 'stuckY', 'stuckZ'] as const).find((_, axis) => swings[axis] === 0);
  if (moving === 3) return { measure: 'axes', result: 'good' };
  return moving === 2 && stuck
    ? { measure: stuck, result: 'suspect' }
    : { measure: 'unmoved', result: 'miss' };
}

export function dimming(tally: Tally): Finding {
  const { min, max } = tally.statisticsOf(0);
  if (max < LIMITS.dimLux) return { measure: 'dim', result: 'untested', numbers: [max, LIMITS.dimLux] };
  return { measure: 'covered', result: min <= max / 2 ? 'good' : 'miss', numbers: [min, max / 2, max] };
}

export function toggling(tally: Tally): Finding {
  const seen = tally.statisticsOf(0);
  const both =
    proximityOf(seen.min, tally.sensor, seen) === 'near' &&
    proximityOf(seen.max, tally.sensor, seen) === 'far';
  return both
    ? { measure: 'toggled', result: 'good' }
    : { measure: 'untoggled', result: 'miss', numbers: [seen.min] };
}

import { valueOr } from '../../modules/device/src/reading';
import type { BatterySample } from '../live/BatteryHistory';
import { REFRESH_MS } from '../store/settings';
import type { Point } from '../ui/chart/geometry';

/** Samples further apart than the slowest refresh allows had a pause between them. */
const PAUSE_MS = 1.5 * Math.max(...REFRESH_MS);

export function batteryLine(samples: BatterySample[], field: Exclude<keyof BatterySample, 't'>): Point[] {
  return samples.flatMap((sample, index): Point[] => {
    const point: Point = [sample.t, valueOr(sample[field], NaN)];
    return index > 0 && sample.t - samples[index - 1].t > PAUSE_MS ? [[sample.t, NaN], point] : [point];
  });
}

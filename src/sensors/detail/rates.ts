import { distinct } from '../../../modules/device/src/lists';
import { valueOr } from '../../../modules/device/src/reading';
import { MAX_RATE_HZ } from '../../../modules/device/src/sensors/SensorHub';
import type { SensorInfo } from '../../../modules/device/src/sensors/sensorList';

const USUAL_HZ = 50;

/** The rates on offer, each cut down to the sensor's fastest, and the one to begin with. */
export function ratesOf(sensor: SensorInfo): { offered: number[]; usual: number } {
  const fastest = Math.max(1, Math.round(valueOr(sensor.maxRateHz, MAX_RATE_HZ)));
  return {
    offered: distinct([5, USUAL_HZ, MAX_RATE_HZ].map((rate) => Math.min(rate, fastest))),
    usual: Math.min(USUAL_HZ, fastest),
  };
}

import type { SensorKind } from '../../modules/device/src/sensors/catalog';
import type { SensorInfo } from '../../modules/device/src/sensors/sensorList';

/** SensorManager.SENSOR_STATUS_*, from -1 up. */
const NAMES = ['noContact', 'unreliable', 'low', 'medium', 'high'] as const;

type Accuracy = (typeof NAMES)[number];

const USES_COMPASS: (SensorKind | undefined)[] = [
  'orientation',
  'rotationVector',
  'geomagneticRotationVector',
  'heading',
];

export function accuracyName(flag: number | undefined): Accuracy | undefined {
  return flag === undefined ? undefined : NAMES[flag + 1];
}

export function remedyFor(
  sensor: SensorInfo,
  accuracy: Accuracy | undefined,
): 'touch' | 'wave' | 'rest' | 'ignore' | undefined {
  if (accuracy === undefined || accuracy === 'high') return undefined;
  if (accuracy === 'noContact' || sensor.permission === 'body') return 'touch';
  if (sensor.unit === 'µT' || USES_COMPASS.includes(sensor.kind)) return 'wave';
  return sensor.group === 'motion' ? 'rest' : 'ignore';
}

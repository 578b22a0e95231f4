import { MODES, standardType } from '../../modules/device/src/sensors/catalog';
import type { RawSensor } from '../../modules/device/src/sensors/native';

export type SensorSpec = [
  type: number,
  name: string,
  vendor: string,
  range: number,
  step: number,
  ma: number,
  more?: Partial<RawSensor>,
];

const STRING_TYPES: Record<number, string> = {
  2: 'magnetic_field',
  6: 'pressure',
  14: 'magnetic_field_uncalibrated',
};

export function sensorsFrom(specs: SensorSpec[]): RawSensor[] {
  return specs.map(([type, name, vendor, maxRange, resolution, powerMa, more], handle) => {
    const standard = standardType(type);
    const mode = standard?.mode ?? 'onChange';
    const continuous = mode === 'continuous';
    const id =
      STRING_TYPES[type] ?? (standard?.kind ?? name).replace(/ |(?<=[a-z])(?=[A-Z])/g, '_').toLowerCase();
    return {
      handle,
      type,
      name,
      vendor,
      stringType: `${standard ? 'android' : 'com.example'}.sensor.${id}`,
      version: 1,
      maxRange,
      resolution,
      powerMa,
      minDelayUs: continuous ? 2404 : mode === 'oneShot' ? -1 : 0,
      maxDelayUs: continuous ? 1_000_000 : 0,
      fifoMax: continuous ? 10_000 : 0,
      fifoReserved: continuous ? 3000 : 0,
      reportingMode: MODES.indexOf(mode),
      wakeUp: mode === 'oneShot',
      dynamic: false,
      ...more,
    };
  });
}

export const [DYNAMIC_SENSOR] = sensorsFrom([
  [4, 'Game controller gyroscope', 'Example', 34.9, 0.001, 0, { handle: 9999, dynamic: true }],
]);

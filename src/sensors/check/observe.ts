import type { SensorHub } from '../../../modules/device/src/sensors/SensorHub';
import { mainSensor, type MainKind, type SensorInfo } from '../../../modules/device/src/sensors/sensorList';
import { Tally } from '../../../modules/device/src/sensors/Tally';

const RATE_HZ = 50;

/** What the phone's main sensors sent during one step. One that the phone lacks is absent. */
export type Observation = Partial<Record<MainKind, Tally>>;

export function createObservation(sensors: SensorInfo[], kinds: readonly MainKind[]): Observation {
  const present = kinds.flatMap((kind) => mainSensor(sensors, kind) ?? []);
  return Object.fromEntries(present.map((sensor) => [sensor.kind, new Tally(sensor)]));
}

/** Fills an observation until the returned function is called. */
export function observe(hub: SensorHub, observation: Observation): () => void {
  const stops = Object.values(observation).map((tally) => hub.subscribe(tally.sensor, RATE_HZ, tally));
  return () => stops.forEach((stop) => stop());
}

import type {
  RawBattery,
  RawBuild,
  RawCamera,
  RawDisplay,
  RawFeature,
  RawGpu,
  RawRadios,
  RawSpace,
  RawStorage,
  RawTelephony,
} from '../../modules/device/src/info/native';
import type { Reading, Reason } from '../../modules/device/src/reading';
import type { RawSensor } from '../../modules/device/src/sensors/native';

/** Kernel files by path. A function gives the text at a number of seconds into the simulation. */
export type Files = Record<string, string | ((seconds: number) => string)>;

export interface Trace {
  type: number;
  samples: (number | null)[][];
}

/** One phone's hardware, in the raw form that the Kotlin half reads. */
export interface Phone {
  build: RawBuild;
  properties: Record<string, string>;
  features: Reading<RawFeature[]>;
  files: Files;
  /** Why a file that is not in `files` cannot be read. */
  refusal: Reason;
  gpu: Reading<RawGpu>;
  telephony: Reading<RawTelephony>;
  radios: Reading<RawRadios>;
  cameras: Reading<RawCamera[]>;
  display: Reading<RawDisplay>;
  storage: Reading<RawStorage>;
  thermalStatus: Reading<number>;
  ram(seconds: number): Reading<RawSpace>;
  battery(seconds: number, charging: boolean): Reading<RawBattery>;
  /** What the phone tells of its connection: all, only that it has one, or nothing. */
  network: 'open' | 'guarded' | 'unknown';
  appCount: Reading<number>;
  sensors: Reading<RawSensor[]>;
  /** Where readings come from: the simulated motion, nowhere, or a recorded trace. */
  sensorFeed: 'motion' | 'refused' | 'silent' | Trace;
}

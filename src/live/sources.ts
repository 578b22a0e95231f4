import { probeConnectivity } from '../../modules/device/src/info/connectivity';
import { probeCoreSpeeds } from '../../modules/device/src/info/cores';
import { decodeDisplay } from '../../modules/device/src/info/display';
import { probeMemory } from '../../modules/device/src/info/memory';
import type { RawTick, Topic } from '../../modules/device/src/info/native';
import { decodeNetwork } from '../../modules/device/src/info/network';
import { probeCpuTemperature, probeThermals } from '../../modules/device/src/info/thermal';
import { probeTraffic } from '../../modules/device/src/info/traffic';
import { derive, type Missing, type Reading } from '../../modules/device/src/reading';
import type { LiveSource } from './Clock';

const TEMPERATURE_INTERVAL_MS = 2000;

type Raw<T extends Topic> = Exclude<RawTick[T], Missing>;

function source<T>(probe: LiveSource<T>['probe'], minIntervalMs?: number): LiveSource<T> {
  return { probe, minIntervalMs };
}

function fromTopic<T extends Topic, U>(topic: T, decode: (raw: Raw<T>) => Reading<U>): LiveSource<U> {
  return source(() => ({
    topics: [topic],
    decode: (tick) => derive(tick[topic] as Reading<Raw<T>>, decode),
  }));
}

export const MEMORY = source(probeMemory);
export const NETWORK = fromTopic('network', decodeNetwork);
export const DISPLAY = fromTopic('display', decodeDisplay);
export const TRAFFIC = source(probeTraffic);
export const CONNECTIVITY = source(probeConnectivity);
export const CORE_SPEEDS = source(probeCoreSpeeds);
export const CPU_TEMPERATURE = source(probeCpuTemperature, TEMPERATURE_INTERVAL_MS);
export const THERMALS = source(probeThermals, TEMPERATURE_INTERVAL_MS);
export const UPTIME = source<number>(() => ({ decode: (tick) => tick.uptimeMs }));

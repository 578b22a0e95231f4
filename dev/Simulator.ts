import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MonitorOutput } from './device/monitor';
import { budget } from './phones/budget';
import { flagship } from './phones/flagship';
import { locked } from './phones/locked';
import type { Phone } from './phones/phone';
import { recordedPhone } from './phones/recorded';
import type { Recording } from './replay/recording';
import { worldFrom, type World } from './world';

const MODELS = { flagship, budget, locked };
const UPTIME_AT_START_MS = 187_000_000;

/** What the app is doing to the simulated phone, for the panel and for tests to see. */
export interface Outputs {
  sensorListeners: number;
  activeHardware?: string;
  monitor?: MonitorOutput;
  pickedFolder?: string;
  shared?: { fileName: string; text: string };
}

/** The state that all stand-ins share. */
export class Simulator {
  readonly world: StoreApi<World & { recording?: Recording }>;
  readonly outputs = createStore<Outputs>(() => ({ sensorListeners: 0 }));
  /** Called after each step of `skip`. */
  readonly pumps = new Set<() => void>();
  private skippedMs = 0;

  constructor(
    initial: Partial<World> & { recording?: Recording } = {},
    private readonly now: () => number = () => performance.now(),
  ) {
    this.world = createStore(() => ({ ...worldFrom(''), ...initial }));
  }

  get state(): World {
    return this.world.getState();
  }

  uptimeMs(): number {
    return UPTIME_AT_START_MS + this.now() + this.skippedMs;
  }

  /** Seconds since the simulation began. */
  seconds(): number {
    return (this.uptimeMs() - UPTIME_AT_START_MS) / 1000;
  }

  /** Lets time pass on the phone at once, in the steps at which its sensors send batches. */
  skip(ms: number): void {
    for (let left = ms; left > 0; left -= 50) {
      this.skippedMs += Math.min(left, 50);
      this.pumps.forEach((pump) => pump());
    }
  }

  buildPhone(): Phone {
    const { recording, model, scale } = this.world.getState();
    return recording ? recordedPhone(recording) : MODELS[model](scale);
  }
}

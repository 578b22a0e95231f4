import type { Battery } from '../../modules/device/src/info/battery';

export const BATTERY_SPAN_MS = 600_000;
const MAX_SAMPLES = 600;
/** Opening a screen brings a tick forward. Such extra ticks must not push out the oldest minutes. */
const MIN_STEP_MS = 900;

export interface BatterySample extends Pick<
  Battery,
  'levelPct' | 'currentMa' | 'voltageMv' | 'tempC' | 'watts'
> {
  t: number;
}

/** The last ten minutes of battery readings, oldest first. */
export class BatteryHistory {
  readonly samples: BatterySample[] = [];

  add(t: number, { levelPct, currentMa, voltageMv, tempC, watts }: Battery): void {
    const { samples } = this;
    if (t - (samples.at(-1)?.t ?? -Infinity) < MIN_STEP_MS) return;
    samples.push({ t, levelPct, currentMa, voltageMv, tempC, watts });
    while (samples.length > MAX_SAMPLES || samples[0].t < t - BATTERY_SPAN_MS) samples.shift();
  }
}

import type { Sample } from '../../../modules/device/src/sensors/SensorHub';
import { isTrigger } from '../../../modules/device/src/sensors/sensorList';
import { SensorWatch, SILENCE_MS } from '../SensorWatch';
import { Thinner } from './Thinner';

export const SPANS_MS = [10_000, 60_000];
const RECENT_EVENTS = 8;

/** A watch that also keeps what the detail screen draws: the chart's lines, or a trigger's recent times. */
export class SensorTrace extends SensorWatch {
  readonly thinners = SPANS_MS.map((spanMs) => new Thinner(spanMs, this.sensor.mode === 'onChange'));
  /** Calendar times, newest first. */
  events: number[] = [];

  override add(sample: Sample): void {
    if (this.sensor.mode === 'continuous' && sample.timeMs - this.lastTimeMs >= SILENCE_MS)
      this.interrupt(this.lastTimeMs);
    super.add(sample);
    if (isTrigger(this.sensor)) this.events = [sample.epochMs, ...this.events].slice(0, RECENT_EVENTS);
    else for (const thinner of this.thinners) thinner.add(sample.timeMs, this.latest);
  }

  override interrupt(timeMs: number): void {
    for (const thinner of this.thinners) thinner.interrupt(timeMs);
  }

  override reset(): void {
    super.reset();
    this.events = [];
  }
}

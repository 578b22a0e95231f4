import type { Sample } from '../../modules/device/src/sensors/SensorHub';
import { isTrigger } from '../../modules/device/src/sensors/sensorList';
import { Tally } from '../../modules/device/src/sensors/Tally';

/** A continuous sensor that sends nothing for this long is silent. */
export const SILENCE_MS = 3000;

export type SensorState =
  'starting' | 'live' | 'waitingForChange' | 'waitingForTrigger' | 'refused' | 'noData';

/** A tally that a screen follows, and that can say what its sensor is doing. */
export class SensorWatch extends Tally {
  private heardAt = performance.now();
  private heard = false;

  override add(sample: Sample): void {
    super.add(sample);
    this.heard = true;
    this.heardAt = performance.now();
  }

  override restart(): void {
    super.restart();
    this.heard = false;
    this.heardAt = performance.now();
  }

  /** Listening has stopped, at this time on the sensors' clock. */
  interrupt(_timeMs: number): void {}

  get state(): SensorState {
    if (this.refused) return 'refused';
    if (this.sensor.kind && this.channels.length === 0) return 'noData';
    if (isTrigger(this.sensor)) return this.count > 0 ? 'live' : 'waitingForTrigger';
    if (this.sensor.mode === 'onChange') return this.heard ? 'live' : 'waitingForChange';
    if (performance.now() - this.heardAt >= SILENCE_MS) return 'noData';
    return this.heard ? 'live' : 'starting';
  }
}

import type { Channel } from '../../../modules/device/src/sensors/catalog';
import { channelsOf } from '../../../modules/device/src/sensors/channels';
import type { Sample, SampleSink } from '../../../modules/device/src/sensors/SensorHub';
import type { SensorInfo } from '../../../modules/device/src/sensors/sensorList';
import type { RecordingFiles } from '../../services';
import { csvHeader, csvRow } from './csv';

export const LIMIT_MS = 600_000;
const WRITE_EVERY_MS = 1000;

export const ENDINGS = [
  'stopped',
  'leftScreen',
  'leftApp',
  'timeLimit',
  'writeFailed',
  'refused',
  'interrupted',
] as const;
export type Ending = (typeof ENDINGS)[number];

export interface Outcome {
  ending: Ending;
  rows: number;
  lost: number;
}

/** Appends every sample of one sensor to a CSV file, once a second. The file is made with the first sample. */
export class Recorder implements SampleSink {
  /** Samples taken, written or not yet. */
  taken = 0;
  lost = 0;
  private written = 0;
  private unwritten: string[] = [];
  private header = '';
  private start: { sample: Sample; channels: Channel[] } | undefined;
  private writing = Promise.resolve();
  private failed = false;
  private ended = false;
  private readonly beganAt = performance.now();
  private readonly timer = setInterval(() => this.tick(), WRITE_EVERY_MS);

  constructor(
    private readonly sensor: SensorInfo,
    private readonly append: (text: string) => ReturnType<RecordingFiles['append']>,
    private readonly onEnd: (outcome: Outcome) => void,
  ) {}

  get elapsedMs(): number {
    return Math.min(LIMIT_MS, performance.now() - this.beganAt);
  }

  add(sample: Sample): void {
    if (this.ended) return;
    if (!this.start) {
      this.start = { sample, channels: channelsOf(this.sensor, sample.values.length) };
      this.header = csvHeader(this.start.channels);
    }
    if (sample.timeMs - this.start.sample.timeMs >= LIMIT_MS) return this.end('timeLimit');
    this.unwritten.push(csvRow(sample, this.start.sample, this.start.channels));
    this.taken += 1;
  }

  lose(count: number): void {
    if (!this.ended) this.lost += count;
  }

  refuse(): void {
    this.end('refused');
  }

  end(ending: Ending): void {
    if (this.ended) return;
    this.ended = true;
    clearInterval(this.timer);
    this.write();
    void this.writing.then(() =>
      this.onEnd({
        ending: this.failed ? 'writeFailed' : ending,
        rows: this.written,
        lost: this.lost + this.taken - this.written,
      }),
    );
  }

  private tick(): void {
    // A sensor that has gone quiet sends no sample to mark the limit. The extra second lets the last batch in.
    if (performance.now() - this.beganAt > LIMIT_MS + WRITE_EVERY_MS) this.end('timeLimit');
    else this.write();
  }

  private write(): void {
    const rows = this.unwritten;
    const text = this.header + rows.join('');
    this.unwritten = [];
    this.header = '';
    if (rows.length === 0) return;
    this.writing = this.writing.then(async () => {
      try {
        if (this.failed) return;
        await this.append(text);
        this.written += rows.length;
      } catch {
        this.failed = true;
        this.end('writeFailed');
      }
    });
  }
}

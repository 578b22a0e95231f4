/** A drawn point, with all the values of the sample that it comes from. A NaN value starts a gap. */
export type Mark = [timeMs: number, value: number, sample: number[]];

/** With two marks each, about one mark for every dp of a phone's chart. */
const BUCKETS = 150;

interface Track {
  closed: Mark[];
  low?: Mark;
  high?: Mark;
}

/**
 * Thins samples for a chart as they arrive, so that drawing costs the same at any rate and span.
 * Each bucket of time keeps its minimum and maximum, so a spike of one sample shows.
 */
export class Thinner {
  private readonly tracks: Track[] = [];
  private bucket = NaN;
  private lastTimeMs = NaN;
  private lastSample: number[] = [];

  /** `held` is for on-change sensors, whose last value stands until the next. */
  constructor(
    readonly spanMs: number,
    private readonly held: boolean,
  ) {}

  add(timeMs: number, sample: number[]): void {
    const bucket = Math.floor((timeMs * BUCKETS) / this.spanMs);
    if (bucket !== this.bucket) this.closeBucket();
    this.bucket = bucket;
    this.lastTimeMs = timeMs;
    this.lastSample = sample;
    for (let index = 0; index < sample.length; index++) {
      const value = sample[index];
      const track = (this.tracks[index] ??= { closed: [] });
      if (Number.isNaN(value)) continue;
      if (!track.low || value < track.low[1]) track.low = [timeMs, value, sample];
      if (!track.high || value > track.high[1]) track.high = [timeMs, value, sample];
    }
  }

  /** Ends the lines, so that what comes next is drawn after a gap. */
  interrupt(timeMs: number): void {
    if (this.lastSample.length === 0) return;
    if (this.held) this.add(Math.max(timeMs, this.lastTimeMs), this.lastSample);
    this.closeBucket();
    this.lastSample = [];
    for (const { closed } of this.tracks) closed.push([this.lastTimeMs, NaN, []]);
  }

  /** One channel's line for the span that ends at `endMs`. */
  marks(index: number, endMs: number): Mark[] {
    const startMs = endMs - this.spanMs;
    const all = this.tracks[index]?.closed.concat(this.openMarks(index)) ?? [];
    if (this.held && index < this.lastSample.length)
      all.push([endMs, this.lastSample[index], this.lastSample]);
    const first = all.findIndex((mark) => mark[0] >= startMs);
    if (first < 0) return [];
    const before = this.held && all[first - 1];
    return before ? [[startMs, before[1], before[2]], ...all.slice(first)] : all.slice(first);
  }

  private openMarks(index: number): Mark[] {
    const { low, high } = this.tracks[index];
    if (!low || !high) return [];
    const marks = low[2] === high[2] ? [low] : low[0] < high[0] ? [low, high] : [high, low];
    const endsEarly = this.held && marks[marks.length - 1][0] < this.lastTimeMs;
    return endsEarly ? [...marks, [this.lastTimeMs, this.lastSample[index], this.lastSample]] : marks;
  }

  private closeBucket(): void {
    this.tracks.forEach((track, index) => {
      const { closed } = track;
      closed.push(...this.openMarks(index));
      track.low = track.high = undefined;
      // One mark from before the span stays: it is the level at which a held line enters the chart.
      while (closed.length > 1 && closed[1][0] < this.lastTimeMs - this.spanMs) closed.shift();
    });
  }
}

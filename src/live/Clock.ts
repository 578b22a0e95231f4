import { replaceEqualDeep } from '@tanstack/react-query';
import type { InfoModule } from '../../modules/device/src/info/native';
import { readTick, type Probe } from '../../modules/device/src/info/probe';
import { missing, type Reading } from '../../modules/device/src/reading';
import type { Vault } from '../store/Vault';

/** Timers run a little early or late, and a 2 s source must not miss its second 1 s tick for that. */
const SLACK_MS = 100;

/** A value that the clock keeps up to date while something watches it. */
export interface LiveSource<T> {
  probe(info: InfoModule, vault: Vault): Probe<T> | Promise<Probe<T>>;
  minIntervalMs?: number;
}

interface Feed {
  source: LiveSource<unknown>;
  listeners: Set<() => void>;
  dueAt: number;
  probe?: Probe<unknown>;
  value?: unknown;
}

/** Makes one native call per tick for all that is being watched, and never has two calls in flight. */
export class Clock {
  private readonly feeds = new Map<LiveSource<unknown>, Feed>();
  private intervalMs: number | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private ticking = false;
  private hurried = false;

  constructor(
    private readonly info: InfoModule,
    private readonly vault: Vault,
  ) {}

  start(intervalMs: number): void {
    this.intervalMs = intervalMs;
    this.refresh();
  }

  stop(): void {
    this.intervalMs = undefined;
    clearTimeout(this.timer);
  }

  /** Reads everything that is watched without waiting for the next tick. */
  readonly refresh = (): void => {
    for (const feed of this.feeds.values()) feed.dueAt = 0;
    this.hurried = true;
    if (!this.ticking) this.schedule(0);
  };

  watch(source: LiveSource<unknown>, listener: () => void): () => void {
    const feed = this.feeds.get(source) ?? { source, listeners: new Set(), dueAt: 0 };
    this.feeds.set(source, feed);
    feed.listeners.add(listener);
    if (feed.listeners.size === 1) this.refresh();
    return () => feed.listeners.delete(listener);
  }

  /** Undefined before the first reading. It keeps its identity, and so do its parts, until they change. */
  latest<T>(source: LiveSource<T>): Reading<T> | undefined {
    return this.feeds.get(source)?.value as Reading<T> | undefined;
  }

  private schedule(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.intervalMs !== undefined) this.timer = setTimeout(() => void this.tick(), delayMs);
  }

  private async tick(): Promise<void> {
    this.ticking = true;
    this.hurried = false;
    const began = performance.now();
    const due = [...this.feeds.values()].filter((feed) => feed.listeners.size > 0 && feed.dueAt <= began);
    await Promise.allSettled(
      due.map(async (feed) => (feed.probe ??= await feed.source.probe(this.info, this.vault))),
    );

    if (this.intervalMs !== undefined && due.length > 0) {
      const reading = readTick(
        this.info,
        due.flatMap((feed) => feed.probe ?? []),
      );
      const values = await Promise.allSettled(
        due.map((feed) => reading.then((tick) => feed.probe?.decode(...tick))),
      );
      due.forEach((feed, index) => {
        const result = values[index];
        feed.dueAt = began + (feed.source.minIntervalMs ?? 0) - SLACK_MS;
        this.publish(feed, (result.status === 'fulfilled' ? result.value : undefined) ?? missing('failed'));
      });
    }
    this.ticking = false;
    this.schedule(this.hurried ? 0 : Math.max(0, began + (this.intervalMs ?? 0) - performance.now()));
  }

  private publish(feed: Feed, value: unknown): void {
    const previous = feed.value;
    feed.value = replaceEqualDeep(previous, value);
    if (feed.value !== previous) feed.listeners.forEach((listener) => listener());
  }
}

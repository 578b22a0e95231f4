import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Storage } from '../services';
import type { RecordKind } from './kinds';

const READ_TIMEOUT_MS = 3000;

const Envelope = v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)), data: v.unknown() });

export type SaveProblem = 'writeFailed' | 'newerVersion';

/**
 * A value that lives in memory and is saved after each change. It never writes over what it could not read:
 * changes wait until a read succeeds and are then replayed on what was stored.
 */
export class StoredRecord<T> {
  readonly state: StoreApi<{ value: T; loaded: boolean }>;
  /** Settles when the first read has ended, well or badly. */
  readonly loaded: Promise<void>;

  private readonly key: string;
  private stored: 'unread' | 'read' | 'newer' = 'unread';
  private earlyChanges: ((value: T) => T)[] = [];
  private damagedText: string | undefined;
  private queue: Promise<void>;

  constructor(
    private readonly kind: RecordKind<T>,
    private readonly storage: Storage,
    private readonly onProblem: (problem: SaveProblem) => void,
  ) {
    this.key = `glassback.${kind.key}`;
    this.state = createStore<{ value: T; loaded: boolean }>(() => ({ value: kind.initial, loaded: false }));
    const finish = (): void => this.state.setState({ loaded: true });
    this.loaded = this.read().then(finish, finish);
    this.queue = this.loaded;
  }

  get value(): T {
    return this.state.getState().value;
  }

  /** Takes effect at once. The promise settles when saving has ended, and never rejects. */
  readonly update = (change: (value: T) => T): Promise<void> => {
    if (this.stored === 'unread') this.earlyChanges.push(change);
    this.state.setState({ value: change(this.value) });
    this.queue = this.queue.then(() => this.save()).catch(() => this.onProblem('writeFailed'));
    return this.queue;
  };

  private async save(): Promise<void> {
    if (this.stored === 'unread') await this.read();
    if (this.stored === 'newer') return this.onProblem('newerVersion');
    if (this.damagedText !== undefined) {
      await this.storage.setItem(`${this.key}.damaged.${Date.now()}`, this.damagedText);
      this.damagedText = undefined;
    }
    const version = this.kind.migrations.length + 1;
    await this.storage.setItem(this.key, JSON.stringify({ version, data: this.value }));
  }

  private async read(): Promise<void> {
    const text = await new Promise<string | null>((resolve, reject) => {
      const timer = setTimeout(() => reject(new Error('Storage did not answer')), READ_TIMEOUT_MS);
      this.storage
        .getItem(this.key)
        .then(resolve, reject)
        .finally(() => clearTimeout(timer));
    });
    this.stored = 'read';
    const stored = text === null ? this.kind.initial : this.decode(text);
    this.state.setState({ value: this.earlyChanges.reduce((value, change) => change(value), stored) });
    this.earlyChanges = [];
  }

  private decode(text: string): T {
    const { initial, migrations, salvage } = this.kind;
    try {
      const { version, data } = v.parse(Envelope, JSON.parse(text));
      if (version > migrations.length + 1) {
        this.stored = 'newer';
        return initial;
      }
      const { value, whole } = salvage(
        migrations.slice(version - 1).reduce((old, migrate) => migrate(old), data),
      );
      if (!whole) this.damagedText = text;
      return value;
    } catch {
      this.damagedText = text;
      return initial;
    }
  }
}

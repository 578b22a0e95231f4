import { createStore } from 'zustand/vanilla';
import type { Storage } from '../services';
import type { RecordKind } from './kinds';
import { StoredRecord, type SaveProblem } from './StoredRecord';

/** Holds the one record of each kind, read when it is first opened. */
export class Vault {
  readonly problems = createStore<{ latest?: SaveProblem }>(() => ({}));
  private readonly records = new Map<string, unknown>();

  constructor(private readonly storage: Storage) {}

  open<T>(kind: RecordKind<T>): StoredRecord<T> {
    if (!this.records.has(kind.key)) {
      const report = (latest: SaveProblem): void => this.problems.setState({ latest });
      this.records.set(kind.key, new StoredRecord(kind, this.storage, report));
    }
    return this.records.get(kind.key) as StoredRecord<T>;
  }
}

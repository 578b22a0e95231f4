import { useStore } from 'zustand';
import { useRuntime } from '../runtime';
import type { RecordKind } from './kinds';

type Stored<T> = [value: T, update: (change: (value: T) => T) => Promise<void>, loaded: boolean];

export function useStored<T>(kind: RecordKind<T>): Stored<T> {
  const record = useRuntime().vault.open(kind);
  const { value, loaded } = useStore(record.state);
  return [value, record.update, loaded];
}

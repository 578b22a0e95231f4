import * as v from 'valibot';

export const isoTime = v.pipe(
  v.string(),
  v.check((text) => Number.isFinite(Date.parse(text))),
);

export const newId = (): string => `${Date.now().toString(36)}-${Math.random().toString(36).slice(2, 8)}`;

/** One kind of stored record, kept under one key as `{ version, data }`. */
export interface RecordKind<T> {
  key: string;
  initial: T;
  /** Step n turns the data of version n + 1 into that of version n + 2. */
  migrations: ((data: unknown) => unknown)[];
  /** Keeps whatever is valid. `whole` is false if anything had to be left out. */
  salvage(data: unknown): { value: T; whole: boolean };
}

export function objectKind<T extends object>(
  key: string,
  initial: T,
  fields: { [Field in keyof T]: v.GenericSchema<unknown, T[Field]> },
): RecordKind<T> {
  const schemas = new Map<string, v.GenericSchema>(Object.entries(fields));
  return {
    key,
    initial,
    migrations: [],
    salvage: (data) => {
      if (typeof data !== 'object' || data === null) return { value: initial, whole: false };
      const entries = Object.entries(data);
      const valid = entries.filter(([field, value]) => v.is(schemas.get(field) ?? v.never(), value));
      return { value: { ...initial, ...Object.fromEntries(valid) }, whole: valid.length === entries.length };
    },
  };
}

export function listKind<T>(key: string, item: v.GenericSchema<T>): RecordKind<T[]> {
  return {
    key,
    initial: [],
    migrations: [],
    salvage: (data) => {
      if (!Array.isArray(data)) return { value: [], whole: false };
      const value = data.filter((entry): entry is T => v.is(item, entry));
      return { value, whole: value.length === data.length };
    },
  };
}

import { derive, type Reading } from '../../modules/device/src/reading';

type Measure =
  | 'celsius'
  | 'megahertz'
  | 'bytes'
  | 'ramBytes'
  | 'bytesPerSecond'
  | 'duration'
  | 'minutes'
  | 'age'
  | 'date'
  | 'dateTime';

/** A value that keeps its type until it is shown. An empty list reads "None". */
export type Value =
  | string
  | boolean
  | Value[]
  | { kind: 'amount'; value: number; unit: string | undefined; decimals: number }
  | { kind: 'approx'; value: Value }
  | { kind: Measure; value: number };

export function amount(reading: Reading<number>, unit?: string, decimals = 0): Reading<Value> {
  return derive(reading, (value): Value => ({ kind: 'amount', value, unit, decimals }));
}

export function amounts(reading: Reading<number[]>, unit: string, decimals = 0): Reading<Value> {
  return derive(reading, (values) =>
    values.map((value): Value => ({ kind: 'amount', value, unit, decimals })),
  );
}

export function measure(kind: Measure, reading: Reading<number>): Reading<Value> {
  return derive(reading, (value): Value => ({ kind, value }));
}

export function approx(reading: Reading<Value>): Reading<Value> {
  return derive(reading, (value): Value => ({ kind: 'approx', value }));
}

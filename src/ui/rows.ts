import type { Permission } from '../../modules/device/src/access/permissions';
import { isMissing, type Reading } from '../../modules/device/src/reading';
import type { Formatter } from '../i18n/Formatter';
import type { Value } from '../i18n/values';
import type { Figure } from './Figures';

export interface Fact {
  label: string;
  value: Reading<Value>;
  /** Shown under a value. Where there is no value, the reason takes its place. */
  note?: string;
  /** What to ask for when the value is missing for want of a permission. */
  permission?: Permission;
}

export type Row = Fact | { heading: string };

export function factLine({ label, value, note }: Fact, format: Formatter): string {
  const remark = format.reason(value) ?? note;
  return `${label}: ${format.value(value)}${remark ? ` (${remark})` : ''}`;
}

export function rowLines(rows: Row[], format: Formatter): string[] {
  return rows.flatMap((row) => ('heading' in row ? ['', row.heading] : factLine(row, format)));
}

export function figureOf({ label, value }: Fact, format: Formatter): Figure {
  return { label, value: format.value(value), tone: isMissing(value) ? 'muted' : 'accent' };
}

/** Joins the parts of a summary, leaving out those that are absent. A line never breaks inside a short part. */
export function dotted(...parts: (string | false | undefined)[]): string {
  return parts
    .flatMap((part) => (part ? (part.length <= 16 ? part.replaceAll(' ', '\u00A0') : part) : []))
    .join(' · ');
}

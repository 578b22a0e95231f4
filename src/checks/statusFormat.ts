import type { Formatter } from '../i18n/Formatter';
import type { GlyphName } from '../ui/Glyph';
import type { Tone } from '../ui/theme';
import type { TestStatus, TestSummary } from './testResults';

export const TESTS_ACCENT = 'green';

export const STATUS_ICONS: Record<TestStatus, { name: GlyphName; tone: Tone }> = {
  passed: { name: 'check-circle', tone: 'green' },
  failed: { name: 'close-circle', tone: 'red' },
  skipped: { name: 'minus-circle-outline', tone: 'slate' },
  untested: { name: 'circle-outline', tone: 'slate' },
};

/** Returns the time and origin of a result, or the reason for a skip. Returns undefined for `untested`. */
export function formatStatusDetail(
  { status, runAt, note }: TestSummary,
  format: Formatter,
): string | undefined {
  if (status === 'skipped') return format.t('reason.noHardware');
  if (!runAt) return undefined;
  const dateTime = format.date(Date.parse(runAt), 'dateTime');
  return note ? format.t(`hardwareTests.notes.${note}`, { dateTime }) : dateTime;
}

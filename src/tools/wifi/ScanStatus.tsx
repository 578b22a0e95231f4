import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/FormatProvider';
import { measure } from '../../i18n/values';
import { useBeat } from '../../live/useBeat';
import { Note } from '../../ui/Note';
import { Notice } from '../../ui/Notice';
import type { ScanState } from './useWifiScanner';

/** The age of the results, in a banner if the last scan could not renew them. */
export function ScanStatus({ state, seenAt }: { state: ScanState; seenAt: number | undefined }): ReactNode {
  const format = useFormat();
  const { t } = format;
  const now = useBeat(1000, Date.now);
  const age =
    seenAt === undefined
      ? ''
      : t('wifi.age', { age: format.value(measure('duration', Math.max(0, now - seenAt))) });
  const problem = state === 'throttled' ? t('wifi.throttled') : format.reason(state);
  if (problem) return <Notice icon="timer-pause-outline" text={`${problem}. ${age}`} />;
  return age ? <Note>{age}</Note> : null;
}

import type { ReactNode } from 'react';
import { useFormat } from '../i18n/FormatProvider';
import { useProgress, type Facts } from '../live/useFacts';
import { Waiting } from './Waiting';

/** The waiting state of a read that reports how far it has come. */
export function Progress({ of }: { of: Facts<unknown> }): ReactNode {
  const { t } = useFormat();
  const progress = useProgress(of);
  return <Waiting message={progress && t('readingCount', progress)} />;
}

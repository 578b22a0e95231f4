import type { ReactNode } from 'react';
import { isMissing } from '../../modules/device/src/reading';
import { useFormat } from '../i18n/FormatProvider';
import type { Answer } from '../live/useLive';
import { EmptyState } from './EmptyState';
import { Waiting } from './Waiting';
import { Words } from './Words';

interface Props<T> {
  answer: Answer<T>;
  compact?: boolean;
  waiting?: ReactNode;
  children(value: T): ReactNode;
}

/** Draws a value once it has arrived, or else says why there is none. */
export function Loaded<T>({ answer: { value, retry }, compact, waiting, children }: Props<T>): ReactNode {
  const format = useFormat();
  const { t } = format;
  if (value === undefined)
    return compact ? <Words tone="muted">{t('reading')}</Words> : (waiting ?? <Waiting />);
  if (!isMissing(value)) return children(value);
  return (
    <EmptyState
      compact={compact}
      icon="eye-off-outline"
      title={t('unavailable')}
      detail={format.reason(value)}
      action={value.missing === 'failed' ? { label: t('retry'), onPress: retry } : undefined}
    />
  );
}

import type { ReactNode } from 'react';
import { useFormat } from '../i18n/FormatProvider';
import { EmptyState } from './EmptyState';

export function NoMatch(): ReactNode {
  const { t } = useFormat();
  return <EmptyState icon="magnify-close" title={t('search.noMatch')} detail={t('search.tryOther')} />;
}

import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useFormat } from '../i18n/FormatProvider';
import { EmptyState } from './EmptyState';

/** Keeps an error inside one card or screen, and offers to draw it again. */
export function Guard({ compact, children }: PropsWithChildren<{ compact?: boolean }>): ReactNode {
  const { t } = useFormat();
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <EmptyState
          compact={compact}
          icon="alert-circle-outline"
          title={t('crashed')}
          action={{ label: t('retry'), onPress: resetErrorBoundary }}
        />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}

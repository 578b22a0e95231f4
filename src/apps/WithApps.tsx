import type { ReactNode } from 'react';
import { useFormat } from '../i18n/FormatProvider';
import { useFacts } from '../live/useFacts';
import { Loaded } from '../ui/Loaded';
import { Notice } from '../ui/Notice';
import { Progress } from '../ui/Progress';
import { APPS, type ListedApp } from './appFacts';

/** Loads every app for its child, and says how many could not be read. */
export function WithApps({ children }: { children(apps: ListedApp[]): ReactNode }): ReactNode {
  const { t } = useFormat();
  return (
    <Loaded answer={useFacts(APPS)} waiting={<Progress of={APPS} />}>
      {({ apps, unreadable }) => (
        <>
          {unreadable > 0 && (
            <Notice icon="alert-outline" text={t('apps.unreadable', { count: unreadable })} />
          )}
          {children(apps)}
        </>
      )}
    </Loaded>
  );
}

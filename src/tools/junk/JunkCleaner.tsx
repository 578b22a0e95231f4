import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/FormatProvider';
import { useGranted } from '../../live/useAccess';
import { Action } from '../../ui/Action';
import { ActionBar } from '../../ui/ActionBar';
import { EmptyState } from '../../ui/EmptyState';
import { Waiting } from '../../ui/Waiting';
import { CleanerHome } from './CleanerHome';
import { JunkReview } from './JunkReview';
import { useCleaner } from './useCleaner';

export function JunkCleaner(): ReactNode {
  const { t } = useFormat();
  const sharedStorage = useGranted()?.storage;
  const { stage, scan, remove, dismiss } = useCleaner();

  if (stage.name === 'busy') return <Waiting message={stage.message} />;
  if (stage.name === 'review') {
    return stage.scan.items.length > 0 ? (
      <JunkReview scan={stage.scan} onDelete={remove} onCancel={dismiss} />
    ) : (
      <EmptyState
        icon="check-circle-outline"
        title={t('junk.none')}
        detail={t(stage.scan.truncated ? 'junk.truncated' : 'junk.reach')}
        action={{ label: t('done'), onPress: dismiss }}
      />
    );
  }
  return (
    <>
      <CleanerHome last={stage.last} ownCacheOnly={sharedStorage === false} />
      <ActionBar>
        <Action label={t('scan')} onPress={() => scan(sharedStorage ?? false)} />
      </ActionBar>
    </>
  );
}

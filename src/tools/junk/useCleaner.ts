import { useState } from 'react';
import * as v from 'valibot';
import {
  deleteJunk,
  findJunk,
  type Cleaning,
  type JunkItem,
  type JunkScan,
} from '../../../modules/device/src/junk/cleaning';
import { CATEGORIES } from '../../../modules/device/src/junk/rules';
import { useFormat } from '../../i18n/FormatProvider';
import { useRuntime } from '../../runtime';
import { isoTime, listKind, newId } from '../../store/kinds';
import { useAttempt } from '../../ui/useAttempt';

const CleanRecord = v.object({
  id: v.string(),
  at: isoTime,
  bytesFreed: v.number(),
  categories: v.array(v.picklist(CATEGORIES)),
});

/** Newest first. */
export const CLEAN_RECORDS = listKind('cleanRecords', CleanRecord);

type Stage =
  { name: 'idle'; last?: Cleaning } | { name: 'busy'; message: string } | { name: 'review'; scan: JunkScan };

interface Cleaner {
  stage: Stage;
  scan(sharedStorage: boolean): Promise<void>;
  remove(items: JunkItem[]): Promise<void>;
  dismiss(): void;
}

export function useCleaner(): Cleaner {
  const format = useFormat();
  const { t } = format;
  const { device, vault } = useRuntime();
  const attempt = useAttempt();
  const [stage, setStage] = useState<Stage>({ name: 'idle' });
  const busy = (message: string): void => setStage({ name: 'busy', message });

  const advance = async (failure: string, work: () => Promise<Stage>): Promise<void> => {
    let next: Stage = { name: 'idle' };
    await attempt(failure, async () => (next = await work()));
    setStage(next);
  };

  return {
    stage,
    dismiss: () => setStage({ name: 'idle' }),
    scan: (sharedStorage) =>
      advance(t('junk.scanFailed'), async () => {
        busy(t('scanning'));
        const progress = device.junk.addListener('onScanProgress', ({ visited }) =>
          busy(t('junk.visited', { number: format.number(visited) })),
        );
        return {
          name: 'review',
          scan: await findJunk(device, sharedStorage).finally(() => progress.remove()),
        };
      }),
    remove: (items) =>
      advance(t('deleteFailed'), async () => {
        const last = await deleteJunk(device.junk, items, (done, total) =>
          busy(t('junk.deleting', { done, total })),
        );
        const categories = CATEGORIES.filter((category) =>
          last.removed.some((item) => item.category === category),
        );
        const record = { id: newId(), at: new Date().toISOString(), bytesFreed: last.bytesFreed, categories };
        if (last.removed.length > 0) void vault.open(CLEAN_RECORDS).update((records) => [record, ...records]);
        return { name: 'idle', last };
      }),
  };
}

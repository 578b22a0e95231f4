import type { ReactNode } from 'react';
import type { Cleaning } from '../../../modules/device/src/junk/cleaning';
import { useFormat } from '../../i18n/FormatProvider';
import { useStored } from '../../store/useStored';
import { AllowAction } from '../../ui/AllowAction';
import { Figures } from '../../ui/Figures';
import { Heading } from '../../ui/Heading';
import { ListRow } from '../../ui/ListRow';
import { LongList } from '../../ui/LongList';
import { Note } from '../../ui/Note';
import { Notice } from '../../ui/Notice';
import { CLEAN_RECORDS } from './useCleaner';

type Item = { heading: string } | { title: string; detail?: string; value?: string };

/** What the cleaner can reach, how the last cleaning went, and the history. */
export function CleanerHome({
  last,
  ownCacheOnly,
}: {
  last: Cleaning | undefined;
  ownCacheOnly: boolean;
}): ReactNode {
  const format = useFormat();
  const { t } = format;
  const [records] = useStored(CLEAN_RECORDS);

  const failures =
    last?.failures.map(({ path, reason }) => ({ title: t(`reason.${reason.missing}`), detail: path })) ?? [];
  const history = records.map(({ at, bytesFreed, categories }) => ({
    title: format.date(Date.parse(at), 'dateTime'),
    detail: categories.map((category) => t(`junk.categories.${category}`)).join(', '),
    value: format.bytes(bytesFreed),
  }));
  const items: Item[] = [
    ...(failures.length > 0
      ? [{ heading: t('junk.failures', { count: failures.length }) }, ...failures]
      : []),
    { heading: t('history') },
    ...(history.length > 0 ? history : [{ title: t('junk.noHistory'), detail: t('junk.howTo') }]),
  ];

  return (
    <LongList
      data={items}
      renderItem={({ item }) =>
        'heading' in item ? <Heading>{item.heading}</Heading> : <ListRow {...item} />
      }
      ListHeaderComponent={
        <>
          {last && (
            <Figures
              figures={[
                { label: t('junk.freed'), value: format.bytes(last.bytesFreed) },
                { label: t('junk.removed'), value: format.number(last.removed.length) },
              ]}
            />
          )}
          {ownCacheOnly && (
            <Notice icon="lock-outline" text={t('junk.ownCacheOnly')}>
              <AllowAction permission="storage" emphasis="tonal" />
            </Notice>
          )}
          <Note>{t('junk.reach')}</Note>
        </>
      }
    />
  );
}

import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormat } from '../../i18n/FormatProvider';
import { useStored } from '../../store/useStored';
import { Confirm } from '../../ui/Confirm';
import { Heading } from '../../ui/Heading';
import { IconAction } from '../../ui/IconAction';
import { ListRow } from '../../ui/ListRow';
import { LongList } from '../../ui/LongList';
import { dotted } from '../../ui/rows';
import { SpeedPanel } from './SpeedPanel';
import { SPEED_TEST_RUNS, type SpeedTestRun } from './useSpeedTest';

export function SpeedTest(): ReactNode {
  const format = useFormat();
  const { t } = format;
  const [runs, update] = useStored(SPEED_TEST_RUNS);
  const [doomed, setDoomed] = useState<SpeedTestRun>();
  const when = (run: SpeedTestRun): string => format.date(Date.parse(run.startedAt), 'dateTime');

  const renderItem = ({ item }: { item: SpeedTestRun }): ReactElement => (
    <ListRow
      title={t('speedTest.speeds', {
        down: format.number(item.downMbps, 1),
        up: format.number(item.upMbps, 1),
      })}
      detail={[
        t('speedTest.latency', {
          ping: format.number(item.pingMs, 1),
          jitter: format.number(item.jitterMs, 1),
        }),
        dotted(when(item), t(`network.kinds.${item.network}`), item.serverLabel),
      ].join('\n')}
      beside={
        <IconAction
          icon="delete-outline"
          label={`${t('delete')}: ${when(item)}`}
          onPress={() => setDoomed(item)}
        />
      }
    />
  );

  return (
    <>
      <LongList
        data={runs}
        renderItem={renderItem}
        ListHeaderComponent={
          <>
            <SpeedPanel />
            <Heading>{t('history')}</Heading>
          </>
        }
        ListEmptyComponent={<ListRow title={t('speedTest.noHistory')} detail={t('speedTest.howTo')} />}
      />
      {doomed && (
        <Confirm
          title={t('speedTest.deleteTitle')}
          message={when(doomed)}
          confirmLabel={t('delete')}
          onConfirm={() => update((all) => all.filter(({ id }) => id !== doomed.id))}
          onClose={() => setDoomed(undefined)}
        />
      )}
    </>
  );
}

import { useState, type ReactNode } from 'react';
import { derive, isMissing, type Reading } from '../../../modules/device/src/reading';
import { midnight, startOfMonth } from '../../../modules/device/src/usage/calendar';
import { readDataUse, type DataNetwork, type DataUse } from '../../../modules/device/src/usage/dataUsage';
import { useFormat } from '../../i18n/FormatProvider';
import { measure } from '../../i18n/values';
import { useFacts, type Facts } from '../../live/useFacts';
import { Choice } from '../../ui/Choice';
import { Controls } from '../../ui/Controls';
import { FactRow } from '../../ui/FactRow';
import { Figures } from '../../ui/Figures';
import { Loaded } from '../../ui/Loaded';
import { LongList } from '../../ui/LongList';
import { Note } from '../../ui/Note';
import { figureOf } from '../../ui/rows';
import { Words } from '../../ui/Words';
import { AppShareRow } from './AppShareRow';

const PERIODS = ['today', 'thisMonth'] as const;
const NETWORKS = ['cellular', 'wifi'] as const;

type Period = (typeof PERIODS)[number];

function usageFacts(period: Period): Facts<Record<DataNetwork, Reading<DataUse>>> {
  return {
    key: ['dataUsage', period],
    refresh: 'slowly',
    read: async ({ usage }) => {
      const now = Date.now();
      const from = period === 'today' ? midnight(now) : startOfMonth(now);
      // Android shares out a block of time that the range only cuts into, so the range runs on past the present one.
      const [cellular, wifi] = await Promise.all(
        NETWORKS.map((network) => readDataUse(usage, network, from, midnight(now, 2))),
      );
      return { cellular, wifi };
    },
  };
}

export function DataUsage(): ReactNode {
  const format = useFormat();
  const { t } = format;
  const [period, setPeriod] = useState<Period>('today');
  const [network, setNetwork] = useState<DataNetwork>('cellular');
  const nameOf = (kind: DataNetwork): string => t(`network.kinds.${kind}`);

  const list = (uses: Record<DataNetwork, Reading<DataUse>>): ReactNode => {
    const use = uses[network];
    const consumers = isMissing(use) ? [] : use.consumers;
    const totals = NETWORKS.map((kind) => ({
      label: nameOf(kind),
      value: derive(uses[kind], ({ totalBytes }) => measure('bytes', totalBytes)),
    }));
    return (
      <LongList
        data={consumers}
        renderItem={({ item }) => (
          <AppShareRow
            consumer={item.consumer}
            value={format.bytes(item.bytes)}
            share={item.bytes / consumers[0].bytes}
          />
        )}
        ListHeaderComponent={
          <>
            <Figures figures={totals.map((total) => figureOf(total, format))} />
            <Controls>
              <Words role="heading" look="label" tone="accent">
                {t('topApps')}
              </Words>
              <Choice
                label={t('network.title')}
                options={NETWORKS}
                value={network}
                nameOf={nameOf}
                onChange={setNetwork}
              />
            </Controls>
          </>
        }
        ListEmptyComponent={
          isMissing(use) ? (
            <FactRow label={nameOf(network)} value={use} permission="phone" />
          ) : (
            <Note>{t('dataUsage.none')}</Note>
          )
        }
        ListFooterComponent={<Note>{t('dataUsage.note')}</Note>}
      />
    );
  };

  return (
    <>
      <Controls>
        <Choice
          label={t('period')}
          options={PERIODS}
          value={period}
          nameOf={(name) => t(name)}
          onChange={setPeriod}
        />
      </Controls>
      <Loaded answer={useFacts(usageFacts(period))}>{list}</Loaded>
    </>
  );
}

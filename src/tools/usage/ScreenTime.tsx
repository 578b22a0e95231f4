import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupBy, sum } from '../../../modules/device/src/lists';
import { derive, isKnown, knownOf, valueOr } from '../../../modules/device/src/reading';
import { readScreenDays, type ScreenDay } from '../../../modules/device/src/usage/screenTime';
import { useFormat } from '../../i18n/FormatProvider';
import { measure } from '../../i18n/values';
import { useFacts, type Facts } from '../../live/useFacts';
import { Choice } from '../../ui/Choice';
import { Columns } from '../../ui/Columns';
import { Controls } from '../../ui/Controls';
import { Figures } from '../../ui/Figures';
import { Loaded } from '../../ui/Loaded';
import { LongList } from '../../ui/LongList';
import { Note } from '../../ui/Note';
import { figureOf } from '../../ui/rows';
import { GUTTER } from '../../ui/theme';
import { Words } from '../../ui/Words';
import { AppShareRow } from './AppShareRow';

const SPANS = [1, 7];

const WEEK: Facts<ScreenDay[]> = {
  key: ['screenWeek'],
  refresh: 'slowly',
  read: ({ usage }) => readScreenDays(usage, 7, Date.now()),
};

function topApps(days: ScreenDay[]): ScreenDay['apps'] {
  return [
    ...groupBy(
      days.flatMap((day) => day.apps),
      (app) => app.packageName,
    ),
  ]
    .map(([packageName, uses]) => ({ packageName, ms: sum(uses.map(({ ms }) => ms)) }))
    .sort((a, b) => b.ms - a.ms);
}

export function ScreenTime(): ReactNode {
  const format = useFormat();
  const { t } = format;
  const [span, setSpan] = useState(1);
  const nameOf = (count: number): string => (count === 1 ? t('today') : t('days', { count }));

  const list = (week: ScreenDay[]): ReactNode => {
    const apps = topApps(week.slice(-span));
    const longest = Math.max(...week.map((day) => valueOr(day.totalMs, 0)));
    const totals = SPANS.map((count) => ({
      label: nameOf(count),
      value: measure('minutes', derive(knownOf(week.slice(-count).map((day) => day.totalMs)), sum)),
    }));
    const columns = week.map(({ start, totalMs }) => ({
      share: valueOr(totalMs, 0) / longest,
      captions: [
        isKnown(totalMs) ? format.number(Math.floor(totalMs / 60_000)) : t('notAvailableShort'),
        format.date(start, 'weekday'),
      ],
    }));
    return (
      <LongList
        data={apps}
        renderItem={({ item }) => (
          <AppShareRow
            consumer={item.packageName}
            value={format.value(measure('minutes', item.ms))}
            share={item.ms / apps[0].ms}
          />
        )}
        ListHeaderComponent={
          <>
            <Figures figures={totals.map((total) => figureOf(total, format))} />
            <View style={styles.chart}>
              <Words look="caption">{t('screenTime.chart')}</Words>
              <Columns columns={columns} height={110} label={t('screenTime.chart')} />
            </View>
            <Controls>
              <Words role="heading" look="label" tone="accent">
                {t('topApps')}
              </Words>
              <Choice label={t('period')} options={SPANS} value={span} nameOf={nameOf} onChange={setSpan} />
            </Controls>
          </>
        }
        ListEmptyComponent={<Note>{t('screenTime.none')}</Note>}
        ListFooterComponent={<Note>{t('screenTime.note')}</Note>}
      />
    );
  };

  return <Loaded answer={useFacts(WEEK)}>{list}</Loaded>;
}

const styles = StyleSheet.create({ chart: { paddingHorizontal: GUTTER, paddingBottom: 8 } });

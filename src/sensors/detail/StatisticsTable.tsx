import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { decimalsOf } from '../../../modules/device/src/sensors/channels';
import { useFormat } from '../../i18n/FormatProvider';
import { useBeat } from '../../live/useBeat';
import { dotted } from '../../ui/rows';
import { GUTTER } from '../../ui/theme';
import { Words } from '../../ui/Words';
import { shownDifference, shownValue } from '../sensorText';
import type { SensorTrace } from './SensorTrace';
import { BEAT_MS, seriesOf } from './series';

export function StatisticsTable({ trace }: { trace: SensorTrace }): ReactNode {
  const format = useFormat();
  const { t } = format;
  const decimals = decimalsOf(trace.sensor);
  const cell = (value: number, places: number): string =>
    Number.isNaN(value) ? '–' : format.number(value, places);

  const { rows, count, rejected, lost } = useBeat(BEAT_MS.statistics, () => ({
    count: trace.count,
    rejected: trace.rejected,
    lost: trace.lost,
    rows: seriesOf(trace, format).map(({ name, tone, unit }, index) => {
      const { min, max, mean, sd } = trace.statisticsOf(index);
      const levels = [min, max, mean].map((value) => cell(shownValue(value, unit, format), decimals));
      return { name, tone, cells: [...levels, cell(shownDifference(sd, unit, format), decimals + 1)] };
    }),
  }));

  return (
    <View style={styles.table}>
      <View style={styles.row}>
        <View style={styles.cell} />
        {[t('sensors.min'), t('sensors.max'), t('sensors.mean'), 'σ'].map((name) => (
          <Words key={name} look="caption" align="right" style={styles.cell}>
            {name}
          </Words>
        ))}
      </View>
      {rows.map(({ name, tone, cells }) => (
        <View key={name} accessible testID={`statistics:${name}`} style={styles.row}>
          <Words look="label" tone={tone} style={styles.cell}>
            {name}
          </Words>
          {cells.map((text, column) => (
            <Words
              key={column}
              look="caption"
              tone="plain"
              align="right"
              maxFontSizeMultiplier={1.3}
              style={styles.cell}
            >
              {text}
            </Words>
          ))}
        </View>
      ))}
      <Words look="caption" testID="sampleCount">
        {dotted(
          t('sensors.samples', { count, number: format.number(count) }),
          lost > 0 && t('sensors.lost', { number: format.number(lost) }),
          rejected > 0 && t('sensors.rejected', { count: rejected }),
        )}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: 4, paddingHorizontal: GUTTER },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { RawMetricFormat } from '../../../modules/device/src/monitor/native';
import { isMissing } from '../../../modules/device/src/reading';
import { useFormat } from '../../i18n/FormatProvider';
import { BATTERY } from '../../live/battery';
import { CORE_SPEEDS, CPU_TEMPERATURE, MEMORY } from '../../live/sources';
import { useBeat } from '../../live/useBeat';
import { partOf, useLive } from '../../live/useLive';
import { useSettings } from '../../store/settings';
import { themedStyles } from '../../ui/theme';
import { Words } from '../../ui/Words';
import { buildMetricFormats } from './monitorConfig';

/** Mirrors res/layout/glassback_widget.xml, with live values and the formats that the native widget receives. */
export function WidgetPreview(): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const { t } = format;
  const [{ refreshMs }] = useSettings();
  const nowMs = useBeat(refreshMs, Date.now);
  const metricValues = {
    ram: partOf(
      partOf(useLive(MEMORY), (memory) => memory.ram),
      (ram) => 100 * ram.usedShare,
    ).value,
    battery: partOf(useLive(BATTERY), (battery) => battery.levelPct).value,
    cpuTemperature: useLive(CPU_TEMPERATURE).value,
    cpuFrequency: partOf(useLive(CORE_SPEEDS), (speeds) => speeds.averageMhz).value,
  };

  const formatMetric = ({ metric, factor, offset, unit, decimalCount }: RawMetricFormat): string => {
    const value = metricValues[metric];
    if (value === undefined) return t('reading');
    return isMissing(value) ? t('unavailable') : format.amount(value * factor + offset, unit, decimalCount);
  };

  return (
    <View style={styles.wallpaper}>
      <View testID="widgetPreview" style={styles.widget}>
        {buildMetricFormats(format).map((metricFormat) => (
          <View key={metricFormat.metric} style={styles.row}>
            <Words tone="muted">{metricFormat.label}</Words>
            <Words look="label" tone="violet">
              {formatMetric(metricFormat)}
            </Words>
          </View>
        ))}
        <Words look="tiny" style={styles.footer}>
          {`${format.date(nowMs, 'time')} · ${t('widgets.refreshHint')}`}
        </Words>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  wallpaper: { alignItems: 'center', paddingVertical: 32, backgroundColor: colors.outline },
  widget: {
    minWidth: 240,
    maxWidth: '96%',
    padding: 12,
    borderRadius: 12,
    backgroundColor: colors.elevation.level2,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  footer: { marginTop: 8 },
}));

import {
  MONITOR_METRICS,
  type RawMetricFormat,
  type RawMonitorConfig,
} from '../../../modules/device/src/monitor/native';
import type { SysfsSources } from '../../../modules/device/src/monitor/sysfsSources';
import type { Formatter } from '../../i18n/Formatter';
import type { Settings } from '../../store/settings';

const PERCENT_FORMAT = { unit: '%', factor: 1, offset: 0, decimalCount: 0 };

export function buildMetricFormats(format: Formatter): RawMetricFormat[] {
  const numberFormats = {
    ram: PERCENT_FORMAT,
    battery: PERCENT_FORMAT,
    cpuTemperature: { ...format.temperature, decimalCount: 1 },
    cpuFrequency: { unit: 'GHz', factor: 0.001, offset: 0, decimalCount: 2 },
  };
  return MONITOR_METRICS.map((metric) => ({
    metric,
    label: format.t(`floatingMonitor.shortLabels.${metric}`),
    ...numberFormats[metric],
  }));
}

export function buildMonitorConfig(
  settings: Settings,
  sources: SysfsSources,
  format: Formatter,
): RawMonitorConfig {
  const { t } = format;
  return {
    ...sources,
    languageTag: format.locale,
    intervalMs: settings.refreshMs,
    opacity: settings.floatingOpacity,
    overlayMetrics: settings.floatingMetrics,
    metricFormats: buildMetricFormats(format),
    unavailableText: t('unavailable'),
    notificationTitle: t('floatingMonitor.title'),
    stopLabel: t('stop'),
    refreshHint: t('widgets.refreshHint'),
  };
}

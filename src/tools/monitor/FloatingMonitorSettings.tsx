import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { MONITOR_METRICS, type MonitorMetric } from '../../../modules/device/src/monitor/native';
import { useFormat } from '../../i18n/FormatProvider';
import { useGranted } from '../../live/useAccess';
import { useRuntime } from '../../runtime';
import { useSettings } from '../../store/settings';
import { AllowAction } from '../../ui/AllowAction';
import { CheckRow } from '../../ui/CheckRow';
import { Choice } from '../../ui/Choice';
import { Controls } from '../../ui/Controls';
import { Heading } from '../../ui/Heading';
import { Note } from '../../ui/Note';
import { Notice } from '../../ui/Notice';
import { SwitchRow } from '../../ui/SwitchRow';
import { useToast } from '../../ui/ToastProvider';
import { useAttempt } from '../../ui/useAttempt';

const OPACITY_OPTIONS = [0.3, 0.5, 0.7, 0.85, 1];

export function FloatingMonitorSettings(): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { monitor } = useRuntime().device;
  const showToast = useToast();
  const runWithErrorToast = useAttempt();
  const canPostNotifications = useGranted()?.notifications;
  const [{ floatingEnabled, floatingMetrics, floatingOpacity }, updateSettings] = useSettings();

  const setServiceRunning = (shouldRun: boolean): Promise<void> =>
    runWithErrorToast(t('floatingMonitor.updateFailed'), () =>
      shouldRun ? monitor.startService() : monitor.stopService(),
    );

  const setMetricSelected = (metric: MonitorMetric, isSelected: boolean): void => {
    const metrics = isSelected
      ? [...floatingMetrics, metric]
      : floatingMetrics.filter((other) => other !== metric);
    if (metrics.length > 0) updateSettings({ floatingMetrics: metrics });
    else showToast(t('floatingMonitor.metricRequired'));
  };

  return (
    <ScrollView>
      <SwitchRow
        title={t('floatingMonitor.switchLabel')}
        detail={t(floatingEnabled ? 'floatingMonitor.running' : 'floatingMonitor.stopped')}
        isOn={floatingEnabled}
        onChange={setServiceRunning}
      />
      {canPostNotifications === false && (
        <Notice icon="bell-off-outline" text={t('floatingMonitor.notificationsDisabled')}>
          <AllowAction permission="notifications" emphasis="tonal" />
        </Notice>
      )}
      <Heading>{t('floatingMonitor.metrics')}</Heading>
      {MONITOR_METRICS.map((metric) => (
        <CheckRow
          key={metric}
          title={t(`floatingMonitor.labels.${metric}`)}
          checked={floatingMetrics.includes(metric)}
          onChange={(isSelected) => setMetricSelected(metric, isSelected)}
        />
      ))}
      <Heading>{t('floatingMonitor.opacity')}</Heading>
      <Controls>
        <Choice
          label={t('floatingMonitor.opacity')}
          options={OPACITY_OPTIONS}
          value={floatingOpacity}
          nameOf={(opacity) => format.number(100 * opacity)}
          onChange={(opacity) => updateSettings({ floatingOpacity: opacity })}
        />
      </Controls>
      <Note>{t('floatingMonitor.note')}</Note>
    </ScrollView>
  );
}

import type { InfoModule } from '../../modules/device/src/info/native';
import type {
  MonitorEvents,
  MonitorModule,
  RawMetricFormat,
  RawMonitorConfig,
} from '../../modules/device/src/monitor/native';
import type { Simulator } from '../Simulator';
import { Events } from './Events';
import { readMonitorMetrics } from './monitorMetrics';

/** What the simulated service displays: the overlay, and the notification with its Stop action. */
export interface MonitorOutput {
  config: RawMonitorConfig;
  rows: { label: string; value: string }[];
  stopService(): void;
}

function formatValue(config: RawMonitorConfig, format: RawMetricFormat, value: number): string {
  if (Number.isNaN(value)) return config.unavailableText;
  const options = { minimumFractionDigits: format.decimalCount, maximumFractionDigits: format.decimalCount };
  return `${(value * format.factor + format.offset).toLocaleString(config.languageTag, options)} ${format.unit}`;
}

/** Stand-in for MonitorService.kt. Like the service, it uses only the config that `saveConfig` receives. */
export function createSimulatedMonitor(simulator: Simulator, info: InfoModule): MonitorModule {
  const events = new Events<MonitorEvents>();
  let config: RawMonitorConfig;
  let isRunning = false;
  let timer: ReturnType<typeof setInterval> | undefined;

  async function renderOverlay(): Promise<void> {
    const values = await readMonitorMetrics(info, config);
    const rows = config.metricFormats
      .filter(({ metric }) => config.overlayMetrics.includes(metric))
      .map((format) => ({ label: format.label, value: formatValue(config, format, values[format.metric]) }));
    if (isRunning)
      simulator.outputs.setState({ monitor: { config, rows, stopService: () => setRunning(false) } });
  }

  function restartPolling(): void {
    clearInterval(timer);
    if (!isRunning) return simulator.outputs.setState({ monitor: undefined });
    timer = setInterval(renderOverlay, config.intervalMs);
    void renderOverlay();
  }

  function setRunning(shouldRun: boolean): void {
    isRunning = shouldRun;
    restartPolling();
    events.emit('onServiceStateChanged', { isRunning });
  }

  return {
    addListener: events.addListener,
    saveConfig: async (configJson) => {
      config = JSON.parse(configJson) as RawMonitorConfig;
      restartPolling();
    },
    startService: async () => {
      if (!simulator.state.overlay) throw new Error('SYSTEM_ALERT_WINDOW is not granted');
      setRunning(true);
    },
    stopService: async () => setRunning(false),
    readServiceState: async () => ({ isRunning }),
  };
}

import type { InfoModule } from '../../modules/device/src/info/native';
import { sum } from '../../modules/device/src/lists';
import type {
  MonitorMetric,
  RawMonitorConfig,
  RawSysfsSource,
} from '../../modules/device/src/monitor/native';
import { isKnown } from '../../modules/device/src/reading';

async function readValidValues(info: InfoModule, sources: RawSysfsSource[]): Promise<number[]> {
  const fileTexts = await info.readFiles(sources.map(({ path }) => path));
  return sources.flatMap(({ divisor, min, max }, index) => {
    const value = Number(fileTexts[index]) / divisor;
    return value !== 0 && value > min && value < max ? value : [];
  });
}

/** Stand-in for MetricReader.kt. An unreadable metric is NaN. */
export async function readMonitorMetrics(
  info: InfoModule,
  config: RawMonitorConfig,
): Promise<Record<MonitorMetric, number>> {
  const tick = await info.readTick(['ram', 'battery'], []).catch(() => undefined);
  const temperatures = await readValidValues(info, config.temperatureSources);
  const frequencies = await readValidValues(info, config.frequencySources);
  return {
    ram: tick && isKnown(tick.ram) ? 100 * (1 - tick.ram.free / tick.ram.total) : NaN,
    battery:
      tick && isKnown(tick.battery) ? (100 * Number(tick.battery.level)) / Number(tick.battery.scale) : NaN,
    cpuTemperature: temperatures.length > 0 ? Math.max(...temperatures) : NaN,
    cpuFrequency: sum(frequencies) / frequencies.length,
  };
}

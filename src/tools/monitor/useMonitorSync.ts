import { useEffect } from 'react';
import type { RawServiceState } from '../../../modules/device/src/monitor/native';
import { readSysfsSources } from '../../../modules/device/src/monitor/sysfsSources';
import { useFormat } from '../../i18n/FormatProvider';
import { useRuntime } from '../../runtime';
import { SETTINGS, updateSettings } from '../../store/settings';
import { useStored } from '../../store/useStored';
import { useAttempt } from '../../ui/useAttempt';
import { buildMonitorConfig } from './monitorConfig';

/** Sends the monitor config to the native module after the settings load and whenever they change. */
export function useMonitorConfigSync(): void {
  const { device } = useRuntime();
  const format = useFormat();
  const runWithErrorToast = useAttempt();
  const [settings, , isLoaded] = useStored(SETTINGS);

  useEffect(() => {
    if (!isLoaded) return;
    let isStale = false;
    void runWithErrorToast(format.t('floatingMonitor.updateFailed'), async () => {
      const config = buildMonitorConfig(settings, await readSysfsSources(device.info), format);
      if (!isStale) await device.monitor.saveConfig(JSON.stringify(config));
    });
    return () => {
      isStale = true;
    };
  }, [device, format, isLoaded, runWithErrorToast, settings]);
}

/** Keeps `settings.floatingEnabled` equal to the service state, which the notification or Android can also change. */
export function useMonitorStateSync(): void {
  const { device, vault } = useRuntime();

  useEffect(() => {
    const settingsRecord = vault.open(SETTINGS);
    const storeServiceState = async ({ isRunning }: RawServiceState): Promise<void> => {
      await settingsRecord.loaded;
      if (settingsRecord.value.floatingEnabled === isRunning) return;
      await updateSettings(vault, { floatingEnabled: isRunning });
    };
    const subscription = device.monitor.addListener('onServiceStateChanged', storeServiceState);
    void device.monitor.readServiceState().then(storeServiceState);
    return () => subscription.remove();
  }, [device, vault]);
}

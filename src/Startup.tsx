import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useForeground } from './live/useActive';
import { useClock } from './live/useClock';
import { useRuntime } from './runtime';
import { restorePro } from './settings/proUnlock';
import { SETTINGS } from './store/settings';
import { useStored } from './store/useStored';
import { useMonitorConfigSync, useMonitorStateSync } from './tools/monitor/useMonitorSync';
import { useAppFonts } from './ui/useAppFonts';

void preventAutoHideAsync();

/** Starts the app-wide effects, and keeps the splash screen visible until fonts and settings have loaded. */
export function Startup({ children }: PropsWithChildren): ReactNode {
  const runtime = useRuntime();
  const isForeground = useForeground();
  const [, , settingsLoaded] = useStored(SETTINGS);
  const isReady = useAppFonts() && settingsLoaded;
  useClock();
  useMonitorConfigSync();
  useMonitorStateSync();

  useEffect(() => {
    // Runs on every return to the foreground, so a pending purchase that has completed is acknowledged in time.
    // A rejection is ignored: the stored `proUnlocked` value stays in effect.
    if (isForeground) restorePro(runtime).catch(() => {});
  }, [isForeground, runtime]);

  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  return isReady ? children : null;
}

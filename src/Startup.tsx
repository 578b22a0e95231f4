import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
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
  const [, , settingsLoaded] = useStored(SETTINGS);
  const isReady = useAppFonts() && settingsLoaded;
  useClock();
  useMonitorConfigSync();
  useMonitorStateSync();

  useEffect(() => {
    // A rejection at startup is ignored: the stored `proUnlocked` value stays in effect.
    restorePro(runtime).catch(() => {});
  }, [runtime]);

  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  return isReady ? children : null;
}

import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useClock } from './live/useClock';
import { SETTINGS } from './store/settings';
import { useStored } from './store/useStored';
import { useAppFonts } from './ui/useAppFonts';

void preventAutoHideAsync();

/** Starts what runs for the app's whole life, and keeps the splash up until fonts and settings are in. */
export function Startup({ children }: PropsWithChildren): ReactNode {
  const [, , settingsLoaded] = useStored(SETTINGS);
  const ready = useAppFonts() && settingsLoaded;
  useClock();
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  return ready ? children : null;
}

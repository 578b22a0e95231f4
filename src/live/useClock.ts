import { useEffect } from 'react';
import { useRuntime } from '../runtime';
import { useSettings } from '../store/settings';
import { BATTERY } from './battery';
import { useForeground } from './useActive';

/** Runs the clock while the app is in front. The battery is read on every tick, so that its chart has a past. */
export function useClock(): void {
  const { clock } = useRuntime();
  const [{ refreshMs }] = useSettings();
  const foreground = useForeground();

  useEffect(() => clock.watch(BATTERY, () => {}), [clock]);
  useEffect(() => {
    if (foreground) clock.start(refreshMs);
    return () => clock.stop();
  }, [clock, foreground, refreshMs]);
}

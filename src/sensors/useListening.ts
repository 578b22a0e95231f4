import { useEffect } from 'react';
import type { Permission } from '../../modules/device/src/access/permissions';
import { useGranted } from '../live/useAccess';
import { useActive } from '../live/useActive';
import { useRuntime } from '../runtime';
import type { SensorWatch } from './SensorWatch';

/** Feeds a watch while it is wanted and the user can see it. Returns the permission that stands in the way, if any. */
export function useListening(watch: SensorWatch, rateHz: number, wanted: boolean): Permission | undefined {
  const { sensorHub } = useRuntime();
  const granted = useGranted();
  const { permission } = watch.sensor;
  const allowed = !permission || granted?.[permission];
  const listening = useActive() && wanted && allowed;

  useEffect(() => {
    if (!listening) return;
    watch.restart();
    const unsubscribe = sensorHub.subscribe(watch.sensor, rateHz, watch);
    return () => {
      unsubscribe();
      watch.interrupt(sensorHub.nowMs());
    };
  }, [listening, rateHz, sensorHub, watch]);

  return allowed === false ? permission : undefined;
}

import { useEffect } from 'react';
import { readSensors, type SensorInfo } from '../../modules/device/src/sensors/sensorList';
import { useFacts, type Facts } from '../live/useFacts';
import type { Answer } from '../live/useLive';
import { useRuntime } from '../runtime';

export const SENSORS_LOOK = { icon: 'axis-arrow', accent: 'teal' } as const;

/** Read again on return, because some sensors are listed only once their permission is granted. */
const SENSORS: Facts<SensorInfo[]> = {
  key: ['sensors'],
  refresh: 'onReturn',
  read: ({ sensors }) => readSensors(sensors),
};

/** Every sensor, kept up to date as dynamic ones come and go. */
export function useSensors(): Answer<SensorInfo[]> {
  const { device, queries } = useRuntime();
  useEffect(() => {
    const subscription = device.sensors.addListener('onSensorsChanged', () => {
      void queries.invalidateQueries({ queryKey: SENSORS.key });
    });
    return () => subscription.remove();
  }, [device, queries]);
  return useFacts(SENSORS);
}

import type { ReactNode } from 'react';
import { valueOr } from '../../../modules/device/src/reading';
import { useFormat } from '../../i18n/FormatProvider';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { SENSORS_LOOK, useSensors } from '../sensorFacts';
import { SensorDetail } from './SensorDetail';

export function SensorScreen({ route }: ScreenProps<'Sensor'>): ReactNode {
  const { t } = useFormat();
  const answer = useSensors();
  const sensor = valueOr(answer.value, undefined)?.find(({ key }) => key === route.params.sensorKey);
  // A dynamic sensor that comes back has a new handle.
  if (sensor) return <SensorDetail key={sensor.handle} sensor={sensor} />;
  return (
    <Screen title={t('sensors.title')} accent={SENSORS_LOOK.accent}>
      <Loaded answer={answer}>
        {() => (
          <EmptyState
            icon="power-plug-off-outline"
            title={t('sensors.gone')}
            detail={t('sensors.goneHelp')}
          />
        )}
      </Loaded>
    </Screen>
  );
}

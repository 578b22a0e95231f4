import type { ReactNode } from 'react';
import { useFormat } from '../i18n/FormatProvider';
import { useStack } from '../navigation/routes';
import { SENSORS_LOOK, useSensors } from '../sensors/sensorFacts';
import { Headline } from './Headline';
import { ValueCard } from './ValueCard';

export function SensorsCard(): ReactNode {
  const format = useFormat();
  const stack = useStack();
  return (
    <ValueCard
      {...SENSORS_LOOK}
      title={format.t('sensors.title')}
      answer={useSensors()}
      onPress={() => stack.navigate('Sensors')}
    >
      {(sensors) => (
        <Headline
          figure={format.number(sensors.length)}
          detail={format.t('dashboard.fromMaker', {
            count: sensors.filter(({ group }) => group === 'maker').length,
          })}
        />
      )}
    </ValueCard>
  );
}

import type { ReactNode } from 'react';
import type { SensorKind } from '../../../modules/device/src/sensors/catalog';
import { isTrigger } from '../../../modules/device/src/sensors/sensorList';
import { useFormat } from '../../i18n/FormatProvider';
import { Choice } from '../../ui/Choice';
import { BubbleLevel } from './BubbleLevel';
import { ChartPanel } from './ChartPanel';
import { Compass } from './Compass';
import { Delivery } from './Delivery';
import { Part } from './Part';
import { ratesOf } from './rates';
import type { SensorTrace } from './SensorTrace';
import { StatisticsTable } from './StatisticsTable';
import { TriggerLog } from './TriggerLog';

const LEVEL = { title: 'sensors.level', View: BubbleLevel } as const;
const COMPASS = { title: 'sensors.compass', View: Compass } as const;

const INSTRUMENTS: Partial<Record<SensorKind, typeof LEVEL | typeof COMPASS>> = {
  accelerometer: LEVEL,
  gravity: LEVEL,
  rotationVector: COMPASS,
  geomagneticRotationVector: COMPASS,
};

interface Props {
  trace: SensorTrace;
  pausedAt: number | undefined;
  rateHz: number;
  onRate(rateHz: number): void;
}

/** The live parts of the detail screen. Each looks at the trace by itself, so this renders only when a control moves. */
export function SensorReadings({ trace, pausedAt, rateHz, onRate }: Props): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { sensor } = trace;
  const reset = { label: t('sensors.reset'), onPress: () => trace.reset() };
  const instrument = sensor.kind && INSTRUMENTS[sensor.kind];

  if (isTrigger(sensor)) {
    return (
      <Part title={t('sensors.recentEvents')} action={reset}>
        <TriggerLog trace={trace} />
      </Part>
    );
  }
  return (
    <>
      <ChartPanel trace={trace} pausedAt={pausedAt}>
        {sensor.mode === 'continuous' && (
          <Choice
            label={t('sensors.rate')}
            options={ratesOf(sensor).offered}
            value={rateHz}
            nameOf={(hz) => format.amount(hz, 'Hz')}
            onChange={onRate}
          />
        )}
      </ChartPanel>
      <Part title={t('sensors.statistics')} action={reset}>
        <StatisticsTable trace={trace} />
      </Part>
      <Part title={t('sensors.delivery')}>
        <Delivery trace={trace} askedHz={rateHz} />
      </Part>
      {instrument && (
        <Part title={t(instrument.title)}>
          <instrument.View trace={trace} />
        </Part>
      )}
    </>
  );
}

import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/FormatProvider';
import { useBeat } from '../../live/useBeat';
import { FactRow } from '../../ui/FactRow';
import { Figures } from '../../ui/Figures';
import type { SensorTrace } from './SensorTrace';
import { BEAT_MS } from './series';

export function TriggerLog({ trace }: { trace: SensorTrace }): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { count, events } = useBeat(BEAT_MS.figures, () => ({ count: trace.count, events: trace.events }));
  return (
    <>
      <Figures figures={[{ value: format.number(count), label: t('sensors.events', { count }) }]} />
      {events.map((time, index) => (
        <FactRow
          key={count - index}
          label={t('sensors.event', { number: count - index })}
          value={format.date(time, 'time')}
        />
      ))}
    </>
  );
}

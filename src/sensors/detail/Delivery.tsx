import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/FormatProvider';
import { useBeat } from '../../live/useBeat';
import { Figures, type Figure } from '../../ui/Figures';
import { Note } from '../../ui/Note';
import { accuracyName, remedyFor } from '../accuracy';
import type { SensorTrace } from './SensorTrace';
import { BEAT_MS } from './series';

/** How the samples arrive, beside what was asked for. */
export function Delivery({ trace, askedHz }: { trace: SensorTrace; askedHz: number }): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { sensor } = trace;
  const measured = (value: number, unit: string, decimals: number): Omit<Figure, 'label'> =>
    Number.isFinite(value)
      ? { value: format.amount(value, unit, decimals) }
      : { value: t('sensors.noValue'), tone: 'muted' };

  const { rate, jitter, gap, accuracy } = useBeat(BEAT_MS.statistics, () => ({
    rate: measured(trace.rateHz, 'Hz', 1),
    jitter: measured((100 * trace.intervals.sd) / trace.intervals.mean, '%', 1),
    gap: measured(trace.intervals.max, 'ms', 0),
    accuracy: accuracyName(trace.accuracy),
  }));
  const remedy = remedyFor(sensor, accuracy);
  const continuous = sensor.mode === 'continuous';

  return (
    <>
      <Figures
        small
        digits={8}
        figures={[
          {
            ...rate,
            label: continuous ? t('sensors.askedFor', { rate: askedHz }) : t('sensors.modes.onChange'),
          },
          ...(continuous ? [{ ...jitter, label: t('sensors.jitter') }] : []),
          { ...gap, label: t('sensors.longestGap') },
          accuracy
            ? { label: t('sensors.accuracy'), value: t(`sensors.accuracies.${accuracy}`) }
            : { label: t('sensors.accuracy'), value: t('sensors.noValue'), tone: 'muted' },
        ]}
      />
      {remedy && <Note>{t(`sensors.remedies.${remedy}`)}</Note>}
    </>
  );
}

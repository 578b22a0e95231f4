import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { decimalsOf } from '../../../modules/device/src/sensors/channels';
import { useFormat } from '../../i18n/FormatProvider';
import { useBeat } from '../../live/useBeat';
import { Figures, type Figure } from '../../ui/Figures';
import { NARROW_WINDOW_WIDTH } from '../../ui/theme';
import { proximityText, shownValue } from '../sensorText';
import type { SensorTrace } from './SensorTrace';
import { BEAT_MS, type Series } from './series';

interface Props {
  trace: SensorTrace;
  series: Series[];
  paused: boolean;
  /** A sample picked on the paused chart, shown in place of the latest. */
  picked: number[] | undefined;
}

export function LiveFigures({ trace, series, paused, picked }: Props): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { latest, proximity } = useBeat(
    BEAT_MS.figures,
    () => ({ latest: trace.state === 'noData' ? [] : trace.latest, proximity: proximityText(trace, t) }),
    !paused,
  );
  const maxLargeFigureCount = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 3 : 4;
  const values = picked ?? latest;
  const decimals = decimalsOf(trace.sensor);

  const figures = series.map(({ label, unit, tone }, index): Figure =>
    Number.isFinite(values[index])
      ? { label, tone, value: format.number(shownValue(values[index], unit, format), decimals) }
      : { label, tone: 'muted', value: t('sensors.noValue') },
  );
  if (proximity && !picked) figures.unshift({ label: t('sensors.object'), value: proximity });
  return <Figures figures={figures} small={figures.length > maxLargeFigureCount} digits={decimals + 3} />;
}

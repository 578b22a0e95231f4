import type { ReactNode } from 'react';
import { decimalsOf } from '../../../modules/device/src/sensors/channels';
import { useFormat } from '../../i18n/FormatProvider';
import { useBeat } from '../../live/useBeat';
import { useRuntime } from '../../runtime';
import { LineChart } from '../../ui/chart/LineChart';
import { shownValue } from '../sensorText';
import { PointPicker } from './PointPicker';
import type { SensorTrace } from './SensorTrace';
import { BEAT_MS, type Series } from './series';
import type { Mark, Thinner } from './Thinner';

interface Props {
  trace: SensorTrace;
  thinner: Thinner;
  series: Series[];
  /** Indexes into `series`. */
  shown: number[];
  pausedAt: number | undefined;
  picked: Mark | undefined;
  onPick(mark: Mark): void;
}

/** The only part of the screen that is drawn on every beat. */
export function LiveChart({ trace, thinner, series, shown, pausedAt, picked, onPick }: Props): ReactNode {
  const format = useFormat();
  const { sensorHub } = useRuntime();
  const paused = pausedAt !== undefined;
  const steps = trace.sensor.mode === 'onChange';
  const now = useBeat(steps ? BEAT_MS.figures : BEAT_MS.chart, () => sensorHub.nowMs(), !paused);
  const endMs = pausedAt ?? now;

  const lines = shown.map((index) => {
    const { tone, unit } = series[index];
    const marks = thinner.marks(index, endMs);
    const convert = ([time, value, sample]: Mark): Mark => [time, shownValue(value, unit, format), sample];
    return { tone, points: unit === '°C' ? marks.map(convert) : marks };
  });

  return (
    <LineChart
      label={format.t('sensors.chart')}
      lines={lines}
      endMs={endMs}
      spanMs={thinner.spanMs}
      minValueSpan={4 / 10 ** decimalsOf(trace.sensor)}
      steps={steps}
      emptyText={format.t('sensors.nothingToDraw')}
      endLabel={paused ? format.t('sensors.paused') : undefined}
      overlay={(width) =>
        paused && (
          <PointPicker
            marks={lines.flatMap((line) => line.points)}
            span={[endMs - thinner.spanMs, endMs]}
            width={width}
            picked={picked}
            onPick={onPick}
          />
        )
      }
    />
  );
}

import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { range } from '../../../modules/device/src/lists';
import { useFormat } from '../../i18n/FormatProvider';
import { InView } from '../../live/InView';
import { useBeat } from '../../live/useBeat';
import { Choice } from '../../ui/Choice';
import { Controls } from '../../ui/Controls';
import { Words } from '../../ui/Words';
import { LiveChart } from './LiveChart';
import { LiveFigures } from './LiveFigures';
import { SPANS_MS, type SensorTrace } from './SensorTrace';
import { BEAT_MS, seriesOf } from './series';
import { SeriesToggles } from './SeriesToggles';
import type { Mark } from './Thinner';

const SHOWN_AT_FIRST = 3;

/** The figures and the chart, with its controls. A child goes beside the choice of span. */
export function ChartPanel({
  trace,
  pausedAt,
  children,
}: PropsWithChildren<{ trace: SensorTrace; pausedAt: number | undefined }>): ReactNode {
  const format = useFormat();
  const { t } = format;
  const [spanMs, setSpanMs] = useState(SPANS_MS[0]);
  const [toggled, setToggled] = useState<Record<number, boolean>>({});
  const [pick, setPick] = useState<{ mark: Mark; pausedAt: number | undefined }>();
  // A maker's own sensor has no channels until its first sample.
  useBeat(BEAT_MS.figures, () => trace.channels.length, !trace.sensor.kind);

  const series = seriesOf(trace, format);
  const shown = range(series.length).filter((index) => toggled[index] ?? index < SHOWN_AT_FIRST);
  const picked = pick?.pausedAt === pausedAt ? pick?.mark : undefined;

  return (
    <InView>
      <LiveFigures trace={trace} series={series} paused={pausedAt !== undefined} picked={picked?.[2]} />
      <LiveChart
        trace={trace}
        thinner={trace.thinners[SPANS_MS.indexOf(spanMs)]}
        series={series}
        shown={shown}
        pausedAt={pausedAt}
        picked={picked}
        onPick={(mark) => setPick({ mark, pausedAt })}
      />
      {pausedAt !== undefined && (
        <Words look="caption" align="center">
          {picked
            ? t('sensors.pickedAt', { time: format.amount((picked[0] - pausedAt) / 1000, 's', 2) })
            : t('sensors.touchToRead')}
        </Words>
      )}
      {series.length > 1 && (
        <SeriesToggles
          series={series}
          shown={shown}
          onToggle={(index) => setToggled({ ...toggled, [index]: !shown.includes(index) })}
        />
      )}
      <Controls>
        <Choice
          label={t('sensors.span')}
          options={SPANS_MS}
          value={spanMs}
          nameOf={(ms) => format.amount(ms / 1000, 's')}
          onChange={setSpanMs}
        />
        {children}
      </Controls>
    </InView>
  );
}

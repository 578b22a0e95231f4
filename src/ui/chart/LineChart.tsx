import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAppTheme, type Tone } from '../theme';
import { ChartFrame, PLOT_HEIGHT } from './ChartFrame';
import { linePath, valueBounds, type Point } from './geometry';
import { TimeAxis } from './TimeAxis';

/** Room for the stroke of a line that runs along the top or the bottom. */
const BLEED = 2;
/** Path units per dp. Whole numbers are much cheaper to write and to parse than decimals. */
const FINE = 4;

export interface Line {
  tone: Tone;
  points: Point[];
}

interface Props {
  label: string;
  lines: Line[];
  endMs: number;
  spanMs: number;
  minValueSpan: number;
  emptyText: string;
  steps?: boolean;
  endLabel?: string;
  /** Drawn over the plot, at its size. */
  overlay?(width: number): ReactNode;
}

export function LineChart({
  label,
  lines,
  endMs,
  spanMs,
  minValueSpan,
  emptyText,
  steps,
  endLabel,
  overlay,
}: Props): ReactNode {
  const { tones } = useAppTheme();
  const bounds = valueBounds(
    lines.map((line) => line.points),
    minValueSpan,
  );
  const fullHeight = PLOT_HEIGHT + 2 * BLEED;
  return (
    <ChartFrame
      label={label}
      bounds={bounds}
      emptyText={emptyText}
      footer={<TimeAxis spanMs={spanMs} end={endLabel} />}
    >
      {(width, y) => (
        <>
          <Svg
            width={width}
            height={fullHeight}
            viewBox={`0 ${-BLEED * FINE} ${width * FINE} ${fullHeight * FINE}`}
            style={styles.svg}
          >
            {lines.map(({ tone, points }, index) => (
              <Path
                key={index}
                d={linePath(points, {
                  x: [endMs - spanMs, endMs],
                  y,
                  width: width * FINE,
                  height: PLOT_HEIGHT * FINE,
                  steps,
                })}
                stroke={tones[tone]}
                strokeWidth={1.5 * FINE}
                strokeLinecap="round"
                strokeLinejoin="bevel"
                fill="none"
              />
            ))}
          </Svg>
          {overlay?.(width)}
        </>
      )}
    </ChartFrame>
  );
}

const styles = StyleSheet.create({ svg: { position: 'absolute', top: -BLEED } });

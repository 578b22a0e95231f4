import { scaleLinear } from 'd3-scale';
import { curveLinear, curveStepAfter, line } from 'd3-shape';

export type Interval = [from: number, to: number];

/** A time and a value. A value that is NaN leaves a gap in the line. */
export type Point = [x: number, y: number, ...more: unknown[]];

export const TICK_COUNT = 4;

/** Round bounds that hold every point, at least `minSpan` apart so that a flat line is not magnified into noise. */
export function valueBounds(lines: Point[][], minSpan: number): Interval | undefined {
  let low = Infinity;
  let high = -Infinity;
  for (const points of lines) {
    for (const point of points) {
      if (point[1] < low) low = point[1];
      if (point[1] > high) high = point[1];
    }
  }
  if (low > high) return undefined;
  const padding = Math.max(0, Math.max(minSpan, Math.abs(high) * 1e-6) - (high - low)) / 2;
  const from = low >= 0 ? Math.max(0, low - padding) : low - padding;
  return scaleLinear([from, high + padding], [0, 1])
    .nice(TICK_COUNT)
    .domain() as Interval;
}

export interface Plot {
  x: Interval;
  y: Interval;
  width: number;
  height: number;
  steps?: boolean;
}

/** A path in whole units. react-native-svg throws on NaN or Infinity, so such points are left out. */
export function linePath(points: Point[], { x, y, width, height, steps }: Plot): string {
  const xFactor = width / (x[1] - x[0]);
  const yFactor = height / (y[1] - y[0]);
  if (!Number.isFinite(xFactor * yFactor)) return '';
  const draw = line<Point>()
    .defined((point) => Number.isFinite(point[0] + point[1]))
    .x((point) => Math.round((point[0] - x[0]) * xFactor))
    .y((point) => Math.round((y[1] - point[1]) * yFactor))
    .curve(steps ? curveStepAfter : curveLinear)
    .digits(null);
  return draw(points) ?? '';
}

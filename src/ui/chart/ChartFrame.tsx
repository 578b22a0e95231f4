import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../theme';
import { Words } from '../Words';
import type { Interval } from './geometry';
import { AXIS_WIDTH, Grid } from './Grid';

export const PLOT_HEIGHT = 170;

interface Props {
  label: string;
  /** Undefined when there is nothing to draw. */
  bounds: Interval | undefined;
  emptyText: string;
  footer: ReactNode;
  children(width: number, bounds: Interval): ReactNode;
}

/** Measures a chart's plot, and draws the value axis behind it. */
export function ChartFrame({ label, bounds, emptyText, footer, children }: Props): ReactNode {
  const [width, setWidth] = useState(240);
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {bounds && <Grid low={bounds[0]} high={bounds[1]} height={PLOT_HEIGHT} />}
        {bounds ? (
          children(width, bounds)
        ) : (
          <Words tone="muted" align="center" style={styles.empty}>
            {emptyText}
          </Words>
        )}
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingLeft: AXIS_WIDTH, paddingRight: GUTTER, paddingTop: 14, paddingBottom: 4, gap: 8 },
  plot: { height: PLOT_HEIGHT, justifyContent: 'center' },
  empty: { marginLeft: GUTTER - AXIS_WIDTH },
});

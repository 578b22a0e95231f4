import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';
import { percent } from './Meter';
import { useAppTheme } from './theme';
import { Words } from './Words';

/** The fraction of each column's width that is empty on either side of its bar. */
const BAR_MARGIN_RATIO = 0.05;

interface Column {
  /** From 0 to 1. NaN draws an empty bar. */
  share: number;
  captions: string[];
}

interface Props {
  columns: Column[];
  height: number;
  /** The accessibility label of the chart. */
  label: string;
}

/** A vertical bar chart with captions under each bar. */
export function Columns({ columns, height, label }: Props): ReactNode {
  const { colors } = useAppTheme();
  const barWidth = percent((1 - 2 * BAR_MARGIN_RATIO) / columns.length);

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <Svg width="100%" height={height} pointerEvents="none">
        {columns.map(({ share }, index) => {
          const x = percent((index + BAR_MARGIN_RATIO) / columns.length);
          const barHeight = share > 0 ? share * height : 0;
          return (
            <G key={index}>
              <Rect x={x} width={barWidth} height={height} rx={3} fill={colors.surfaceVariant} />
              <Rect
                x={x}
                y={height - barHeight}
                width={barWidth}
                height={barHeight}
                rx={3}
                fill={colors.primary}
              />
            </G>
          );
        })}
      </Svg>
      <View style={styles.captionRow}>
        {columns.map(({ captions }, index) => (
          <View key={index} style={styles.captionCell}>
            <Words look="tiny" align="center" maxFontSizeMultiplier={1.1} style={styles.caption}>
              {captions.join('\n')}
            </Words>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: 6, marginHorizontal: -2 },
  captionRow: { flexDirection: 'row', marginTop: 2 },
  captionCell: { flex: 1 },
  caption: { marginHorizontal: -2 },
});

import { scaleLinear } from 'd3-scale';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/FormatProvider';
import { themedStyles } from '../theme';
import { Words } from '../Words';
import { TICK_COUNT } from './geometry';

export const AXIS_WIDTH = 52;

/** A chart's level lines and their labels. They stay out of the Svg, which repaints whole on any change. */
export const Grid = memo(function Grid({
  low,
  high,
  height,
}: {
  low: number;
  high: number;
  height: number;
}): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const scale = scaleLinear([low, high], [height, 0]);
  const ticks = scale.ticks(TICK_COUNT);
  const step = ticks.length > 1 ? ticks[1] - ticks[0] : 1;
  const decimals = Math.min(6, Math.max(0, Math.ceil(-Math.log10(step) - 1e-6)));
  return ticks.map((tick, index) => (
    <View key={index} style={[styles.level, { top: scale(tick) - 8 }]}>
      <Words look="tiny" align="right" numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.label}>
        {format.number(tick, decimals)}
      </Words>
      <View style={styles.line} />
    </View>
  ));
});

const useStyles = themedStyles(({ colors }) => ({
  level: {
    position: 'absolute',
    left: -AXIS_WIDTH,
    right: 0,
    height: 16,
    flexDirection: 'row',
    alignItems: 'center',
  },
  label: { width: AXIS_WIDTH, paddingRight: 5 },
  line: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: colors.outlineVariant },
}));

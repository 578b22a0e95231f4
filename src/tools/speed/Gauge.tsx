import { scaleLinear } from 'd3-scale';
import { arc } from 'd3-shape';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { useFormat } from '../../i18n/FormatProvider';
import { FONT, useAppTheme } from '../../ui/theme';
import { Words } from '../../ui/Words';

const RADIUS = 120;
const HEIGHT = 184;
const SWEEP = (2 * Math.PI) / 3;
/** Evenly spaced, so that slow and fast links both move the gauge. */
const MARKS_MBPS = [0, 5, 10, 25, 50, 100, 250, 500, 1000];

const angleOf = scaleLinear(
  MARKS_MBPS,
  MARKS_MBPS.map((_, index) => SWEEP * ((2 * index) / (MARKS_MBPS.length - 1) - 1)),
).clamp(true);
const band = (endAngle: number): string =>
  arc().cornerRadius(7)({ startAngle: -SWEEP, endAngle, innerRadius: RADIUS - 14, outerRadius: RADIUS }) ??
  '';

export function Gauge({ mbps, caption }: { mbps: number | undefined; caption: string }): ReactNode {
  const format = useFormat();
  const { colors } = useAppTheme();
  return (
    <View style={styles.gauge}>
      <Svg
        aria-hidden
        width={2 * RADIUS}
        height={HEIGHT}
        viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${HEIGHT}`}
      >
        <Path d={band(SWEEP)} fill={colors.surfaceVariant} />
        {mbps !== undefined && <Path d={band(angleOf(mbps))} fill={colors.primary} />}
        {MARKS_MBPS.map((mark) => (
          <Text
            key={mark}
            x={(RADIUS - 31) * Math.sin(angleOf(mark))}
            y={4 - (RADIUS - 28) * Math.cos(angleOf(mark))}
            textAnchor="middle"
            fontFamily={FONT.regular}
            fontSize={11}
            fill={colors.onSurfaceVariant}
          >
            {mark}
          </Text>
        ))}
      </Svg>
      <View style={styles.reading}>
        {mbps !== undefined && (
          <Words look="figure" tone="accent" maxFontSizeMultiplier={1.3}>
            {format.number(mbps, 1)}
          </Words>
        )}
        <Words look="caption" align="center" maxFontSizeMultiplier={1.3}>
          {caption}
        </Words>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center', marginTop: 20 },
  reading: {
    position: 'absolute',
    top: RADIUS - 40,
    width: 130,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

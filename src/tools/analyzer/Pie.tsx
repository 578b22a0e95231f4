import { arc, pie } from 'd3-shape';
import { useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';
import { useFormat } from '../../i18n/FormatProvider';
import { Glyph } from '../../ui/Glyph';
import { GUTTER, seriesTone, TOUCH_SIZE, useAppTheme } from '../../ui/theme';
import { Words } from '../../ui/Words';
import type { AppGroup } from './groups';

const RADIUS = 96;
const HOLE = 44;
const TURN = 2 * Math.PI;

/** Slices run clockwise from the top, in the legend's order. */
export function Pie({ slices, onOpen }: { slices: AppGroup[]; onOpen(group: AppGroup): void }): ReactNode {
  const format = useFormat();
  const { tones, colors } = useAppTheme();
  const touched = useRef<AppGroup>(undefined);
  const arcs = pie<AppGroup>()
    .sort(null)
    .value((group) => group.packageNames.length)(slices);

  const aim = ({ nativeEvent }: GestureResponderEvent): void => {
    const [x, y] = [nativeEvent.locationX - RADIUS, nativeEvent.locationY - RADIUS];
    const angle = (Math.atan2(x, -y) + TURN) % TURN;
    const onRing = Math.hypot(x, y) >= HOLE && Math.hypot(x, y) <= RADIUS;
    touched.current = onRing ? arcs.find(({ endAngle }) => angle < endAngle)?.data : undefined;
  };

  return (
    <View style={styles.chart}>
      <Pressable
        role="img"
        aria-label={format.t('appAnalyzer.pie')}
        onPressIn={aim}
        onPress={() => touched.current && onOpen(touched.current)}
      >
        <Svg
          width={2 * RADIUS}
          height={2 * RADIUS}
          viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}
          pointerEvents="none"
        >
          {arcs.map((slice, index) => (
            <Path
              key={index}
              d={arc()({ ...slice, innerRadius: HOLE, outerRadius: RADIUS }) ?? ''}
              fill={tones[seriesTone(index)]}
              stroke={colors.background}
              strokeWidth={2}
            />
          ))}
        </Svg>
      </Pressable>
      <View style={styles.legend}>
        {arcs.map(({ data, startAngle, endAngle }, index) => (
          <TouchableRipple
            key={index}
            role="button"
            testID={`legend:${data.title}`}
            onPress={() => onOpen(data)}
            style={styles.entry}
          >
            <>
              <Glyph name="square-rounded" size={16} tone={seriesTone(index)} />
              <View style={styles.legendText}>
                <Words look="caption" tone="plain" numberOfLines={2}>
                  {data.title}
                </Words>
                <Words look="caption">{format.amount((100 * (endAngle - startAngle)) / TURN, '%', 1)}</Words>
              </View>
            </>
          </TouchableRipple>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'center', gap: 4, paddingTop: GUTTER },
  legend: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap' },
  entry: {
    width: '50%',
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: GUTTER,
  },
  legendText: { flex: 1 },
});

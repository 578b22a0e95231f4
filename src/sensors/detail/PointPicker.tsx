import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { Interval } from '../../ui/chart/geometry';
import { themedStyles } from '../../ui/theme';
import type { Mark } from './Thinner';

interface Props {
  marks: Mark[];
  span: Interval;
  width: number;
  picked: Mark | undefined;
  onPick(mark: Mark): void;
}

/** Lies over a paused chart, and picks the drawn sample nearest to the finger. */
export function PointPicker({ marks, span, width, picked, onPick }: Props): ReactNode {
  const styles = useStyles();
  const scale = scaleLinear(span, [0, width]);

  const pick = ({ nativeEvent }: GestureResponderEvent): void => {
    const time = scale.invert(nativeEvent.locationX);
    const drawn = marks.filter((mark) => !Number.isNaN(mark[1]));
    if (drawn.length > 0)
      onPick(drawn.reduce((a, b) => (Math.abs(b[0] - time) < Math.abs(a[0] - time) ? b : a)));
  };

  return (
    <View
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderGrant={pick}
      onResponderMove={pick}
    >
      {picked && picked[0] >= span[0] && <View style={[styles.cursor, { left: scale(picked[0]) }]} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    pointerEvents: 'none',
    backgroundColor: colors.onSurface,
  },
}));

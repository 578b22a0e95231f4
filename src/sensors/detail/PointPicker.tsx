import { scaleLinear } from 'd3-scale';
import { useRef, type ReactNode } from 'react';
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

/** A touch overlay for a paused chart. Calls `onPick` with the drawn sample that is nearest to the touch. */
export function PointPicker({ marks, span, width, picked, onPick }: Props): ReactNode {
  const styles = useStyles();
  const scale = scaleLinear(span, [0, width]);
  // During a move, Android reports locationX relative to whichever view is under the touch, so pageX is used.
  const plotPageX = useRef(0);

  const pickNearestMark = ({ nativeEvent }: GestureResponderEvent): void => {
    const time = scale.invert(nativeEvent.pageX - plotPageX.current);
    const drawnMarks = marks.filter((mark) => !Number.isNaN(mark[1]));
    if (drawnMarks.length > 0)
      onPick(drawnMarks.reduce((a, b) => (Math.abs(b[0] - time) < Math.abs(a[0] - time) ? b : a)));
  };

  /** Returns true, which prevents the native ScrollView from taking over the gesture. */
  const startGesture = (event: GestureResponderEvent): boolean => {
    plotPageX.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    pickNearestMark(event);
    return true;
  };

  return (
    <View
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startGesture}
      onResponderMove={pickNearestMark}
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

import { useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { SystemBars } from 'react-native-edge-to-edge';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormat } from '../i18n/FormatProvider';
import { Action } from '../ui/Action';
import { ActionBar } from '../ui/ActionBar';
import { Figures } from '../ui/Figures';
import { themedStyles } from '../ui/theme';
import { Words } from '../ui/Words';
import type { TestSession } from './TestSession';

const REQUIRED_TOUCH_COUNT = 2;
const MARKER_RADIUS = 48;

/** Passes when all touches end, if at least `REQUIRED_TOUCH_COUNT` of them were active at the same time. */
export function MultiTouchTestView({ session }: { session: TestSession }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const { t } = format;
  const { bottom } = useSafeAreaInsets();
  const [markerPositions, setMarkerPositions] = useState<{ left: number; top: number }[]>([]);
  const [maxTouchCount, setMaxTouchCount] = useState(0);

  const updateTouches = ({ nativeEvent: { touches } }: GestureResponderEvent): void => {
    setMarkerPositions(touches.map((touch) => ({ left: touch.pageX, top: touch.pageY })));
    setMaxTouchCount((previousCount) => Math.max(previousCount, touches.length));
  };

  const endGesture = (): void => {
    setMarkerPositions([]);
    if (maxTouchCount >= REQUIRED_TOUCH_COUNT) session.endSession('passed');
  };

  return (
    <View style={[styles.screen, { paddingBottom: bottom }]}>
      <SystemBars hidden />
      <View
        testID="touchArea"
        style={styles.touchArea}
        onStartShouldSetResponder={() => true}
        onResponderStart={updateTouches}
        onResponderMove={updateTouches}
        onResponderEnd={updateTouches}
        onResponderRelease={endGesture}
        onResponderTerminate={endGesture}
      >
        <Figures
          figures={[{ label: t('hardwareTests.maxTouchCount'), value: format.number(maxTouchCount) }]}
        />
        <Words tone="muted" align="center">
          {t('hardwareTests.tests.multiTouch.instruction')}
        </Words>
        {markerPositions.map((position, index) => (
          <View key={index} style={[styles.marker, position]} />
        ))}
      </View>
      <ActionBar>
        <Action emphasis="tonal" label={t('stop')} onPress={() => session.endSession('stopped')} />
      </ActionBar>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // This view starts at the window's origin, so pageX and pageY are also its local coordinates.
  touchArea: {
    flex: 1,
    justifyContent: 'center',
    padding: 24,
    overflow: 'hidden',
    pointerEvents: 'box-only',
  },
  marker: {
    position: 'absolute',
    width: 2 * MARKER_RADIUS,
    height: 2 * MARKER_RADIUS,
    margin: -MARKER_RADIUS,
    borderRadius: MARKER_RADIUS,
    borderWidth: 4,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}));

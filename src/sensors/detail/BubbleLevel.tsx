import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tiltOf } from '../../../modules/device/src/sensors/attitude';
import { useFormat } from '../../i18n/FormatProvider';
import { useBeat } from '../../live/useBeat';
import { useRuntime } from '../../runtime';
import { themedStyles } from '../../ui/theme';
import { angleFigure } from './angleFigure';
import { Dial, DIAL_SIZE } from './Dial';
import type { SensorTrace } from './SensorTrace';
import { BEAT_MS } from './series';

const BUBBLE = 28;
/** The tilt at which the bubble reaches the rim. */
const FULL_TILT = 30;

export function BubbleLevel({ trace }: { trace: SensorTrace }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const { t } = format;
  const { sensorHub } = useRuntime();
  const tilt = useBeat(BEAT_MS.chart, () => tiltOf(trace.latest, sensorHub.rotation));
  const reach = tilt ? (DIAL_SIZE - BUBBLE) / 2 / Math.max(FULL_TILT, Math.hypot(tilt.right, tilt.top)) : 0;
  return (
    <Dial
      label={t('sensors.level')}
      figures={[
        angleFigure(t('sensors.rightEdge'), tilt?.right, format),
        angleFigure(t('sensors.topEdge'), tilt?.top, format),
      ]}
    >
      <View style={[styles.hair, styles.across]} />
      <View style={[styles.hair, styles.down]} />
      <View style={styles.target} />
      {tilt && (
        <View
          style={[
            styles.bubble,
            { transform: [{ translateX: tilt.right * reach }, { translateY: -tilt.top * reach }] },
          ]}
        />
      )}
    </Dial>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  hair: { position: 'absolute', backgroundColor: colors.outlineVariant },
  across: { width: DIAL_SIZE, height: 1 },
  down: { width: 1, height: DIAL_SIZE },
  target: {
    position: 'absolute',
    width: BUBBLE + 8,
    height: BUBBLE + 8,
    borderRadius: BUBBLE,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  bubble: { width: BUBBLE, height: BUBBLE, borderRadius: BUBBLE / 2, backgroundColor: colors.primary },
}));

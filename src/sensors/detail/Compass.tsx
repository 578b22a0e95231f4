import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { attitudeOf } from '../../../modules/device/src/sensors/attitude';
import { useFormat } from '../../i18n/FormatProvider';
import { useBeat } from '../../live/useBeat';
import { useRuntime } from '../../runtime';
import { Glyph } from '../../ui/Glyph';
import { angleFigure } from './angleFigure';
import { CompassRose } from './CompassRose';
import { Dial } from './Dial';
import type { SensorTrace } from './SensorTrace';
import { BEAT_MS } from './series';

export function Compass({ trace }: { trace: SensorTrace }): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { sensorHub } = useRuntime();
  const attitude = useBeat(BEAT_MS.chart, () => attitudeOf(trace.latest, sensorHub.rotation));
  return (
    <Dial
      label={t('sensors.compass')}
      figures={[
        angleFigure(t('sensors.magneticHeading'), attitude && Math.round(attitude.heading) % 360, format, 0),
        angleFigure(t('sensors.quantities.pitch'), attitude?.pitch, format, 0),
        angleFigure(t('sensors.quantities.roll'), attitude?.roll, format, 0),
      ]}
    >
      {attitude && (
        <View
          style={[StyleSheet.absoluteFill, { transform: [{ rotate: `${-attitude.heading.toFixed(1)}deg` }] }]}
        >
          <CompassRose />
        </View>
      )}
      <Glyph name="navigation" size={36} />
    </Dial>
  );
}

import { memo, type ReactNode } from 'react';
import Svg, { G, Line, Text } from 'react-native-svg';
import { range } from '../../../modules/device/src/lists';
import { useFormat } from '../../i18n/FormatProvider';
import { FONT, useAppTheme } from '../../ui/theme';
import { DIAL_SIZE } from './Dial';

const RIM = DIAL_SIZE / 2;

/** Drawn once. The compass turns the view around it, which costs no repaint. */
export const CompassRose = memo(function CompassRose(): ReactNode {
  const { tones } = useAppTheme();
  const letters = useFormat().t('sensors.cardinalPoints');
  return (
    <Svg width={DIAL_SIZE} height={DIAL_SIZE} viewBox={`${-RIM} ${-RIM} ${DIAL_SIZE} ${DIAL_SIZE}`}>
      {range(24).map((tick) => (
        <G key={tick} transform={`rotate(${tick * 15})`}>
          <Line x1={0} x2={0} y1={-RIM} y2={(tick % 3 === 0 ? 10 : 5) - RIM} stroke={tones.muted} />
          {tick % 6 === 0 && (
            <Text
              x={0}
              y={28 - RIM}
              textAnchor="middle"
              fontFamily={FONT.bold}
              fontSize={16}
              fill={tick === 0 ? tones.red : tones.plain}
            >
              {letters[tick / 6]}
            </Text>
          )}
        </G>
      ))}
    </Svg>
  );
});

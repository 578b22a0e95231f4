import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';
import { channelOf, type Band } from '../../../modules/device/src/wifi/radio';
import type { WifiScanResult } from '../../../modules/device/src/wifi/scanResults';
import { useFormat } from '../../i18n/FormatProvider';
import { amount } from '../../i18n/values';
import { ChartFrame, PLOT_HEIGHT } from '../../ui/chart/ChartFrame';
import { percent } from '../../ui/Meter';
import { FONT, seriesTone, useAppTheme } from '../../ui/theme';
import { Words } from '../../ui/Words';

/** Each band's usual extent, and the frequencies whose channels are marked. */
const AXES: Record<Band, { from: number; to: number; marks: number[] }> = {
  2.4: { from: 2397, to: 2487, marks: [2412, 2422, 2437, 2452, 2462, 2472] },
  5: { from: 5150, to: 5850, marks: [5180, 5260, 5320, 5500, 5580, 5660, 5745, 5825] },
  6: { from: 5925, to: 7125, marks: [5955, 6115, 6275, 6435, 6595, 6755, 6915, 7075] },
};

/** Only the strongest networks are named, or a busy band could not be read. */
const NAMED = 6;

export function ChannelGraph({ band, networks }: { band: Band; networks: WifiScanResult[] }): ReactNode {
  const format = useFormat();
  const { t } = format;
  const { tones } = useAppTheme();
  const { from, to, marks } = AXES[band];
  const edges = networks.map(({ centreMhz, widthMhz }) => [
    centreMhz - widthMhz / 2,
    centreMhz + widthMhz / 2,
  ]);
  const across = scaleLinear([Math.min(from, ...edges.flat()), Math.max(to, ...edges.flat())], [0, 1]);

  const axis = (
    <View style={styles.axis}>
      {marks.map((mhz) => (
        <Words
          key={mhz}
          look="tiny"
          align="center"
          maxFontSizeMultiplier={1.1}
          style={[styles.mark, { left: percent(across(mhz)) }]}
        >
          {format.value(amount(channelOf(mhz)))}
        </Words>
      ))}
      <Words look="tiny" align="center">
        {t('wifi.graph')}
      </Words>
    </View>
  );

  return (
    <ChartFrame
      label={t('wifi.graph')}
      bounds={networks.length > 0 ? [-100, -20] : undefined}
      emptyText={t('wifi.emptyBand')}
      footer={axis}
    >
      {(width, bounds) => (
        <Svg width={width} height={PLOT_HEIGHT}>
          {networks.map(({ ssid, rssi }, index) => {
            const [left, right] = edges[index].map((mhz) => across(mhz) * width);
            const top = scaleLinear(bounds, [PLOT_HEIGHT, 0]).clamp(true)(rssi);
            const slope = (right - left) / 8;
            const colour = tones[seriesTone(index)];
            return (
              <G key={index}>
                <Path
                  d={`M${left},${PLOT_HEIGHT}L${left + slope},${top}H${right - slope}L${right},${PLOT_HEIGHT}`}
                  stroke={colour}
                  strokeWidth={1.5}
                  fill={colour}
                  fillOpacity={0.1}
                />
                {index < NAMED && (
                  <Text
                    x={Math.min(width - 30, Math.max(30, (left + right) / 2))}
                    y={Math.max(11, top - 4)}
                    textAnchor="middle"
                    fontFamily={FONT.medium}
                    fontSize={11}
                    fill={colour}
                  >
                    {[...(ssid || t('wifi.hidden'))].slice(0, 14).join('')}
                  </Text>
                )}
              </G>
            );
          })}
        </Svg>
      )}
    </ChartFrame>
  );
}

const styles = StyleSheet.create({
  axis: { paddingTop: 18 },
  mark: { position: 'absolute', top: 0, width: 32, marginLeft: -16 },
});

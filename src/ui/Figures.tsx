import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GUTTER, type Tone } from './theme';
import { Words } from './Words';

export interface Figure {
  value: string;
  label: string;
  tone?: Tone;
}

interface Props {
  figures: Figure[];
  small?: boolean;
  /** The room to give each value, so that live ones never move their neighbours. By default, what they need now. */
  digits?: number;
}

/** The large numbers at the top of a detail screen. A muted one is a word that stands in for a number. */
export function Figures({ figures, small = false, digits }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const longest = Math.max(
    6,
    ...figures.map(({ value, tone }) => value.length * (tone === 'muted' ? 0.6 : 1)),
  );
  const flexBasis = (digits ?? Math.min(longest, 11)) * (small ? 10 : 13) * fontScale;
  return (
    <View style={styles.row}>
      {figures.map(({ value, label, tone = 'accent' }, index) => (
        <View key={index} accessible testID={`figure:${label}`} style={[styles.figure, { flexBasis }]}>
          <Words
            look={tone === 'muted' ? 'label' : small ? 'smallFigure' : 'figure'}
            tone={tone}
            align="center"
            style={{ lineHeight: small ? 24 : 30 }}
          >
            {value}
          </Words>
          <Words look="caption" align="center">
            {label}
          </Words>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8, paddingVertical: GUTTER, paddingHorizontal: 4 },
  figure: { flexGrow: 1, flexShrink: 1 },
});

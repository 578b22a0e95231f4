import { memo, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { FONT, useAppTheme, type Tone } from './theme';

interface Props extends TextProps {
  look?: keyof typeof looks;
  tone?: Tone;
  align?: 'center' | 'right';
}

/** Text in the app's type scale. Digits are tabular, so that live numbers do not shake. */
export const Words = memo(function Words({ look = 'body', tone, align, style, ...rest }: Props): ReactNode {
  const color = useAppTheme().tones[tone ?? (look === 'caption' || look === 'tiny' ? 'muted' : 'plain')];
  // Android does not apply maxFontSizeMultiplier to lineHeight, so capped text uses the font's own line height.
  const lineHeightReset = rest.maxFontSizeMultiplier ? { lineHeight: undefined } : null;
  return (
    <Text {...rest} style={[styles.text, looks[look], { color, textAlign: align }, style, lineHeightReset]} />
  );
});

const styles = StyleSheet.create({ text: { fontFamily: FONT.regular, fontVariant: ['tabular-nums'] } });

const looks = StyleSheet.create({
  figure: { fontFamily: FONT.bold, fontSize: 24, lineHeight: 30 },
  smallFigure: { fontFamily: FONT.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONT.medium, fontSize: 16, lineHeight: 22 },
  title: { fontSize: 16, lineHeight: 22 },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONT.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
  tiny: { fontSize: 11, lineHeight: 14 },
});

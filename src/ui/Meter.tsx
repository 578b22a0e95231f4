import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles, useAppTheme, type Tone } from './theme';

/** A bar filled to `share`, from 0 to 1. It does not animate, so a still value costs nothing. */
export function Meter({ share, tone = 'accent' }: { share: number; tone?: Tone }): ReactNode {
  const styles = useStyles();
  const backgroundColor = useAppTheme().tones[tone];
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { backgroundColor, width: percent(share) }]} />
    </View>
  );
}

export function percent(share: number): `${number}%` {
  return `${share > 0 ? Math.min(100, share * 100) : 0}%`;
}

const useStyles = themedStyles(({ colors }) => ({
  track: {
    height: 6,
    marginTop: 6,
    borderRadius: 3,
    alignSelf: 'stretch',
    backgroundColor: colors.surfaceVariant,
  },
  fill: { height: 6, borderRadius: 3 },
}));

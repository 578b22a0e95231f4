import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Glyph, type GlyphName } from './Glyph';
import { GUTTER, RADIUS, themedStyles } from './theme';
import { Words } from './Words';

/** A banner about the state of a screen. A child is its button. */
export function Notice({
  text,
  icon = 'information-outline',
  children,
}: PropsWithChildren<{ text: string; icon?: GlyphName }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Glyph name={icon} />
      <Words style={styles.text}>{text}</Words>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GUTTER,
    margin: 4,
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
    borderRadius: RADIUS,
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1, paddingVertical: 8 },
}));

import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Accented } from '../ui/Accented';
import { Glyph, type GlyphName } from '../ui/Glyph';
import { GUTTER, type Accent } from '../ui/theme';
import { Tile } from '../ui/Tile';
import { Words } from '../ui/Words';

export interface CardLook {
  title: string;
  icon: GlyphName;
  accent: Accent;
  wide?: boolean;
}

/** The frame of a dashboard card. Without `onPress` it may hold a button of its own. */
export function Card({
  title,
  icon,
  accent,
  wide,
  onPress,
  children,
}: PropsWithChildren<CardLook & { onPress?(): void }>): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Accented accent={accent}>
      <Tile
        testID={`card:${title}`}
        onPress={onPress}
        style={[styles.card, { flexBasis: wide || fontScale > 1.3 ? '100%' : '40%' }]}
      >
        <View style={styles.heading}>
          <Glyph name={icon} size={18} />
          <Words look="label" tone="accent" style={styles.title}>
            {title}
          </Words>
        </View>
        {children}
      </Tile>
    </Accented>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, minHeight: 100, padding: GUTTER },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: 4 },
  title: { flex: 1 },
});

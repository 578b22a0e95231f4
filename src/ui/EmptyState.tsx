import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Action, type ActionProps } from './Action';
import { Glyph, type GlyphName } from './Glyph';
import { Words } from './Words';

interface Props {
  icon: GlyphName;
  title: string;
  detail?: string;
  action?: ActionProps;
  /** The small form, for a card. */
  compact?: boolean;
}

/** What stands in place of content that is empty, refused or failed. */
export function EmptyState({ icon, title, detail, action, compact }: Props): ReactNode {
  if (compact) {
    return (
      <View style={styles.compact}>
        <Words look="strong" tone="muted">
          {title}
        </Words>
        {detail !== undefined && <Words look="caption">{detail}</Words>}
        {action && <Action emphasis="tonal" {...action} />}
      </View>
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <Glyph name={icon} size={56} tone="muted" />
      <Words look="smallFigure" align="center">
        {title}
      </Words>
      {detail !== undefined && (
        <Words tone="muted" align="center" style={styles.detail}>
          {detail}
        </Words>
      )}
      {action && <Action {...action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 24 },
  detail: { maxWidth: 420, marginBottom: 4 },
  compact: { alignItems: 'flex-start', gap: 2 },
});

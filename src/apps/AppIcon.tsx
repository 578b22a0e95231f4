import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useFacts } from '../live/useFacts';
import { Glyph } from '../ui/Glyph';

export function AppIcon({ packageName }: { packageName: string | undefined }): ReactNode {
  const { value } = useFacts(
    packageName
      ? {
          key: ['icon', packageName],
          refresh: 'whenForgotten',
          read: ({ apps }) => apps.readIcon(packageName),
        }
      : undefined,
  );
  return (
    <View aria-hidden style={styles.icon}>
      {typeof value === 'string' ? (
        <Image source={{ uri: value }} style={styles.icon} />
      ) : (
        <Glyph name="android" tone="muted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center' },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER } from './theme';
import { Words } from './Words';

/** Small print that explains the content around it. */
export function Note({ children }: { children: string }): ReactNode {
  return (
    <Words look="caption" style={styles.note}>
      {children}
    </Words>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: GUTTER, paddingVertical: 10 } });

import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from './theme';

/** A centred row of buttons that wraps when they do not fit. */
export function ActionBar({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.bar}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8, padding: GUTTER },
});

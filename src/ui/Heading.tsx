import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER } from './theme';
import { Words } from './Words';

export const Heading = memo(function Heading({ children }: { children: string }): ReactNode {
  return (
    <Words role="heading" look="label" tone="accent" style={styles.heading}>
      {children}
    </Words>
  );
});

const styles = StyleSheet.create({
  heading: { paddingHorizontal: GUTTER, paddingTop: 18, paddingBottom: 4 },
});

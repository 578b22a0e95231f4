import type { ReactNode } from 'react';
import { FONT, themedStyles } from './theme';
import { Words } from './Words';

export function Badge({ children }: { children: string }): ReactNode {
  const styles = useStyles();
  return (
    <Words look="tiny" style={styles.badge}>
      {children}
    </Words>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  badge: {
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: 9,
    overflow: 'hidden',
    fontFamily: FONT.medium,
    color: colors.onPrimary,
    backgroundColor: colors.primary,
  },
}));

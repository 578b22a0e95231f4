import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Figures, type Figure } from '../../ui/Figures';
import { GUTTER, themedStyles } from '../../ui/theme';

export const DIAL_SIZE = 150;

/** A round instrument, with its figures beside it. */
export function Dial({
  label,
  figures,
  children,
}: PropsWithChildren<{ label: string; figures: Figure[] }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View accessible role="img" aria-label={label} style={styles.dial}>
        {children}
      </View>
      <View style={styles.figures}>
        <Figures small figures={figures} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', padding: GUTTER },
  dial: {
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: DIAL_SIZE / 2,
    backgroundColor: colors.elevation.level3,
  },
  figures: { flex: 1, maxWidth: 220 },
}));

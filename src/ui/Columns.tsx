import type { ReactNode } from 'react';
import { View } from 'react-native';
import { percent } from './Meter';
import { themedStyles } from './theme';
import { Words } from './Words';

export interface Column {
  /** From 0 to 1. */
  share: number;
  captions: string[];
}

/** A row of upright bars. `label` says in words what they show. */
export function Columns({
  columns,
  height,
  label,
}: {
  columns: Column[];
  height: number;
  label: string;
}): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {columns.map(({ share, captions }, index) => (
        <View key={index} style={styles.column}>
          <View style={[styles.track, { height }]}>
            <View style={[styles.fill, { height: percent(share) }]} />
          </View>
          {captions.map((caption, line) => (
            <Words key={line} look="tiny" align="center" maxFontSizeMultiplier={1.1} style={styles.caption}>
              {caption}
            </Words>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 4, marginTop: 6 },
  column: { flex: 1 },
  track: {
    justifyContent: 'flex-end',
    marginBottom: 2,
    borderRadius: 3,
    backgroundColor: colors.surfaceVariant,
  },
  fill: { borderRadius: 3, backgroundColor: colors.primary },
  caption: { marginHorizontal: -4 },
}));

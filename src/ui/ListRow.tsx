import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from './Badge';
import { Glyph, type GlyphName } from './Glyph';
import { GUTTER, type Tone } from './theme';
import { Tile, type TileProps } from './Tile';
import { Words } from './Words';

interface Props extends TileProps {
  title: string;
  badges?: (string | false)[];
  detail?: string;
  icon?: GlyphName;
  leading?: ReactNode;
  value?: string;
  valueDetail?: string;
  trailing?: ReactNode;
  /** Buttons of their own, kept outside the part that presses the row. */
  beside?: ReactNode;
  /** Of the icon and the value. A muted value is words that stand in for a number. */
  tone?: Tone;
}

/** A dense row with its value at the right. Children go under the title. */
export function ListRow(props: PropsWithChildren<Props>): ReactNode {
  const {
    title,
    badges,
    detail,
    icon,
    leading,
    value,
    valueDetail,
    trailing,
    beside,
    tone = 'accent',
    style,
    children,
    ...tile
  } = props;
  const row = (
    <Tile {...tile} style={[styles.row, beside ? styles.inner : styles.spaced, style]}>
      {icon ? <Glyph name={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <View style={styles.title}>
          <Words look="title" style={styles.name}>
            {title}
          </Words>
          {badges?.map((badge) => badge && <Badge key={badge}>{badge}</Badge>)}
        </View>
        {detail !== undefined && <Words look="caption">{detail}</Words>}
        {children}
      </View>
      {value !== undefined && (
        <View style={styles.value}>
          <Words look={tone === 'muted' ? 'caption' : 'strong'} tone={tone} align="right">
            {value}
          </Words>
          {valueDetail !== undefined && (
            <Words look="caption" align="right">
              {valueDetail}
            </Words>
          )}
        </View>
      )}
      {trailing}
    </Tile>
  );
  return beside ? (
    <Tile style={[styles.outer, styles.spaced]}>
      {row}
      {beside}
    </Tile>
  ) : (
    row
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GUTTER,
    minHeight: 56,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  spaced: { marginHorizontal: 4, marginTop: 3 },
  outer: { flexDirection: 'row', alignItems: 'center' },
  inner: { flex: 1, paddingRight: 0 },
  text: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  name: { maxWidth: '100%' },
  // A floor on the width stops a live number from rewrapping the text beside it.
  value: { minWidth: 60, maxWidth: '38%' },
});

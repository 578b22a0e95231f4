import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { Glyph } from '../../ui/Glyph';
import { TOUCH_SIZE } from '../../ui/theme';
import { Words } from '../../ui/Words';
import type { Series } from './series';

interface Props {
  series: Series[];
  shown: number[];
  onToggle(index: number): void;
}

/** The chart's legend, which also switches its lines on and off. */
export function SeriesToggles({ series, shown, onToggle }: Props): ReactNode {
  return (
    <View style={styles.row}>
      {series.map(({ name, tone }, index) => (
        <TouchableRipple
          key={index}
          role="checkbox"
          aria-checked={shown.includes(index)}
          onPress={() => onToggle(index)}
          style={styles.toggle}
        >
          <>
            <Glyph
              name={shown.includes(index) ? 'checkbox-marked' : 'checkbox-blank-outline'}
              size={20}
              tone={tone}
            />
            <Words look="label">{name}</Words>
          </>
        </TouchableRipple>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 12,
  },
});

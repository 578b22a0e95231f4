import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormat } from '../i18n/FormatProvider';
import { Glyph } from '../ui/Glyph';
import { FONT, themedStyles } from '../ui/theme';
import { Words } from '../ui/Words';
import { TAB_NAMES, TABS, type TabName } from './tabs';

export function BottomBar({
  current,
  onSelect,
}: {
  current: TabName;
  onSelect(name: TabName): void;
}): ReactNode {
  const styles = useStyles();
  const { t } = useFormat();
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
    >
      {TAB_NAMES.map((name) => {
        const selected = name === current;
        const { icon } = TABS[name];
        return (
          <TouchableRipple
            key={name}
            role="tab"
            aria-selected={selected}
            onPress={() => onSelect(name)}
            style={styles.tab}
          >
            <>
              <View style={[styles.pill, selected && styles.selected]}>
                <Glyph name={selected ? icon : `${icon}-outline`} tone="plain" />
              </View>
              <Words maxFontSizeMultiplier={1.2} style={styles.label}>
                {t(`tab.${name}`)}
              </Words>
            </>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', justifyContent: 'center', backgroundColor: colors.elevation.level2 },
  tab: { flex: 1, maxWidth: 160, alignItems: 'center', gap: 4, paddingVertical: 10 },
  pill: {
    width: 64,
    height: 32,
    borderRadius: 16,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: colors.secondaryContainer },
  label: { fontFamily: FONT.medium, fontSize: 12, lineHeight: 16 },
}));

import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { useFormat } from '../i18n/FormatProvider';
import { Glyph } from './Glyph';
import { IconAction } from './IconAction';
import { FONT, GUTTER, themedStyles, TOUCH_SIZE, useAppTheme } from './theme';

interface Props {
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useFormat();
  const { tones } = useAppTheme();
  return (
    <View style={styles.field}>
      <Glyph name="magnify" tone="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={tones.muted}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        style={styles.input}
      />
      {value !== '' && <IconAction icon="close" label={t('search.clear')} onPress={() => onChange('')} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: 8,
    marginTop: 8,
    paddingLeft: GUTTER,
    borderRadius: TOUCH_SIZE / 2,
    backgroundColor: colors.elevation.level3,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 8,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONT.regular,
    fontSize: 16,
    color: colors.onSurface,
  },
}));

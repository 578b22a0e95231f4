import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SystemBars } from 'react-native-edge-to-edge';
import { Appbar } from 'react-native-paper';
import { useFormat } from '../i18n/FormatProvider';
import { IconAction, type IconActionProps } from './IconAction';
import { NARROW_WINDOW_WIDTH, useAppTheme } from './theme';
import { Words } from './Words';

export interface HeaderProps {
  title: string;
  /** A first-level screen has a neutral header and no way back. */
  root?: boolean;
  actions?: (IconActionProps | false | undefined)[];
}

export function Header({ title, root = false, actions = [] }: HeaderProps): ReactNode {
  const { t } = useFormat();
  const { dark, colors } = useAppTheme();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { width, fontScale } = useWindowDimensions();
  const isTitleCompact = actions.length >= 3 && width / fontScale < NARROW_WINDOW_WIDTH;
  const coloured = !dark && !root;
  const neutral = dark ? colors.elevation.level2 : colors.surfaceVariant;
  const color = coloured ? colors.onPrimary : colors.onSurface;
  const bars = {
    statusBar: dark || coloured ? 'light' : 'dark',
    navigationBar: dark ? 'light' : 'dark',
  } as const;

  return (
    <Appbar.Header mode="small" style={{ backgroundColor: coloured ? colors.primary : neutral }}>
      {focused && <SystemBars style={bars} hidden={false} />}
      {!root && (
        <IconAction icon="arrow-left" label={t('back')} color={color} onPress={() => navigation.goBack()} />
      )}
      <Words
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={[styles.title, isTitleCompact && styles.compactTitle, { color }]}
      >
        {title}
      </Words>
      {actions.map((action, index) => action && <IconAction key={index} color={color} {...action} />)}
    </Appbar.Header>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minWidth: 0, marginLeft: 12, fontSize: 20, lineHeight: 23 },
  compactTitle: { marginLeft: 4, fontSize: 16, lineHeight: 20 },
});

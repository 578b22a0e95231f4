import type { PropsWithChildren, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { RADIUS, themedStyles } from './theme';

export interface TileProps extends Pick<
  ViewProps,
  'style' | 'role' | 'testID' | 'aria-checked' | 'aria-expanded'
> {
  onPress?(): void;
}

/** The flat surface under every card and list row. */
export function Tile({ onPress, style, children, ...rest }: PropsWithChildren<TileProps>): ReactNode {
  const styles = useStyles();
  return onPress ? (
    <TouchableRipple role="button" {...rest} onPress={() => onPress()} style={[styles.tile, style]}>
      <>{children}</>
    </TouchableRipple>
  ) : (
    <View {...rest} style={[styles.tile, style]}>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tile: { backgroundColor: colors.elevation.level1, borderRadius: RADIUS },
}));

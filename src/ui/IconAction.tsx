import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';
import type { GlyphName } from './Glyph';
import { TOUCH_SIZE } from './theme';

export interface IconActionProps {
  icon: GlyphName;
  label: string;
  onPress(): void;
  color?: string;
  disabled?: boolean;
}

export function IconAction({ icon, label, onPress, color, disabled }: IconActionProps): ReactNode {
  return (
    <IconButton
      icon={icon}
      accessibilityLabel={label}
      iconColor={color}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: TOUCH_SIZE / 2, margin: 0 },
});

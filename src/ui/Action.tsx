import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { TOUCH_SIZE, useAppTheme } from './theme';
import { Words } from './Words';

export interface ActionProps {
  label: string;
  onPress(): void;
  emphasis?: 'filled' | 'tonal' | 'text';
  disabled?: boolean;
  /** For a screen reader, where several buttons share one label. */
  spokenLabel?: string;
}

/** A Material button. Unlike Paper's, its label wraps, so large type and long languages lose no words. */
export function Action({
  label,
  onPress,
  emphasis = 'filled',
  disabled = false,
  spokenLabel,
}: ActionProps): ReactNode {
  const { colors } = useAppTheme();
  const [backgroundColor, color] = {
    filled: [colors.primary, colors.onPrimary],
    tonal: [colors.primaryContainer, colors.onSurface],
    text: ['transparent', colors.primary],
    disabled: [colors.surfaceDisabled, colors.onSurfaceDisabled],
  }[disabled ? 'disabled' : emphasis];

  return (
    <View style={[styles.shape, { backgroundColor }]}>
      <TouchableRipple
        role="button"
        aria-label={spokenLabel}
        disabled={disabled}
        onPress={() => onPress()}
        style={[styles.button, emphasis === 'filled' && styles.wide]}
      >
        <Words look="label" align="center" style={{ color }}>
          {label}
        </Words>
      </TouchableRipple>
    </View>
  );
}

const styles = StyleSheet.create({
  shape: { borderRadius: TOUCH_SIZE / 2, overflow: 'hidden', maxWidth: '100%' },
  button: {
    minHeight: TOUCH_SIZE,
    minWidth: 64,
    paddingHorizontal: 16,
    paddingVertical: 4,
    justifyContent: 'center',
  },
  wide: { paddingHorizontal: 28 },
});

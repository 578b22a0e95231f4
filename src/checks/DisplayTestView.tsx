import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { SystemBars } from 'react-native-edge-to-edge';
import { useFormat } from '../i18n/FormatProvider';
import { useScreenAwake } from '../ui/useScreenAwake';
import type { TestSession } from './TestSession';

const TEST_COLORS = [
  { name: 'red', hex: '#FF0000' },
  { name: 'green', hex: '#00FF00' },
  { name: 'blue', hex: '#0000FF' },
  { name: 'white', hex: '#FFFFFF' },
  { name: 'gray', hex: '#808080' },
  { name: 'black', hex: '#000000' },
] as const;

/** Fills the screen with each test color in turn. It draws no text, which could hide a defective pixel. */
export function DisplayTestView({ session }: { session: TestSession }): ReactNode {
  const { t } = useFormat();
  const [colorIndex, setColorIndex] = useState(0);
  const { name, hex } = TEST_COLORS[colorIndex];
  useScreenAwake();

  const showNextColor = (): void => {
    if (colorIndex + 1 < TEST_COLORS.length) setColorIndex(colorIndex + 1);
    else session.endSession('stopped');
  };

  return (
    <Pressable
      role="button"
      aria-label={t(`hardwareTests.colors.${name}`)}
      onPress={showNextColor}
      style={[styles.screen, { backgroundColor: hex }]}
    >
      <SystemBars hidden />
    </Pressable>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });

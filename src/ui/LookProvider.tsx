import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSettings } from '../store/settings';
import { Glyph, type GlyphName } from './Glyph';
import { themeOf } from './theme';

const PAPER_SETTINGS = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }): ReactNode => (
    <Glyph name={name as GlyphName} size={size} color={color} />
  ),
};

export function LookProvider({ children }: PropsWithChildren): ReactNode {
  const [{ theme }] = useSettings();
  const system = useColorScheme();
  return (
    <PaperProvider
      theme={themeOf((theme === 'system' ? system : theme) === 'dark')}
      settings={PAPER_SETTINGS}
    >
      {children}
    </PaperProvider>
  );
}

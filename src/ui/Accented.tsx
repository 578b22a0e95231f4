import type { PropsWithChildren, ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { themeOf, useAppTheme, type Accent } from './theme';

export function Accented({ accent, children }: PropsWithChildren<{ accent: Accent | undefined }>): ReactNode {
  return <ThemeProvider theme={themeOf(useAppTheme().dark, accent)}>{children}</ThemeProvider>;
}

import { StyleSheet } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

export const FONT = { regular: 'Roboto_400Regular', medium: 'Roboto_500Medium', bold: 'Roboto_700Bold' };

export const RADIUS = 4;
export const GUTTER = 12;
export const TOUCH_SIZE = 48;
export const MAX_CONTENT_WIDTH = 840;
/** Below this window width, in dp, crowded rows use a smaller font size. */
export const NARROW_WINDOW_WIDTH = 360;

/** Deep for light mode, pastel for dark. Each has 4.5:1 contrast on the page and on a tile. */
const ACCENTS = {
  violet: ['#6750A4', '#D0BCFF'],
  blue: ['#1565C0', '#81C7FA'],
  purple: ['#7B1FA2', '#CE93D8'],
  green: ['#2B7530', '#B4DFA0'],
  orange: ['#BF360C', '#FFAB91'],
  brown: ['#5D4037', '#BCAAA4'],
  teal: ['#00756A', '#80CBC4'],
  indigo: ['#303F9F', '#9FA8DA'],
  pink: ['#C2185B', '#F48FB1'],
  amber: ['#826400', '#FFE082'],
  red: ['#C62828', '#EF9A9A'],
  cyan: ['#006C84', '#80DEEA'],
  slate: ['#455A64', '#B0BEC5'],
} as const;

export type Accent = keyof typeof ACCENTS;

/** A colour by its job. `accent` is that of the surrounding screen or card. */
export type Tone = Accent | 'plain' | 'muted' | 'accent';

const SERIES: Accent[] = [
  'red',
  'green',
  'blue',
  'amber',
  'purple',
  'cyan',
  'slate',
  'orange',
  'indigo',
  'pink',
  'brown',
];

/** The colour of the nth line, slice or network in a chart. */
export const seriesTone = (index: number): Tone => SERIES[index % SERIES.length];

export interface Theme extends MD3Theme {
  tones: Record<Tone, string>;
}

// Each weight is its own family, so the weight itself stays normal or Android would embolden it again.
const fonts = configureFonts({
  config: Object.fromEntries(
    Object.entries(MD3LightTheme.fonts).map(([variant, { fontWeight }]) => [
      variant,
      { fontFamily: fontWeight === '500' ? FONT.medium : FONT.regular, fontWeight: 'normal' },
    ]),
  ) as Partial<MD3Theme['fonts']>,
});

function buildTheme(dark: boolean, accent: Accent): Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  const shades = Object.entries(ACCENTS).map(([name, pair]) => [name, pair[dark ? 1 : 0]]);
  const accents = Object.fromEntries(shades) as Record<Accent, string>;
  const primary = accents[accent];
  const { onSurface, onSurfaceVariant, background } = base.colors;
  return {
    ...base,
    fonts,
    colors: {
      ...base.colors,
      primary,
      onPrimary: dark ? background : '#FFFFFF',
      primaryContainer: `${primary}${dark ? '33' : '1F'}`,
    },
    tones: { ...accents, accent: primary, plain: onSurface, muted: onSurfaceVariant },
  };
}

const themes: Record<string, Theme> = {};

export function themeOf(dark: boolean, accent: Accent = 'violet'): Theme {
  return (themes[`${dark}:${accent}`] ??= buildTheme(dark, accent));
}

export function useAppTheme(): Theme {
  return useTheme<Theme>();
}

/** Makes a hook that gives a component its styles, built once per theme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T): () => T {
  const sheets = new WeakMap<Theme, T>();
  return function useStyles(): T {
    const theme = useAppTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}

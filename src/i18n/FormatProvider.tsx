import { useLocales } from 'expo-localization';
import { createContext, useContext, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useSettings } from '../store/settings';
import { Formatter } from './Formatter';
import { chooseLocale, createTranslator } from './translator';

const FormatContext = createContext<Formatter | null>(null);

export function FormatProvider({ children }: PropsWithChildren): ReactNode {
  const [{ language: setting, tempUnit }] = useSettings();
  const { language, locale } = chooseLocale(
    setting,
    useLocales().map((entry) => entry.languageTag),
  );
  const format = useMemo(
    () => new Formatter(createTranslator(language), locale, tempUnit),
    [language, locale, tempUnit],
  );
  return <FormatContext value={format}>{children}</FormatContext>;
}

/** The user's words (`t`), numbers and units. */
export function useFormat(): Formatter {
  const format = useContext(FormatContext);
  if (!format) throw new Error('useFormat was called outside <App>');
  return format;
}

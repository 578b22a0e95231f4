import { createInstance, type TFunction } from 'i18next';
import type { Settings } from '../store/settings';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const STRINGS = { en, es };

type Language = keyof typeof STRINGS;

/** The language to speak, and the phone's own variety of it for numbers and dates. */
export function chooseLocale(
  setting: Settings['language'],
  phoneTags: string[],
): { language: Language; locale: string } {
  const languageOf = (tag: string): string => tag.split('-')[0];
  const spoken = phoneTags.map(languageOf).find((code): code is Language => code in STRINGS);
  const language = setting === 'system' ? (spoken ?? 'en') : setting;
  return { language, locale: phoneTags.find((tag) => languageOf(tag) === language) ?? language };
}

export function createTranslator(language: Language): TFunction {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: STRINGS[language] } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.getFixedT(language);
}

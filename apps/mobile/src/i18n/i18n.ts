import { type Locale, LOCALES } from '@restaurant-finder/domain';
import { createInstance, type i18n as I18n } from 'i18next';

import type { Settings } from '@/state/stores';

import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof de };
  }
}

/** For `device`, returns the first device language that the app has, or else English. */
export function resolveLocale(language: Settings['language'], languageTags: string[]): Locale {
  if (language !== 'device') return language;
  const deviceLocales = languageTags.flatMap((tag) =>
    LOCALES.filter((locale) => tag.split('-')[0] === locale),
  );
  return deviceLocales[0] ?? 'en';
}

export async function createI18n(locale: Locale): Promise<I18n> {
  const i18n = createInstance();
  // Hermes lacks Intl.PluralRules. i18next then uses "one" for 1, which suits both languages.
  await i18n.init({
    lng: locale,
    resources: { de: { translation: de }, en: { translation: en } },
    // Translations render as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

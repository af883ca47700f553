import { createInstance, type i18n as I18n } from 'i18next';

import { FALLBACK_LANGUAGE, type Language, selectLanguage } from '../domain/language';
import type { Locale } from '../platform/Locale';
import { ENGLISH_MESSAGES } from './englishMessages';
import { SPANISH_MESSAGES } from './spanishMessages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH_MESSAGES };
  }
}

const RESOURCES = {
  en: { translation: ENGLISH_MESSAGES },
  es: { translation: SPANISH_MESSAGES },
} satisfies Record<Language, unknown>;

/**
 * A null `language` follows the phone. The tag always has the phone's region, which decides the
 * format of dates and numbers.
 */
export function getLanguageTag(locale: Locale, language: Language | null): string {
  return `${language ?? selectLanguage(locale.getLanguageTags())}-${locale.getCountryCode()}`;
}

export function createI18n(locale: Locale): I18n {
  const i18n = createInstance();
  // The resources are bundled, so initialization finishes before `init` returns.
  void i18n.init({
    lng: getLanguageTag(locale, null),
    fallbackLng: FALLBACK_LANGUAGE,
    resources: RESOURCES,
    initAsync: false,
    // No message is parsed as HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

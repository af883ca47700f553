import { createInstance, type i18n as I18n } from 'i18next';

import type { Locale } from '../platform/Locale';
import { ENGLISH_MESSAGES } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH_MESSAGES };
  }
}

/** `language` includes the phone's region, which decides the format of dates and numbers. */
export function createI18n(locale: Locale): I18n {
  const i18n = createInstance();
  // The resources are bundled, so initialization finishes before `init` returns.
  void i18n.init({
    lng: `en-${locale.getCountryCode()}`,
    fallbackLng: 'en',
    resources: { en: { translation: ENGLISH_MESSAGES } },
    initAsync: false,
    // No message is parsed as HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

import { getLanguageTag } from '../i18n/createI18n';
import type { ServiceContext } from './ServiceContext';

/** Keeps `context.i18n` in the language that the settings and the phone select. */
export function startLanguageTracking({ i18n, platform, settingsStore }: ServiceContext): void {
  function applyLanguage(): void {
    const languageTag = getLanguageTag(platform.locale, settingsStore.getState().language);
    if (languageTag !== i18n.language) {
      // The resources are bundled, so the change finishes before `changeLanguage` returns.
      void i18n.changeLanguage(languageTag);
    }
  }

  applyLanguage();
  settingsStore.subscribe(applyLanguage);
  // Android keeps the process running when the user changes the phone's language.
  platform.appLifecycle.subscribe(applyLanguage);
}

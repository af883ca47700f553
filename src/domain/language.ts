export const LANGUAGES = ['en', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

export const FALLBACK_LANGUAGE: Language = 'en';

/** Returns the first supported language of `languageTags`, which are in order of preference. */
export function selectLanguage(languageTags: string[]): Language {
  const supportedLanguages = languageTags.flatMap((languageTag) =>
    LANGUAGES.filter((language) => language === languageTag.split('-')[0]),
  );
  return supportedLanguages[0] ?? FALLBACK_LANGUAGE;
}

export interface Locale {
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags: () => string[];
  /** ISO 3166-1 alpha-2. */
  getCountryCode: () => string;
}

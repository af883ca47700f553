import { getCountry, getLocales } from 'react-native-localize';

import type { Locale } from '../Locale';

export const locale: Locale = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  getCountryCode: () => getCountry(),
};

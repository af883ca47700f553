import { selectLanguage } from '../language';

it.each([
  [['es'], 'es'],
  [['es-419'], 'es'],
  [['en-US', 'es-US'], 'en'],
  [['ca-ES', 'es-ES', 'en-GB'], 'es'],
  [['esu-US'], 'en'],
  [['de-DE'], 'en'],
  [[], 'en'],
])('selects from the language tags %j the language %s', (languageTags, expectedLanguage) => {
  expect(selectLanguage(languageTags)).toBe(expectedLanguage);
});

import { flattenObject, uniq } from 'es-toolkit';

import { LANGUAGES } from '../../domain/language';
import { createI18n } from '../createI18n';

// `_zero` is i18next's optional form, not a plural category, so it counts as a key of its own.
const PLURAL_SUFFIX_PATTERN = /_(one|many|other)$/;

const i18n = createI18n({ getLanguageTags: () => ['en'], getCountryCode: () => 'GB' });
const englishMessages = getMessages('en');

function getMessages(language) {
  return flattenObject(i18n.getResourceBundle(language, 'translation'));
}

function listPlaceholders(message = '') {
  return uniq(message.match(/{{.+?}}/g) ?? []).sort();
}

describe.each(LANGUAGES)('locale %s', (language) => {
  const messages = getMessages(language);

  it('has the English keys, with its own plural categories', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(englishMessages).flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
    );

    expect(Object.keys(messages).sort()).toEqual(uniq(expectedKeys).sort());
  });

  it('has the English placeholders in each message', () => {
    const mismatchedKeys = Object.keys(messages).filter((key) => {
      const englishMessage = englishMessages[key.replace(/_many$/, '_other')];
      return listPlaceholders(messages[key]).join() !== listPlaceholders(englishMessage).join();
    });

    expect(mismatchedKeys).toEqual([]);
  });
});

// `t` takes values and options in one object, so a longitude named `lng` would select a language.
it.each(['lng', 'ns', 'context', 'replace'])(
  'has no placeholder named like the option %s',
  (name) => {
    expect(JSON.stringify(englishMessages)).not.toMatch(new RegExp(`{{${name}\\b`));
  },
);

import { normalizeText } from './text';

// Letters that Unicode does not decompose, and the punctuation that phone keyboards substitute.
const SEARCH_EQUIVALENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};

/** Folds case, accents, apostrophes and white space. SQLite's own LIKE folds ASCII letters only. */
export function getSearchKey(text: string): string {
  return normalizeText(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'‘’]/g, '')
    .toLowerCase()
    .replace(/[^ -~]/g, (character) => SEARCH_EQUIVALENTS[character] ?? character)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Bounds the SQL expression that a pasted paragraph would produce. */
const MAX_SEARCH_TERM_COUNT = 16;
const EXCERPT_LEADING_WORD_COUNT = 4;

/** The search keys of the words of `query`. A match contains all of them, in any order. */
export function getSearchTerms(query: string): string[] {
  return getSearchKey(query).split(' ', MAX_SEARCH_TERM_COUNT);
}

/** Returns `text` as one line that starts shortly before its first match for `query`. */
export function getSearchExcerpt(text: string, query: string): string {
  const terms = getSearchTerms(query);
  const words = text.split(/\s+/);
  const matchIndex = words.findIndex((word) => {
    const searchKey = getSearchKey(word);
    return terms.some((term) => searchKey.includes(term));
  });
  const startIndex = matchIndex - EXCERPT_LEADING_WORD_COUNT;
  return startIndex > EXCERPT_LEADING_WORD_COUNT
    ? `…${words.slice(startIndex).join(' ')}`
    : words.join(' ');
}

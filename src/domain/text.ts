// PostgreSQL cannot store NUL or an unpaired surrogate, and pasted text can hold either.
const UNSTORABLE_CHARACTERS = /[\0\p{Surrogate}]/gu;

export function normalizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').trim().normalize('NFC');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Folds case and accents. SQLite's own LIKE folds ASCII letters only. */
export function getSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

import { AppError, type ErrorCode } from './AppError';

// PostgreSQL cannot store NUL or an unpaired surrogate, and pasted text can hold either.
const UNSTORABLE_CHARACTERS = /[\0\p{Surrogate}]/gu;

export function normalizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').trim().normalize('NFC');
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function normalizeLine(text: string): string {
  return normalizeText(text).replace(/\s+/g, ' ');
}

export function assertMaxLength(text: string, maxLength: number, errorCode: ErrorCode): void {
  const length = countCodePoints(text);
  if (length > maxLength) {
    throw new AppError(errorCode, `length=${length} exceeds maxLength=${maxLength}`, { maxLength });
  }
}

/** Returns one trimmed line, which can be empty. */
export function parseLine(input: string, maxLength: number): string {
  const line = normalizeLine(input);
  assertMaxLength(line, maxLength, 'text_too_long');
  return line;
}

/** Contact apps copy a value with zero-width and text-direction marks around it. */
export function removeFormatCharacters(text: string): string {
  return text.replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '');
}

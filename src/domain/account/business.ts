import type { Size } from '../geometry';
import { parseLine, removeFormatCharacters } from '../text';
import { parseEmailAddress } from './emailAddress';

export const BUSINESS_TEXT_FIELDS = ['name', 'phone', 'email'] as const;
export type BusinessTextField = (typeof BUSINESS_TEXT_FIELDS)[number];

/** An empty string is a value that the user has not given. */
export type BusinessText = Record<BusinessTextField, string>;

const MAX_LENGTHS = { name: 80, phone: 40 };

export interface Logo extends Size {
  /** A PNG, relative to the document directory. */
  path: string;
}

export interface BusinessDetails extends BusinessText {
  logo: Logo | null;
}

/** Returns the value to store: one trimmed line, which can be empty. */
export function parseBusinessField(field: BusinessTextField, input: string): string {
  const value = removeFormatCharacters(input).trim();
  if (field === 'email') {
    return value === '' ? value : parseEmailAddress(value);
  }
  return parseLine(value, MAX_LENGTHS[field]);
}

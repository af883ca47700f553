import { parseEmailAddress } from './emailAddress';
import type { Size } from './geometry';
import { parseLine } from './text';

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
  // A number copied from the phone's contacts is wrapped in invisible direction marks.
  const value = input.replace(/[\u202A-\u202E]/g, '').trim();
  if (field === 'email') {
    return value === '' ? value : parseEmailAddress(value);
  }
  return parseLine(value, MAX_LENGTHS[field]);
}

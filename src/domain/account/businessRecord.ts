import { union } from 'es-toolkit';

import type { User } from './account';
import { BUSINESS_TEXT_FIELDS, type BusinessDetails } from './business';

export type BusinessField = keyof BusinessDetails;

const BUSINESS_FIELDS: BusinessField[] = [...BUSINESS_TEXT_FIELDS, 'logo'];

/** The business details on this phone, and their sync state. */
export interface BusinessRecord {
  details: BusinessDetails;
  /** Edited here and not yet on the server, so the server's values do not replace them. */
  unsentFields: BusinessField[];
  /** Null until the first sign-in. */
  owner: Pick<User, 'id' | 'email'> | null;
  /** The server's hash of the logo that this phone last sent or received. */
  logoSha256: string | null;
}

export const EMPTY_BUSINESS_RECORD: BusinessRecord = {
  details: { name: '', phone: '', email: '', logo: null },
  unsentFields: [],
  owner: null,
  logoSha256: null,
};

/** Only the fields whose value changes become unsent. */
export function applyBusinessEdit(
  record: BusinessRecord,
  changes: Partial<BusinessDetails>,
): BusinessRecord {
  const details = { ...record.details, ...changes };
  const changedFields = BUSINESS_FIELDS.filter((field) => details[field] !== record.details[field]);
  return { ...record, details, unsentFields: union(record.unsentFields, changedFields) };
}

/**
 * The details follow their owner to a first account, or to a new account with the same address.
 * Another person starts empty, so that one business never appears on another's share pages.
 */
export function assignBusinessOwner(record: BusinessRecord, { id, email }: User): BusinessRecord {
  if (record.owner?.id === id) {
    return record;
  }
  const emptyRecord = { ...EMPTY_BUSINESS_RECORD, owner: { id, email } };
  const isSamePerson = record.owner === null || record.owner.email === email;
  return isSamePerson ? applyBusinessEdit(emptyRecord, record.details) : emptyRecord;
}

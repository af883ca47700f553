import { compact, uniq } from 'es-toolkit';

import { AppError } from '../AppError';
import { normalizeText, removeFormatCharacters } from '../text';

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s@,;:<>]+@([^\s@,;:<>.]+\.)+[^\s@,;:<>.]{2,}$/;

/** Also accepts `Name <address>` and `mailto:address`. Returns the address in lower case. */
export function parseEmailAddress(input: string): string {
  const text = normalizeText(removeFormatCharacters(input));
  if (text === '') {
    throw new AppError('email_empty', 'input is empty after trimming');
  }
  const address = /<([^<>]*)>$/.exec(text)?.[1] ?? text;
  const email = address.toLowerCase().replace(/^mailto:|\.$/g, '');
  if (email.length > MAX_EMAIL_LENGTH || !EMAIL_PATTERN.test(email)) {
    throw new AppError('email_invalid', 'input is not an e-mail address', {
      email: text.slice(0, MAX_EMAIL_LENGTH),
    });
  }
  return email;
}

/** Splits at commas, semicolons, line breaks and the spaces after an address. */
export function parseEmailAddressList(input: string): string[] {
  const entries = input
    .replace(/"[^"]*"\s*</g, '<')
    .replace(/@[^\s,;]*/g, '$&,')
    .split(/[,;\n]/);
  const addresses = compact(entries.map((entry) => entry.trim()));
  if (addresses.length === 0) {
    throw new AppError('email_empty', 'input has no entry');
  }
  return uniq(addresses.map(parseEmailAddress));
}

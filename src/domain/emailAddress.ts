import { AppError } from './AppError';
import { normalizeText } from './text';

const MAX_EMAIL_ADDRESS_LENGTH = 254;
const EMAIL_ADDRESS_PATTERN = /^[^\s@,;<>]+@([^\s@,;<>.]+\.)+[^\s@,;<>.]{2,}$/;

/** Catches typing mistakes, also offline. The server applies the full rules. */
export function parseEmailAddress(input: string): string {
  const address = normalizeText(input).toLowerCase();
  if (address.length > MAX_EMAIL_ADDRESS_LENGTH || !EMAIL_ADDRESS_PATTERN.test(address)) {
    throw new AppError('email_invalid', `input of length=${input.length} is not an e-mail address`);
  }
  return address;
}

import type { SignInRequest } from '../../domain/account/account';
import { type ErrorCode, getErrorCode } from '../../domain/AppError';

const FIELDS_BY_ERROR_CODE: Partial<Record<ErrorCode, keyof SignInRequest>> = {
  email_empty: 'email',
  email_invalid: 'email',
  email_refused: 'email',
  // The address is the request's only field, and the server's validation is stricter than the app's.
  request_refused: 'email',
  server_unrecognized: 'serverUrl',
  server_url_insecure: 'serverUrl',
  server_url_invalid: 'serverUrl',
};

/** The field whose value caused `error`, or null when neither did. */
export function findInvalidField(error: unknown): keyof SignInRequest | null {
  const code = getErrorCode(error);
  return code === null ? null : (FIELDS_BY_ERROR_CODE[code] ?? null);
}

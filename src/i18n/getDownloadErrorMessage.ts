import type { TFunction } from 'i18next';

import { getErrorCode } from '../domain/AppError';
import { getErrorMessage } from './getErrorMessage';

/** Photos are normally on the phone, so "Needs connection" alone would not explain the failure. */
export function getDownloadErrorMessage(t: TFunction, error: unknown): string {
  const code = getErrorCode(error);
  return code === 'needs_connection' || code === 'signed_out'
    ? t(`viewer.download.${code}`)
    : getErrorMessage(t, error);
}

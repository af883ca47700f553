import type { TFunction } from 'i18next';

import { AppError } from '../domain/AppError';

/** The user's words for `error`. An unexpected error's technical message is never shown. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  if (error instanceof AppError) {
    return t(`errors.${error.code}`, { replace: error.values });
  }
  return t('errors.unexpected');
}

import type { TFunction } from 'i18next';

import { AppError, type ErrorCode } from '../domain/AppError';
import { MAX_FOLDER_DEPTH } from '../domain/folders/folderPlacement';

/** The user's words for `error`. An unexpected error's technical message is never shown. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  if (error instanceof AppError) {
    return t(`errors.${error.code}`, { replace: error.values });
  }
  return t('errors.unexpected');
}

/** For the error of a sync job or a sync notice, which is stored without its values. */
export function getStoredErrorMessage(t: TFunction, code: ErrorCode): string {
  return t(`errors.${code}`, { replace: { maxDepth: MAX_FOLDER_DEPTH } });
}

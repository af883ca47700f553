import { AppError } from '../domain/AppError';
import { getErrorMessage } from '../i18n/getErrorMessage';
import type { ServiceContext } from './ServiceContext';

export function logUnexpectedError({ platform }: ServiceContext, error: unknown): void {
  if (!(error instanceof AppError)) {
    platform.logger.logWarning('An operation failed with an unexpected error', error);
  }
}

export function showErrorToast(
  { platform, i18n, toastStore }: ServiceContext,
  error: unknown,
): void {
  platform.haptics.playEffect('error');
  toastStore.showToast(getErrorMessage(i18n.t, error), 'danger');
}

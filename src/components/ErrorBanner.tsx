import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../domain/AppError';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { Banner } from './Banner';
import { useAnnouncement } from './useAnnouncement';

interface ErrorBannerProps {
  error: unknown;
  /** A query's `refetch` fits. */
  onRetry?: () => unknown;
}

export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactElement {
  const { t } = useTranslation();
  const message = getErrorMessage(t, error);
  const content =
    getErrorCode(error) === 'needs_connection'
      ? { icon: WifiOff, title: message, message: t('common.serverUnreachable') }
      : { icon: TriangleAlert, message };
  useAnnouncement(message);

  return (
    <Banner
      {...content}
      tone="warning"
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../i18n/getErrorMessage';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  /** A query's `refetch` fits. */
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="warning"
      title={t('common.loadFailure')}
      message={getErrorMessage(t, error)}
    >
      <Button variant="soft" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}

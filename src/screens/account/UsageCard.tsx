import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ProgressBar } from '../../components/ProgressBar';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { queryKeys } from '../../hooks/queryKeys';
import { useFormatters } from '../../hooks/useFormatters';
import { useServerQuery } from '../../hooks/useServerQuery';
import { getAccountUsage } from '../../services/account/profile';

export function UsageCard(): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const usage = useServerQuery(queryKeys.accountUsage, getAccountUsage);

  if (usage.isPending) {
    return <Skeleton rowCount={1} rowHeight={98} />;
  }
  if (usage.isError) {
    return <ErrorBanner error={usage.error} onRetry={usage.refetch} />;
  }

  const { bytes, quotaBytes, photoCount, folderCount } = usage.data;
  return (
    <Card>
      <Text variant="bodyStrong">
        {t('account.usage.total', { size: formatBytes(bytes), quota: formatBytes(quotaBytes) })}
      </Text>
      <ProgressBar label={t('account.usage.title')} fraction={bytes / quotaBytes} height={8} />
      <Text variant="caption" color="textMuted">
        {t('account.usage.contents', {
          photos: t('common.photoCount', { count: photoCount }),
          folders: t('account.folderCount', { count: folderCount }),
        })}
      </Text>
    </Card>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { ProgressBar } from '../../components/ProgressBar';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useStorageTotals } from '../../hooks/useStorageTotals';
import { FreeUpSpaceSheet } from './FreeUpSpaceSheet';
import { getStorageBreakdown, STORAGE_CATEGORIES } from './storageBreakdown';

export function StorageRow(): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { data: totals, error, isError, isPending, refetch } = useStorageTotals();
  const [isFreeingSpace, setIsFreeingSpace] = useState(false);

  if (isPending) {
    return <Skeleton rowCount={1} rowHeight={64} style={styles.skeleton} />;
  }
  if (isError) {
    return <ErrorState error={error} onRetry={refetch} />;
  }

  const totalBytes = totals.onDevice.bytes;
  const breakdown = getStorageBreakdown(totals);
  const captions = STORAGE_CATEGORIES.filter((category) => breakdown[category] > 0).map(
    (category) => t(`settings.storage.${category}`, { size: formatBytes(breakdown[category]) }),
  );

  return (
    <View style={styles.row}>
      {totalBytes === 0 ? (
        <Text variant="bodyStrong">{t('settings.storage.empty')}</Text>
      ) : (
        <>
          <View style={styles.heading}>
            <Text variant="bodyStrong" style={styles.total}>
              {t('settings.storage.total', { size: formatBytes(totalBytes) })}
            </Text>
            <Button
              variant="link"
              label={t('settings.freeUp.title')}
              onPress={() => setIsFreeingSpace(true)}
            />
          </View>
          <ProgressBar
            label={t('settings.storage.progress')}
            fraction={breakdown.backedUp / totalBytes}
            height={8}
            trackColor="before"
          />
        </>
      )}
      {captions.length > 0 && (
        <Text variant="caption" color="textMuted">
          {captions.join(' · ')}
        </Text>
      )}
      {isFreeingSpace && <FreeUpSpaceSheet onClose={() => setIsFreeingSpace(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { margin: 14 },
  row: { gap: 10, padding: 14 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 4,
    marginVertical: -10,
  },
  total: { flexGrow: 1, flexShrink: 1, paddingVertical: 10 },
});

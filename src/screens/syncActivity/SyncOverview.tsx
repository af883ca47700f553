import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Skeleton } from '../../components/Skeleton';
import type { SyncActivityFilter } from '../../database/syncActivityQueries';
import { GAP, GUTTER } from '../../theme/metrics';
import { LocalPhotosBanner } from './LocalPhotosBanner';
import { StateFilter } from './StateFilter';
import { StatusSummary } from './StatusSummary';
import { useSyncSummary } from './useSyncActivity';

interface SyncOverviewProps {
  filter: SyncActivityFilter;
  onFilterChange: (filter: SyncActivityFilter) => void;
}

export function SyncOverview({ filter, onFilterChange }: SyncOverviewProps): ReactElement {
  const { data: summary, error, isPending, refetch } = useSyncSummary();
  return (
    <View style={styles.overview}>
      {isPending && <Skeleton rowCount={1} rowHeight={140} />}
      {error && <ErrorBanner error={error} onRetry={refetch} />}
      {summary && (
        <>
          <Card>
            <StatusSummary summary={summary} />
            <StateFilter counts={summary.itemCounts} filter={filter} onChange={onFilterChange} />
          </Card>
          {summary.localPhotoCount > 0 && <LocalPhotosBanner count={summary.localPhotoCount} />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: GAP, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GAP },
});

import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { CardSegment } from '../../components/CardSegment';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ScreenList } from '../../components/ScreenList';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { useRefreshControl } from '../../components/useRefreshControl';
import type { SyncActivityFilter } from '../../database/syncActivityQueries';
import { loadNextPage } from '../../hooks/loadNextPage';
import { useServiceContext } from '../../hooks/useServiceContext';
import { retryAllJobs, retryJob } from '../../services/sync/retryJobs';
import { GAP, GUTTER } from '../../theme/metrics';
import { type ActivityListItem, listActivityItems } from './activityListItems';
import { ActivityRow } from './ActivityRow';
import { SyncOverview } from './SyncOverview';
import { useSyncActivityPages } from './useSyncActivity';

export function ActivityList(): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const refreshControl = useRefreshControl();
  const [filter, setFilter] = useState<SyncActivityFilter>('all');
  const pages = useSyncActivityPages(filter);
  const items = useMemo(() => listActivityItems(pages.data ?? []), [pages.data]);
  const retry = useMutation({ mutationFn: (jobId: string) => retryJob(context, jobId) });
  const retryAll = useMutation({ mutationFn: () => retryAllJobs(context) });

  function renderItem({ item }: { item: ActivityListItem }): ReactElement {
    if (item.type === 'heading') {
      return (
        <View style={[styles.heading, item.hasRetryAll && styles.headingWithAction]}>
          <SectionHeader title={t(`syncActivity.sections.${item.key}`)}>
            {item.hasRetryAll && (
              <Button variant="link" label={t('syncActivity.retryAll')} onPress={retryAll.mutate} />
            )}
          </SectionHeader>
        </View>
      );
    }
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <ActivityRow job={item.job} onRetry={retry.mutate} />
      </CardSegment>
    );
  }

  const emptyState =
    filter === 'all' ? (
      <EmptyState title={t('syncActivity.empty.title')} message={t('syncActivity.empty.message')} />
    ) : (
      <EmptyState title={t('syncActivity.noMatches.title')}>
        <Button
          variant="link"
          label={t('syncActivity.noMatches.action')}
          onPress={() => setFilter('all')}
        />
      </EmptyState>
    );

  return (
    <ScreenList
      data={items}
      renderItem={renderItem}
      refreshControl={refreshControl}
      onEndReached={() => void loadNextPage(pages)}
      ListHeaderComponent={<SyncOverview filter={filter} onFilterChange={setFilter} />}
      ListEmptyComponent={
        <View style={styles.placeholder}>
          {pages.isPending && <Skeleton rowCount={3} rowHeight={68} />}
          {pages.isSuccess && emptyState}
        </View>
      }
      ListFooterComponent={
        pages.isError ? <ErrorState error={pages.error} onRetry={pages.refetch} /> : null
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: GUTTER, paddingBottom: GAP },
  // Keeps the whole button inside its list cell, where touches reach it.
  headingWithAction: { paddingTop: 8 },
  placeholder: { paddingHorizontal: GUTTER, paddingTop: 30 },
});

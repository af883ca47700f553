import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';

import type { SyncActivityFilter, SyncActivityItem } from '../../database/syncActivityQueries';
import { queryKeys } from '../../hooks/queryKeys';
import { useServiceContext } from '../../hooks/useServiceContext';
import {
  getSyncActivityPage,
  getSyncSummary,
  type SyncActivityPage,
  type SyncSummary,
} from '../../services/sync/syncActivity';

// A tab stays mounted. `subscribed` stops its queries from running after each commit while hidden.

/** A job that changes state between the reads of two pages can be on both. */
function flattenPages({ pages }: InfiniteData<SyncActivityPage>): SyncActivityItem[] {
  return uniqBy(
    pages.flatMap(({ items }) => items),
    ({ id }) => id,
  );
}

export function useSyncActivityPages(
  filter: SyncActivityFilter,
): UseInfiniteQueryResult<SyncActivityItem[]> {
  const context = useServiceContext();
  return useInfiniteQuery({
    queryKey: queryKeys.syncActivity(filter),
    queryFn: ({ pageParam }) => getSyncActivityPage(context, filter, pageParam),
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }) => nextOffset,
    select: flattenPages,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
}

export function useSyncSummary(): UseQueryResult<SyncSummary> {
  const context = useServiceContext();
  return useQuery({
    queryKey: queryKeys.syncSummary,
    queryFn: () => getSyncSummary(context),
    subscribed: useIsFocused(),
  });
}

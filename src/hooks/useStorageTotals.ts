import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { StorageTotals } from '../database/photoStorageQueries';
import { getStorageTotals } from '../services/sync/storage/storage';
import { queryKeys } from './queryKeys';
import { useServiceContext } from './useServiceContext';

export function useStorageTotals(): UseQueryResult<StorageTotals> {
  const context = useServiceContext();
  return useQuery({
    queryKey: queryKeys.storageTotals,
    queryFn: () => getStorageTotals(context),
    // The query reads every photo's row, so a hidden screen does not repeat it after each commit.
    subscribed: useIsFocused(),
  });
}

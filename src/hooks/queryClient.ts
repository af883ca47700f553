import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { delay } from 'es-toolkit';

import type { Database } from '../database/openDatabase';
import type { Unsubscribe } from '../platform/Unsubscribe';
import { logUnexpectedError, showErrorToast } from '../services/reportError';
import type { ServiceContext } from '../services/ServiceContext';
import { DATABASE_KEY } from './queryKeys';

declare module '@tanstack/react-query' {
  interface Register {
    /** A mutation that shows its own error sets `isErrorInline`, and then gets no toast. */
    mutationMeta: { isErrorInline?: boolean };
  }
}

const DATABASE_QUERIES = { queryKey: [DATABASE_KEY] };
const MIN_REFETCH_INTERVAL_MS = 150;

export function createQueryClient(context: ServiceContext): QueryClient {
  const queryClient = new QueryClient({
    // Most queries read the phone's database, and the others report a missing connection.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 500 },
    },
    queryCache: new QueryCache({ onError: (error) => logUnexpectedError(context, error) }),
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        logUnexpectedError(context, error);
        if (!mutation.meta?.isErrorInline) {
          showErrorToast(context, error);
        }
      },
    }),
  });
  queryClient.setQueryDefaults(DATABASE_QUERIES.queryKey, { staleTime: Infinity });
  return queryClient;
}

/**
 * Refetches the database queries after a commit. A running fetch is never cancelled, and all the
 * commits that arrive during one round share the next.
 */
export function refetchOnCommit(
  queryClient: QueryClient,
  database: Pick<Database, 'subscribeToCommits'>,
): Unsubscribe {
  let isRefetching = false;
  let needsRefetch = false;

  async function refetchUntilCurrent(): Promise<void> {
    isRefetching = true;
    while (needsRefetch) {
      // A fetch that is already running may have read its rows before the commit.
      needsRefetch = queryClient.isFetching(DATABASE_QUERIES) > 0;
      await queryClient.invalidateQueries(DATABASE_QUERIES, { cancelRefetch: false });
      await delay(MIN_REFETCH_INTERVAL_MS);
    }
    isRefetching = false;
  }

  return database.subscribeToCommits(() => {
    needsRefetch = true;
    if (isRefetching) {
      // A screen that opens before the next round must not take its cached rows as current.
      void queryClient.invalidateQueries({ ...DATABASE_QUERIES, refetchType: 'none' });
    } else {
      void refetchUntilCurrent();
    }
  });
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ServiceContext } from '../services/ServiceContext';
import { useServiceContext } from './useServiceContext';
import { useActor } from './useSession';

/**
 * Reads data that the phone does not store, while signed in. It is read again after each pull,
 * which follows every reconnect and every change that the server announces.
 */
export function useServerQuery<Data>(
  queryKey: readonly string[],
  fetchData: (context: ServiceContext) => Promise<Data>,
): UseQueryResult<Data> {
  const context = useServiceContext();
  const { userId, isSignedIn } = useActor();
  const query = useQuery({
    // `userId` keeps one account's cached replies from the next account.
    queryKey: [...queryKey, userId],
    queryFn: () => fetchData(context),
    enabled: isSignedIn,
  });
  const { refetch } = query;

  useEffect(
    () =>
      context.connectionStore.subscribe(({ lastPulledAt }, previous) => {
        // `refetch` ignores `enabled`.
        if (isSignedIn && lastPulledAt !== previous.lastPulledAt) {
          void refetch();
        }
      }),
    [context, isSignedIn, refetch],
  );

  return query;
}

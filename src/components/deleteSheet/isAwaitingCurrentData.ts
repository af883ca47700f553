import type { UseQueryResult } from '@tanstack/react-query';

/** True while the query has no data, or only data cached before the last commit. */
export function isAwaitingCurrentData({ isStale, isFetchedAfterMount }: UseQueryResult): boolean {
  return isStale && !isFetchedAfterMount;
}

import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** Never rejects: a failure becomes the query's error. */
export async function loadNextPage(query: UseInfiniteQueryResult): Promise<void> {
  if (!query.hasNextPage) {
    return;
  }
  // Cancelling a running refetch would leave the loaded pages out of date, so it finishes first.
  if (query.isRefetching) {
    await query.refetch({ cancelRefetch: false });
  }
  await query.fetchNextPage({ cancelRefetch: false });
}

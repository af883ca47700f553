import { InfiniteQueryObserver, QueryClient } from '@tanstack/react-query';

import { loadNextPage } from '../loadNextPage';

it('lets a running refetch finish, then loads the next page', async () => {
  let version = 'old';
  const observer = new InfiniteQueryObserver(new QueryClient(), {
    queryKey: ['pages'],
    queryFn: async ({ pageParam }) => `${version} ${pageParam}`,
    initialPageParam: 0,
    getNextPageParam: (_page, pages) => pages.length,
  });
  await observer.refetch();
  version = 'new';
  observer.refetch();

  await loadNextPage(observer.getOptimisticResult(observer.options));

  expect(observer.getCurrentResult().data.pages).toEqual(['new 0', 'new 1']);
});

import { MutationObserver, QueryClient, QueryObserver } from '@tanstack/react-query';
import { delay, noop } from 'es-toolkit';

import { createTestDevice } from '../../../dev/testing/createTestDevice';
import { AppError } from '../../domain/AppError';
import { createServiceContext } from '../../services/ServiceContext';
import { createQueryClient, refetchOnCommit } from '../queryClient';
import { DATABASE_KEY } from '../queryKeys';

const FETCH_DURATION_MS = 40;

describe('refetchOnCommit', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** Observes a query that reads the number of commits as its fetch starts. */
  function observeCommitCount() {
    const queryClient = new QueryClient();
    const subscribeToCommits = jest.fn();
    refetchOnCommit(queryClient, { subscribeToCommits });

    let commitCount = 0;
    const queryFn = jest.fn(async () => {
      const result = commitCount;
      await delay(FETCH_DURATION_MS);
      return result;
    });
    const observer = new QueryObserver(queryClient, { queryKey: [DATABASE_KEY], queryFn });
    observer.subscribe(noop);

    async function runCommits(count) {
      for (let index = 0; index < count; index += 1) {
        commitCount += 1;
        subscribeToCommits.mock.lastCall[0]();
        await jest.advanceTimersByTimeAsync(10);
      }
    }
    return { queryFn, runCommits, getData: () => observer.getCurrentResult().data };
  }

  it('shows a commit that arrives during the first fetch', async () => {
    const { runCommits, getData } = observeCommitCount();

    await runCommits(1);
    await jest.runAllTimersAsync();

    expect(getData()).toBe(1);
  });

  it('shows new data while commits arrive faster than a fetch', async () => {
    const { runCommits, getData } = observeCommitCount();

    await runCommits(100);

    expect(getData()).toBeGreaterThan(70);
  });

  it('shares fetches between the commits of a burst', async () => {
    const { runCommits, queryFn } = observeCommitCount();

    await runCommits(100);
    await jest.runAllTimersAsync();

    expect(queryFn.mock.calls.length).toBeLessThan(10);
  });

  it('shows the last commit of a burst', async () => {
    const { runCommits, getData } = observeCommitCount();

    await runCommits(100);
    await jest.runAllTimersAsync();

    expect(getData()).toBe(100);
  });
});

describe('a failed mutation', () => {
  async function listToastsAfterFailure(meta) {
    const context = await createServiceContext(createTestDevice().platform);
    const mutationFn = () => Promise.reject(new AppError('folder_name_empty', 'name is empty'));
    const observer = new MutationObserver(createQueryClient(context), { mutationFn, meta });

    await expect(observer.mutate()).rejects.toThrow('name is empty');
    return context.toastStore.getState().toasts;
  }

  it('shows an error toast', async () => {
    expect(await listToastsAfterFailure()).toMatchObject([
      { message: 'Enter a name.', tone: 'danger' },
    ]);
  });

  it('shows no toast when it shows the error inline', async () => {
    expect(await listToastsAfterFailure({ isErrorInline: true })).toEqual([]);
  });
});

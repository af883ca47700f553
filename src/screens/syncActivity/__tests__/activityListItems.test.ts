import type { SyncActivityItem } from '../../../database/syncActivityQueries';
import { listActivityItems } from '../activityListItems';
import { buildActivityItem } from './buildActivityItem';

const FAILED_JOB = buildActivityItem({ state: 'failed', lastError: 'server_error' });
const DELAYED_JOB = buildActivityItem({ lastError: 'server_error', nextAttemptAt: 30_000 });

function listSectionsWithRetryAll(jobs: SyncActivityItem[]) {
  return listActivityItems(jobs)
    .filter((item) => item.type === 'heading' && item.hasRetryAll)
    .map(({ key }) => key);
}

it('puts running and queued jobs in one card, and done jobs in another', () => {
  const states = ['running', 'queued', 'done'] as const;

  expect(listActivityItems(states.map((state) => buildActivityItem({ state })))).toMatchObject([
    { key: 'inProgress' },
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: true },
    { key: 'done' },
    { isFirst: true, isLast: true },
  ]);
});

it('offers "Retry all" once when two sections have a job to retry', () => {
  expect(listSectionsWithRetryAll([FAILED_JOB, DELAYED_JOB])).toEqual(['failed']);
});

it('offers "Retry all" for a job that waits for its next attempt', () => {
  expect(listSectionsWithRetryAll([buildActivityItem(), DELAYED_JOB])).toEqual(['inProgress']);
});

it('does not offer "Retry all" when no job has failed', () => {
  expect(listSectionsWithRetryAll([buildActivityItem()])).toEqual([]);
});

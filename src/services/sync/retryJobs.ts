import { partition } from 'es-toolkit';

import type { Executor } from '../../database/openDatabase';
import { selectPhotosByIds } from '../../database/photoQueries';
import { updateJobs } from '../../database/syncJobQueries';
import { selectRetryableJobs } from '../../database/syncQueueQueries';
import { getUploadPhotoIds, type SyncJob } from '../../domain/sync/syncJob';
import { queuePhotoCreation } from '../library/photoChanges';
import type { ServiceContext } from '../ServiceContext';

async function requeueJobs(transaction: Executor, jobs: SyncJob[]): Promise<void> {
  const [failedJobs, delayedJobs] = partition(jobs, ({ state }) => state === 'failed');
  await updateJobs(transaction, delayedJobs, { state: 'queued', nextAttemptAt: 0 });
  await updateJobs(transaction, failedJobs, { state: 'queued', attempts: 0 });
  // An upload also fails when the server refuses its record. Creating a record twice is harmless.
  const failedPhotos = await selectPhotosByIds(transaction, getUploadPhotoIds(failedJobs));
  await queuePhotoCreation(transaction, failedPhotos);
}

export function retryJob({ database }: ServiceContext, jobId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const jobs = await selectRetryableJobs(transaction, 'any');
    await requeueJobs(
      transaction,
      jobs.filter(({ id }) => id === jobId),
    );
  });
}

export function retryAllJobs({ database }: ServiceContext): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await requeueJobs(transaction, await selectRetryableJobs(transaction, 'any'));
  });
}

/** Leaves out the jobs that the server refused, which only the user retries. */
export async function retryTransientFailures({ database }: ServiceContext): Promise<void> {
  // Every commit refreshes the screens, so a transaction starts only when it has work.
  if ((await selectRetryableJobs(database.reader, 'transient')).length > 0) {
    await database.runTransaction(async (transaction) => {
      await requeueJobs(transaction, await selectRetryableJobs(transaction, 'transient'));
    });
  }
}

import { and, ne } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';

import type { SyncJob } from '../domain/syncJob';
import { isOneOf, MAX_ROWS_PER_INSERT } from './bulk';
import type { Executor } from './openDatabase';
import { syncJobs } from './schema';

export type NewSyncJob = Pick<SyncJob, 'kind' | 'photoId' | 'folderId' | 'change'>;

/** Appends the jobs to the queue in the given order. */
export async function insertSyncJobs(executor: Executor, jobs: NewSyncJob[]): Promise<void> {
  for (const batch of chunk(jobs, MAX_ROWS_PER_INSERT)) {
    await executor.insert(syncJobs).values(batch.map((job) => ({ ...job, id: createUuid() })));
  }
}

/** Keeps `deleteCloud` jobs: the server must still learn of a deletion. */
export async function deletePhotoJobs(executor: Executor, photoIds: string[]): Promise<void> {
  await executor
    .delete(syncJobs)
    .where(and(isOneOf(syncJobs.photoId, photoIds), ne(syncJobs.kind, 'deleteCloud')));
}

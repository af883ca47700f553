import { and, desc, eq, lt, min, ne, notInArray, or } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';

import type { SyncState } from '../domain/photos/photo';
import { getIds } from '../domain/records';
import { getUploadPhotoIds, type SyncJob, type SyncJobState } from '../domain/sync/syncJob';
import { isOneOf, MAX_ROWS_PER_INSERT } from './bulk';
import type { Executor } from './openDatabase';
import { updatePhotos } from './photoQueries';
import { syncJobs } from './schema';

const SYNC_STATES_BY_UPLOAD_STATE: Record<SyncJobState, SyncState> = {
  queued: 'queued',
  running: 'uploading',
  done: 'synced',
  failed: 'failed',
};

export type NewSyncJob = Pick<SyncJob, 'kind' | 'photoId' | 'folderId' | 'change'>;

/** Appends the jobs to the queue in the given order. */
export async function insertSyncJobs(executor: Executor, jobs: NewSyncJob[]): Promise<void> {
  for (const batch of chunk(jobs, MAX_ROWS_PER_INSERT)) {
    await executor.insert(syncJobs).values(batch.map((job) => ({ ...job, id: createUuid() })));
  }
}

/** Inserts the jobs at the head of the queue in the given order. A `sequence` can be negative. */
export async function prependSyncJobs(executor: Executor, jobs: NewSyncJob[]): Promise<void> {
  const [head] = await executor.select({ sequence: min(syncJobs.sequence) }).from(syncJobs);
  const firstSequence = (head?.sequence ?? 0) - jobs.length;
  await insertSyncJobs(
    executor,
    jobs.map((job, index) => ({ ...job, sequence: firstSequence + index })),
  );
}

/** Keeps `deleteCloud` jobs: the server must still learn of a deletion. */
export async function deletePhotoJobs(executor: Executor, photoIds: string[]): Promise<void> {
  await executor
    .delete(syncJobs)
    .where(and(isOneOf(syncJobs.photoId, photoIds), ne(syncJobs.kind, 'deleteCloud')));
}

/** Keeps the `syncState` of each upload job's photo in step with the job. */
export async function updateJobs(
  executor: Executor,
  jobs: SyncJob[],
  values: Partial<SyncJob> & Pick<SyncJob, 'state'>,
): Promise<void> {
  if (jobs.length > 0) {
    const syncState = SYNC_STATES_BY_UPLOAD_STATE[values.state];
    await executor
      .update(syncJobs)
      .set(values)
      .where(isOneOf(syncJobs.id, getIds(jobs)));
    await updatePhotos(executor, getUploadPhotoIds(jobs), { syncState });
  }
}

export async function deleteJob(executor: Executor, jobId: string): Promise<void> {
  await executor.delete(syncJobs).where(eq(syncJobs.id, jobId));
}

export async function deleteOldDoneJobs(
  executor: Executor,
  finishedBefore: number,
  keptJobCount: number,
): Promise<void> {
  const isDone = eq(syncJobs.state, 'done');
  const latestJobIds = executor
    .select({ id: syncJobs.id })
    .from(syncJobs)
    .where(isDone)
    .orderBy(desc(syncJobs.finishedAt))
    .limit(keptJobCount);
  const isOld = or(lt(syncJobs.finishedAt, finishedBefore), notInArray(syncJobs.id, latestJobIds));
  await executor.delete(syncJobs).where(and(isDone, isOld));
}

import {
  and,
  asc,
  eq,
  gt,
  inArray,
  isNull,
  lte,
  min,
  ne,
  not,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import { MAX_RETRY_DELAY_MS, TRANSIENT_ERROR_CODES } from '../domain/sync/retryPolicy';
import { isMetadataJob, type MetadataJob, type SyncJob } from '../domain/sync/syncJob';
import { isOneOf } from './bulk';
import type { Executor } from './openDatabase';
import { syncJobs } from './schema';

// The record queue is the FIFO queue of `metadata` and `deleteCloud` jobs. The condition has
// literals, because SQLite matches the partial index sync_jobs_record_queue by its text.
const RECORD_QUEUE_HEAD = sql`(
  SELECT min(sequence) FROM sync_jobs WHERE kind != 'upload' AND state != 'done'
)`;

function isDue(now: number): SQL | undefined {
  // Only a clock that was set back puts the retry time further away than the longest delay.
  const isClockSetBack = gt(syncJobs.nextAttemptAt, now + MAX_RETRY_DELAY_MS);
  return and(eq(syncJobs.state, 'queued'), or(lte(syncJobs.nextAttemptAt, now), isClockSetBack));
}

async function findFirstJob(
  executor: Executor,
  condition: SQL | undefined,
): Promise<SyncJob | null> {
  const [job] = await executor
    .select()
    .from(syncJobs)
    .where(condition)
    .orderBy(asc(syncJobs.sequence))
    .limit(1);
  return job ?? null;
}

export function findJob(executor: Executor, jobId: string): Promise<SyncJob | null> {
  return findFirstJob(executor, eq(syncJobs.id, jobId));
}

export function findRecordQueueHead(executor: Executor): Promise<SyncJob | null> {
  return findFirstJob(executor, eq(syncJobs.sequence, RECORD_QUEUE_HEAD));
}

/** Resolves to the head of the record queue, unless it has failed or waits for its retry time. */
export function findDueRecordJob(executor: Executor, now: number): Promise<SyncJob | null> {
  return findFirstJob(executor, and(eq(syncJobs.sequence, RECORD_QUEUE_HEAD), isDue(now)));
}

/** A file goes to the folder that the server knows, so none is due before the record queue is empty. */
export function findDueUploadJob(
  executor: Executor,
  now: number,
  excludedJobIds: string[],
): Promise<SyncJob | null> {
  const isCandidate = and(eq(syncJobs.kind, 'upload'), not(isOneOf(syncJobs.id, excludedJobIds)));
  return findFirstJob(executor, and(isNull(RECORD_QUEUE_HEAD), isCandidate, isDue(now)));
}

export async function findNextRetryTime(executor: Executor, now: number): Promise<number | null> {
  const [row] = await executor
    .select({ time: min(syncJobs.nextAttemptAt) })
    .from(syncJobs)
    .where(gt(syncJobs.nextAttemptAt, now));
  return row?.time ?? null;
}

async function selectPendingJobs(
  executor: Executor,
  condition: SQL | undefined,
): Promise<SyncJob[]> {
  return executor
    .select()
    .from(syncJobs)
    .where(and(condition, ne(syncJobs.state, 'done')))
    .orderBy(asc(syncJobs.sequence));
}

export async function selectAllFolderJobs(executor: Executor): Promise<MetadataJob[]> {
  return (await selectPendingJobs(executor, isNull(syncJobs.photoId))).filter(isMetadataJob);
}

export async function selectPendingFolderJobs(
  executor: Executor,
  folderIds: string[],
): Promise<MetadataJob[]> {
  const isFolderJob = and(isNull(syncJobs.photoId), isOneOf(syncJobs.folderId, folderIds));
  return (await selectPendingJobs(executor, isFolderJob)).filter(isMetadataJob);
}

export function selectPendingPhotoJobs(executor: Executor, photoIds: string[]): Promise<SyncJob[]> {
  return selectPendingJobs(executor, isOneOf(syncJobs.photoId, photoIds));
}

/** The jobs of the folders themselves, and those that were queued for a photo in one of them. */
export function selectPendingJobsInFolders(
  executor: Executor,
  folderIds: string[],
): Promise<SyncJob[]> {
  return selectPendingJobs(executor, isOneOf(syncJobs.folderId, folderIds));
}

export async function selectRunningJobs(executor: Executor): Promise<SyncJob[]> {
  return executor.select().from(syncJobs).where(eq(syncJobs.state, 'running'));
}

/** The jobs that have failed or wait for their retry time. */
export async function selectRetryableJobs(
  executor: Executor,
  errorKind: 'any' | 'transient',
): Promise<SyncJob[]> {
  const isWaiting = or(eq(syncJobs.state, 'failed'), gt(syncJobs.nextAttemptAt, 0));
  const hasErrorKind =
    errorKind === 'any' ? undefined : inArray(syncJobs.lastError, TRANSIENT_ERROR_CODES);
  return executor.select().from(syncJobs).where(and(isWaiting, hasErrorKind));
}

import { and, count, eq, gt, isNotNull, ne, or, sql } from 'drizzle-orm';

import type { Photo } from '../domain/photos/photo';
import type { SyncJob, SyncJobState } from '../domain/sync/syncJob';
import type { Executor } from './openDatabase';
import { folders, photos, syncJobs } from './schema';

export type SyncActivityFilter = SyncJobState | 'all';

export interface SyncActivityItem extends Omit<SyncJob, 'sequence' | 'folderId' | 'change'> {
  /** Null for a folder's job, and after the photo has left the phone. */
  photo: Pick<Photo, 'fileName' | 'thumbnailPath' | 'bytes' | 'folderId' | 'deletedAt'> | null;
  /** Null after the folder has left the phone. */
  folderName: string | null;
}

const IS_LISTED = or(ne(syncJobs.kind, 'metadata'), isNotNull(syncJobs.lastError));
const STATE_ORDER = sql`CASE ${syncJobs.state}
  WHEN 'failed' THEN 0 WHEN 'running' THEN 1 WHEN 'queued' THEN 2 ELSE 3 END`;

/** Failed, running and queued items in queue order, then done items, the latest first. */
export async function selectSyncActivityPage(
  executor: Executor,
  filter: SyncActivityFilter,
  offset: number,
  pageSize: number,
): Promise<SyncActivityItem[]> {
  const { id, kind, photoId, state, attempts, lastError, nextAttemptAt, finishedAt } = syncJobs;
  const { fileName, thumbnailPath, bytes, folderId, deletedAt } = photos;
  return executor
    .select({
      ...{ id, kind, photoId, state, attempts, lastError, nextAttemptAt, finishedAt },
      photo: { fileName, thumbnailPath, bytes, folderId, deletedAt },
      folderName: folders.name,
    })
    .from(syncJobs)
    .leftJoin(photos, eq(photos.id, photoId))
    .leftJoin(folders, eq(folders.id, sql`coalesce(${folderId}, ${syncJobs.folderId})`))
    .where(and(IS_LISTED, filter === 'all' ? undefined : eq(state, filter)))
    .orderBy(STATE_ORDER, sql`${finishedAt} DESC`, syncJobs.sequence)
    .limit(pageSize)
    .offset(offset);
}

export async function countSyncActivityItems(
  executor: Executor,
): Promise<Record<SyncActivityFilter, number>> {
  const rows = await executor
    .select({ state: syncJobs.state, itemCount: count() })
    .from(syncJobs)
    .where(IS_LISTED)
    .groupBy(syncJobs.state);
  const counts = { all: 0, queued: 0, running: 0, done: 0, failed: 0 };
  for (const { state, itemCount } of rows) {
    counts[state] = itemCount;
    counts.all += itemCount;
  }
  return counts;
}

/** Includes the metadata jobs, which the list leaves out. */
export async function countUnfinishedJobs(executor: Executor): Promise<number> {
  const [row] = await executor
    .select({ jobCount: count() })
    .from(syncJobs)
    .where(ne(syncJobs.state, 'done'));
  return row?.jobCount ?? 0;
}

/** The queued jobs that have failed an attempt and wait for the next. */
export async function countDelayedJobs(executor: Executor): Promise<number> {
  const [row] = await executor
    .select({ jobCount: count() })
    .from(syncJobs)
    .where(and(eq(syncJobs.state, 'queued'), gt(syncJobs.nextAttemptAt, 0)));
  return row?.jobCount ?? 0;
}

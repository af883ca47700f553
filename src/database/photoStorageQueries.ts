import {
  and,
  count,
  desc,
  eq,
  gt,
  inArray,
  isNotNull,
  isNull,
  lt,
  not,
  type SQL,
  sql,
} from 'drizzle-orm';

import {
  NOT_BACKED_UP_STATES,
  PENDING_UPLOAD_STATES,
  type Photo,
  type SyncState,
} from '../domain/photos/photo';
import { getIds } from '../domain/records';
import { isOneOf } from './bulk';
import type { Executor } from './openDatabase';
import { IS_PHOTO_VISIBLE, PHOTO_COLUMNS } from './photoQueries';
import { photos } from './schema';

export interface PhotoVolume {
  photoCount: number;
  bytes: number;
}

export interface StorageTotals {
  /** Every original on the phone. */
  onDevice: PhotoVolume;
  /** Queued, uploading or failed. */
  pendingUpload: PhotoVolume;
  /** `pendingUpload` and the `local` photos. */
  notBackedUp: PhotoVolume;
  cloudOnly: PhotoVolume;
}

// Unlike IS NOT NULL, a comparison lets SQLite seek in photos_by_state.
const IS_AWAITING_RELEASE = and(eq(photos.syncState, 'cloudOnly'), gt(photos.localPath, ''));
const NEEDS_THUMBNAIL = and(
  isNull(photos.thumbnailPath),
  isNotNull(photos.uploadedAt),
  IS_PHOTO_VISIBLE,
);

function isReleasable(takenBefore: number): SQL | undefined {
  return and(eq(photos.syncState, 'synced'), lt(photos.takenAt, takenBefore), IS_PHOTO_VISIBLE);
}

async function measurePhotos(executor: Executor, condition: SQL | undefined): Promise<PhotoVolume> {
  const [volume] = await executor
    .select({ photoCount: count(), bytes: sql<number>`total(${photos.bytes})` })
    .from(photos)
    .where(and(condition, IS_PHOTO_VISIBLE));
  return volume ?? { photoCount: 0, bytes: 0 };
}

/** Without `folderIds`, measures the whole library. */
export function measurePhotosInStates(
  executor: Executor,
  syncStates: SyncState[],
  folderIds?: string[],
): Promise<PhotoVolume> {
  const isInFolders = folderIds && isOneOf(photos.folderId, folderIds);
  return measurePhotos(executor, and(inArray(photos.syncState, syncStates), isInFolders));
}

export async function selectStorageTotals(executor: Executor): Promise<StorageTotals> {
  return {
    onDevice: await measurePhotos(executor, isNotNull(photos.localPath)),
    pendingUpload: await measurePhotosInStates(executor, PENDING_UPLOAD_STATES),
    notBackedUp: await measurePhotosInStates(executor, NOT_BACKED_UP_STATES),
    cloudOnly: await measurePhotosInStates(executor, ['cloudOnly']),
  };
}

export async function selectPhotoIdsInState(
  executor: Executor,
  syncState: SyncState,
): Promise<string[]> {
  const hasState = eq(photos.syncState, syncState);
  return getIds(
    await executor.select({ id: photos.id }).from(photos).where(and(hasState, IS_PHOTO_VISIBLE)),
  );
}

export function measureReleasablePhotos(
  executor: Executor,
  takenBefore: number,
): Promise<PhotoVolume> {
  return measurePhotos(executor, isReleasable(takenBefore));
}

export async function markReleasablePhotos(executor: Executor, takenBefore: number): Promise<void> {
  await executor.update(photos).set({ syncState: 'cloudOnly' }).where(isReleasable(takenBefore));
}

/** The `cloudOnly` photos whose original stays on the phone until the server confirms its copy. */
export async function selectPhotosAwaitingRelease(
  executor: Executor,
  limit: number,
): Promise<Photo[]> {
  return executor
    .select(PHOTO_COLUMNS)
    .from(photos)
    .where(and(IS_AWAITING_RELEASE, IS_PHOTO_VISIBLE))
    .limit(limit);
}

/** Newest first. A null `candidateIds` searches the whole library. */
export async function selectPhotoIdsWithoutThumbnail(
  executor: Executor,
  candidateIds: string[] | null,
  excludedIds: string[],
  limit: number,
): Promise<string[]> {
  const isCandidate = candidateIds === null ? undefined : isOneOf(photos.id, candidateIds);
  const rows = await executor
    .select({ id: photos.id })
    .from(photos)
    .where(and(NEEDS_THUMBNAIL, isCandidate, not(isOneOf(photos.id, excludedIds))))
    .orderBy(desc(photos.takenAt))
    .limit(limit);
  return getIds(rows);
}

import { uniq } from 'es-toolkit';

import type { Executor } from '../../database/openDatabase';
import { applyPhotoEdit, insertPhotos } from '../../database/photoQueries';
import {
  deletePhotoJobs,
  insertSyncJobs,
  type NewSyncJob,
  prependSyncJobs,
  updateJobs,
} from '../../database/syncJobQueries';
import { selectPendingPhotoJobs } from '../../database/syncQueueQueries';
import type { EditablePhotoFields, Photo } from '../../domain/photos/photo';
import { getIds } from '../../domain/records';
import { queueFolderCreation } from './folderChanges';

type PhotoField = keyof EditablePhotoFields;

export function buildPhotoJob(photo: Photo, changedFields: PhotoField[]): NewSyncJob {
  return {
    kind: 'metadata',
    photoId: photo.id,
    folderId: photo.folderId,
    change: { recordType: 'photo', photo, changedFields },
  };
}

function buildFileJob(photo: Photo, kind: 'upload' | 'deleteCloud'): NewSyncJob {
  return { kind, photoId: photo.id, folderId: photo.folderId, change: null };
}

export function queuePhotoCreation(transaction: Executor, photos: Photo[]): Promise<void> {
  return insertSyncJobs(
    transaction,
    photos.map((photo) => buildPhotoJob(photo, [])),
  );
}

export async function queuePhotoUpload(transaction: Executor, photos: Photo[]): Promise<void> {
  await queuePhotoCreation(transaction, photos);
  await insertSyncJobs(
    transaction,
    photos.map((photo) => buildFileJob(photo, 'upload')),
  );
}

/** A running upload would publish the photo in the folder that it has just left. */
async function restartRunningUploads(transaction: Executor, photoIds: string[]): Promise<void> {
  const jobs = await selectPendingPhotoJobs(transaction, photoIds);
  const runningJobs = jobs.filter(({ state }) => state === 'running');
  await updateJobs(transaction, runningJobs, { state: 'queued' });
}

/** Inserts `queued` photos with the jobs that create their folders, records and files. */
export async function recordNewPhotos(transaction: Executor, photos: Photo[]): Promise<void> {
  for (const folderId of uniq(photos.map((photo) => photo.folderId))) {
    await queueFolderCreation(transaction, folderId);
  }
  await insertPhotos(transaction, photos);
  await queuePhotoUpload(transaction, photos);
}

/** Writes the edit and a sync job for each photo that is not `local`. */
export async function recordPhotoEdit(
  transaction: Executor,
  photoIds: string[],
  changes: Partial<EditablePhotoFields>,
  now: number,
): Promise<void> {
  const changedFields = Object.keys(changes) as PhotoField[];
  const editedPhotos = await applyPhotoEdit(transaction, photoIds, changes, now);
  const jobs = editedPhotos
    .filter((photo) => photo.syncState !== 'local')
    .map((photo) => buildPhotoJob(photo, changedFields));
  if (changes.folderId !== undefined && jobs.length > 0) {
    await restartRunningUploads(transaction, photoIds);
    await queueFolderCreation(transaction, changes.folderId);
  }
  await insertSyncJobs(transaction, jobs);
}

/**
 * Cancels the uploads and edits, and queues a server delete for each photo that is not `local`. The
 * deletes go first, so that no waiting move of a folder takes the photos into a share.
 */
export async function queueCloudDeletion(transaction: Executor, photos: Photo[]): Promise<void> {
  const jobs = photos
    .filter((photo) => photo.syncState !== 'local')
    .map((photo) => buildFileJob(photo, 'deleteCloud'));
  await deletePhotoJobs(transaction, getIds(photos));
  await prependSyncJobs(transaction, jobs);
}

import { uniq } from 'es-toolkit';

import type { Executor } from '../../database/openDatabase';
import { applyPhotoEdit, insertPhotos } from '../../database/photoQueries';
import { deletePhotoJobs, insertSyncJobs, type NewSyncJob } from '../../database/syncJobQueries';
import type { EditablePhotoFields, Photo } from '../../domain/photo';
import { getIds } from '../../domain/records';
import { queueFolderCreation } from './folderChanges';

type PhotoField = keyof EditablePhotoFields;

function buildMetadataJob(photo: Photo, changedFields: PhotoField[]): NewSyncJob {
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

/** Inserts `queued` photos with the jobs that create their folders, records and files. */
export async function recordNewPhotos(transaction: Executor, photos: Photo[]): Promise<void> {
  for (const folderId of uniq(photos.map((photo) => photo.folderId))) {
    await queueFolderCreation(transaction, folderId);
  }
  await insertPhotos(transaction, photos);
  await insertSyncJobs(
    transaction,
    photos.flatMap((photo) => [buildMetadataJob(photo, []), buildFileJob(photo, 'upload')]),
  );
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
    .map((photo) => buildMetadataJob(photo, changedFields));
  if (changes.folderId !== undefined && jobs.length > 0) {
    await queueFolderCreation(transaction, changes.folderId);
  }
  await insertSyncJobs(transaction, jobs);
}

/** Replaces the jobs of each photo that is not `local` with one that deletes it on the server. */
export async function queueCloudDeletion(transaction: Executor, photos: Photo[]): Promise<void> {
  const jobs = photos
    .filter((photo) => photo.syncState !== 'local')
    .map((photo) => buildFileJob(photo, 'deleteCloud'));
  await deletePhotoJobs(transaction, getIds(photos));
  await insertSyncJobs(transaction, jobs);
}

import { groupBy, keyBy } from 'es-toolkit';

import { saveFolders, selectFolderRows } from '../../../database/folderQueries';
import type { Executor } from '../../../database/openDatabase';
import { savePhotos, selectPhotoRows } from '../../../database/photoQueries';
import {
  selectPendingFolderJobs,
  selectPendingPhotoJobs,
} from '../../../database/syncQueueQueries';
import type { Photo } from '../../../domain/photos/photo';
import { getIds } from '../../../domain/records';
import {
  isNewlyStored,
  mergeFolder,
  mergePhoto,
  type ServerFolder,
  type ServerPhoto,
  type ServerRecords,
} from '../../../domain/sync/serverRecords';
import type { SyncJob } from '../../../domain/sync/syncJob';
import type { ServiceContext } from '../../ServiceContext';
import { finishJobs } from '../jobStates';

async function applyFolders(transaction: Executor, serverFolders: ServerFolder[]): Promise<void> {
  const folderIds = getIds(serverFolders);
  const foldersById = keyBy(await selectFolderRows(transaction, folderIds), ({ id }) => id);
  const jobs = await selectPendingFolderJobs(transaction, folderIds);
  const jobsByFolderId = groupBy(jobs, ({ folderId }) => folderId);

  const mergedFolders = serverFolders.map((serverFolder) => {
    const pendingFields = (jobsByFolderId[serverFolder.id] ?? []).flatMap(({ change }) =>
      change?.recordType === 'folder' ? change.changedFields : [],
    );
    return mergeFolder(serverFolder, foldersById[serverFolder.id], pendingFields);
  });
  await saveFolders(transaction, mergedFolders);
}

async function applyPhotos(
  context: ServiceContext,
  transaction: Executor,
  serverPhotos: ServerPhoto[],
): Promise<void> {
  const photoIds = getIds(serverPhotos);
  const photosById = keyBy(await selectPhotoRows(transaction, photoIds), ({ id }) => id);
  const jobs = await selectPendingPhotoJobs(transaction, photoIds);
  const jobsByPhotoId = groupBy(jobs, ({ photoId }) => String(photoId));

  const mergedPhotos: Photo[] = [];
  const finishedUploadJobs: SyncJob[] = [];
  for (const serverPhoto of serverPhotos) {
    const photo = photosById[serverPhoto.id];
    const photoJobs = jobsByPhotoId[serverPhoto.id] ?? [];
    const hasNoFile = photo === undefined && serverPhoto.uploadedAt === null;
    if (hasNoFile || photoJobs.some(({ kind }) => kind === 'deleteCloud')) {
      continue;
    }
    const pendingFields = photoJobs.flatMap(({ change }) =>
      change?.recordType === 'photo' ? change.changedFields : [],
    );
    mergedPhotos.push(mergePhoto(serverPhoto, photo, pendingFields));
    if (isNewlyStored(serverPhoto, photo)) {
      finishedUploadJobs.push(...photoJobs.filter(({ kind }) => kind === 'upload'));
    }
  }
  await savePhotos(transaction, mergedPhotos);
  await finishJobs(context, transaction, finishedUploadJobs);
}

/** Stores the records of a reply or a pull, except for what a waiting job is about to change. */
export async function applyServerRecords(
  context: ServiceContext,
  transaction: Executor,
  { folders, photos }: ServerRecords,
): Promise<void> {
  if (folders.length > 0) {
    await applyFolders(transaction, folders);
  }
  if (photos.length > 0) {
    await applyPhotos(context, transaction, photos);
  }
}

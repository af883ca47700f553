import { partition } from 'es-toolkit';

import { selectFolderTree } from '../../database/folderQueries';
import type { Executor } from '../../database/openDatabase';
import { selectPhotosByIds, updatePhotos } from '../../database/photoQueries';
import { AppError } from '../../domain/AppError';
import { type DeleteScope, planDelete } from '../../domain/deleteScopes';
import { isStoredOnServer, type Photo } from '../../domain/photos/photo';
import { getIds } from '../../domain/records';
import { getActor, type ServiceContext } from '../ServiceContext';
import { queueCloudDeletion } from './photoChanges';
import { findOriginal } from './photoPaths';
import { deleteObsoleteFiles, removePhotos } from './photoRemoval';

async function deleteFromCloud(
  { platform }: ServiceContext,
  transaction: Executor,
  photos: Photo[],
): Promise<void> {
  for (const photo of photos) {
    if ((await findOriginal(platform.files, photo)) === null) {
      throw new AppError('file_missing', `The server has the only copy of photoId=${photo.id}`);
    }
  }
  await queueCloudDeletion(transaction, photos);
  await updatePhotos(transaction, getIds(photos), {
    syncState: 'local',
    cloudPath: null,
    uploadedAt: null,
  });
}

async function deleteFromBoth(
  context: ServiceContext,
  transaction: Executor,
  photos: Photo[],
): Promise<void> {
  // Before the first sign-in, no server has a record to delete.
  if (getActor(context).userId !== null) {
    await queueCloudDeletion(transaction, photos);
  }
  // The server can refuse, so a photo that it stores is only hidden until it answers.
  const [uploadedPhotos, otherPhotos] = partition(photos, isStoredOnServer);
  await updatePhotos(transaction, getIds(uploadedPhotos), {
    deletedAt: context.platform.clock.getTime(),
  });
  await removePhotos(transaction, otherPhotos);
}

/** `photos` come from `planDelete` for the same scope. */
export function recordPhotoDeletion(
  context: ServiceContext,
  transaction: Executor,
  photos: Photo[],
  scope: DeleteScope,
): Promise<void> {
  switch (scope) {
    case 'device':
      // releaseOriginals removes the files once the server has confirmed its copies.
      return updatePhotos(transaction, getIds(photos), { syncState: 'cloudOnly' });
    case 'cloud':
      return deleteFromCloud(context, transaction, photos);
    case 'both':
      return deleteFromBoth(context, transaction, photos);
  }
}

/** Applies `scope` to the photos that allow it, and resolves to their count. */
export async function deletePhotos(
  context: ServiceContext,
  photoIds: string[],
  scope: DeleteScope,
): Promise<number> {
  const deletedCount = await context.database.runTransaction(async (transaction) => {
    const tree = await selectFolderTree(transaction);
    const selectedPhotos = await selectPhotosByIds(transaction, photoIds);
    const { photos } = planDelete(scope, selectedPhotos, tree, getActor(context));
    await recordPhotoDeletion(context, transaction, photos, scope);
    return photos.length;
  });
  await deleteObsoleteFiles(context);
  return deletedCount;
}

import { millisecondsInDay } from 'date-fns/constants';
import { chunk, partition, uniq } from 'es-toolkit';

import { fetchStoredHashes, MAX_VERIFIED_PHOTO_COUNT } from '../../../api/recordApi';
import { readAppState, writeAppState } from '../../../database/appStateQueries';
import { selectFolderTree } from '../../../database/folderQueries';
import type { Executor } from '../../../database/openDatabase';
import { selectPhotosByIds, updatePhotos } from '../../../database/photoQueries';
import { selectPhotoIdsInState } from '../../../database/photoStorageQueries';
import { insertSyncNotice } from '../../../database/syncNoticeQueries';
import { getFolderPath } from '../../../domain/folders/folderTree';
import { canEditFolder, isUploader } from '../../../domain/permissions';
import { isStoredOnServer, type Photo } from '../../../domain/photos/photo';
import { getIds } from '../../../domain/records';
import { getApiClient } from '../../account/session';
import { queueFolderRecreation } from '../../library/folderChanges';
import { queuePhotoUpload } from '../../library/photoChanges';
import { getActor, type ServiceContext } from '../../ServiceContext';
import { pullChanges } from '../records/pullChanges';

/** Only a photo's uploader can send it again under its id. Anyone else keeps it as `local`. */
async function restoreLostPhotos(
  context: ServiceContext,
  transaction: Executor,
  photos: Photo[],
): Promise<void> {
  const actor = getActor(context);
  const [ownPhotos, otherPhotos] = partition(photos, (photo) => isUploader(actor, photo));
  const tree = await selectFolderTree(transaction);
  const folders = ownPhotos
    .filter(({ folderId }) => tree.foldersById.has(folderId))
    .flatMap(({ folderId }) => getFolderPath(tree, folderId))
    // Creating a shared root would make this user its owner.
    .filter((folder) => canEditFolder(actor, folder));

  await queueFolderRecreation(transaction, uniq(folders));
  await updatePhotos(transaction, getIds(ownPhotos), { syncState: 'queued' });
  await queuePhotoUpload(transaction, ownPhotos);
  await updatePhotos(transaction, getIds(otherPhotos), { syncState: 'local', uploadedAt: null });
  await insertSyncNotice(transaction, {
    kind: 'originalKept',
    reason: null,
    name: null,
    count: photos.length,
  });
}

/**
 * Asks the server for photos whose originals are on this phone, and restores those that it has
 * lost. Resolves to the ids of the others. Needs `recordMutex`.
 */
export async function verifyPhotos(context: ServiceContext, photos: Photo[]): Promise<string[]> {
  const storedHashes = await fetchStoredHashes(getApiClient(context), getIds(photos));
  const [storedPhotos, missingPhotos] = partition(
    photos,
    ({ id, sha256 }) => storedHashes.get(id) === sha256,
  );
  if (missingPhotos.length > 0) {
    // This removes the photos that someone has deleted, which leaves the lost ones.
    await pullChanges(context);
    await context.database.runTransaction(async (transaction) => {
      const remainingPhotos = await selectPhotosByIds(transaction, getIds(missingPhotos));
      const lostPhotos = remainingPhotos.filter(isStoredOnServer);
      if (lostPhotos.length > 0) {
        await restoreLostPhotos(context, transaction, lostPhotos);
      }
    });
  }
  return getIds(storedPhotos);
}

/** No pull reports what a server lost in a restore, so each sign-in and each day checks it. */
export async function verifyLibraryIfDue(context: ServiceContext): Promise<void> {
  const { database, platform } = context;
  const now = platform.clock.getTime();
  const verifiedAt = (await readAppState(database.reader, 'libraryVerifiedAt')) ?? 0;
  if (Math.abs(now - verifiedAt) < millisecondsInDay) {
    return;
  }
  const photoIds = await selectPhotoIdsInState(database.reader, 'synced');
  for (const batch of chunk(photoIds, MAX_VERIFIED_PHOTO_COUNT)) {
    await verifyPhotos(context, await selectPhotosByIds(database.reader, batch));
  }
  await database.runTransaction((transaction) =>
    writeAppState(transaction, 'libraryVerifiedAt', now),
  );
}

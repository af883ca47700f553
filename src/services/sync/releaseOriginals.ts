import { partition } from 'es-toolkit';

import { fetchStoredHashes, MAX_VERIFIED_PHOTO_COUNT } from '../../api/recordApi';
import type { Executor } from '../../database/openDatabase';
import { selectPhotosByIds, updatePhotos } from '../../database/photoQueries';
import { selectPhotosAwaitingRelease } from '../../database/photoStorageQueries';
import { insertSyncNotice } from '../../database/syncNoticeQueries';
import { isUploader } from '../../domain/permissions';
import type { Photo } from '../../domain/photo';
import { getIds } from '../../domain/records';
import { getApiClient } from '../account/session';
import { queuePhotoUpload } from '../library/photoChanges';
import { deleteObsoleteFiles, removeOriginals } from '../library/photoRemoval';
import { getActor, type ServiceContext } from '../ServiceContext';
import { pullChanges } from './pullChanges';

/** The server has lost these photos. Only a photo's uploader can send it again under its id. */
async function keepOriginals(
  context: ServiceContext,
  transaction: Executor,
  photos: Photo[],
): Promise<void> {
  const [ownPhotos, otherPhotos] = partition(photos, (photo) =>
    isUploader(getActor(context), photo),
  );
  await updatePhotos(transaction, getIds(ownPhotos), { syncState: 'queued' });
  await queuePhotoUpload(transaction, ownPhotos);
  await updatePhotos(transaction, getIds(otherPhotos), { syncState: 'local' });
  await insertSyncNotice(transaction, {
    kind: 'originalKept',
    reason: null,
    name: null,
    count: photos.length,
  });
}

async function releaseBatch(context: ServiceContext, photoIds: string[]): Promise<Photo[]> {
  const storedHashes = await fetchStoredHashes(getApiClient(context), photoIds);
  if (storedHashes.size < photoIds.length) {
    // This removes the photos that someone has deleted, which leaves the lost ones.
    await pullChanges(context);
  }
  return context.database.runTransaction(async (transaction) => {
    const photos = await selectPhotosByIds(transaction, photoIds);
    const [storedPhotos, lostPhotos] = partition(
      photos.filter(({ syncState }) => syncState === 'cloudOnly'),
      ({ id, sha256 }) => storedHashes.get(id) === sha256,
    );
    await removeOriginals(transaction, storedPhotos);
    if (lostPhotos.length > 0) {
      await keepOriginals(context, transaction, lostPhotos);
    }
    return storedPhotos;
  });
}

/**
 * Finishes the "This device only" deletes: removes each original after the server has confirmed
 * that its copy is on disk. Resolves to those photos. Needs `recordMutex`.
 */
export async function releaseOriginals(context: ServiceContext): Promise<Photo[]> {
  const batch = await selectPhotosAwaitingRelease(
    context.database.reader,
    MAX_VERIFIED_PHOTO_COUNT,
  );
  if (batch.length === 0) {
    return [];
  }
  const releasedPhotos = await releaseBatch(context, getIds(batch));
  await deleteObsoleteFiles(context);
  return releasedPhotos.concat(await releaseOriginals(context));
}

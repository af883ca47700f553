import { MAX_VERIFIED_PHOTO_COUNT } from '../../../api/recordApi';
import { selectPhotosByIds } from '../../../database/photoQueries';
import { selectPhotosAwaitingRelease } from '../../../database/photoStorageQueries';
import type { Photo } from '../../../domain/photos/photo';
import { deleteObsoleteFiles, removeOriginals } from '../../library/photoRemoval';
import type { ServiceContext } from '../../ServiceContext';
import { verifyPhotos } from './verifyPhotos';

/**
 * Finishes the "This device only" deletes: removes each original after the server has confirmed
 * that its copy is on disk. Resolves to those photos. Needs `recordMutex`.
 */
export async function releaseOriginals(context: ServiceContext): Promise<Photo[]> {
  const { database } = context;
  const batch = await selectPhotosAwaitingRelease(database.reader, MAX_VERIFIED_PHOTO_COUNT);
  if (batch.length === 0) {
    return [];
  }
  const storedIds = await verifyPhotos(context, batch);
  const releasedPhotos = await database.runTransaction(async (transaction) => {
    // Opening a photo during the request makes it `synced` again.
    const storedPhotos = await selectPhotosByIds(transaction, storedIds);
    const photos = storedPhotos.filter(({ syncState }) => syncState === 'cloudOnly');
    await removeOriginals(transaction, photos);
    return photos;
  });
  await deleteObsoleteFiles(context);
  return releasedPhotos.concat(await releaseOriginals(context));
}

import { insertObsoletePaths } from '../../database/obsoleteFileQueries';
import { selectPhotosByIds, updatePhotos } from '../../database/photoQueries';
import { AppError } from '../../domain/AppError';
import type { Photo } from '../../domain/photo';
import { deleteObsoleteFiles } from '../library/photoRemoval';
import type { ServiceContext } from '../ServiceContext';
import { downloadFile } from './downloadFile';

/** Makes a `cloudOnly` photo `synced` if it has an original, or gets one in `downloadedPath`. */
function attachOriginal(
  { database }: ServiceContext,
  photoId: string,
  downloadedPath: string | null,
): Promise<Photo | undefined> {
  return database.runTransaction(async (transaction) => {
    const [photo] = await selectPhotosByIds(transaction, [photoId]);
    const localPath = photo === undefined ? null : (photo.localPath ?? downloadedPath);
    if (downloadedPath !== null && downloadedPath !== localPath) {
      await insertObsoletePaths(transaction, [downloadedPath]);
    }
    if (photo?.syncState === 'cloudOnly' && localPath !== null) {
      await updatePhotos(transaction, [photoId], { localPath, syncState: 'synced' });
    }
    return photo && { ...photo, localPath };
  });
}

async function fetchOriginal(
  context: ServiceContext,
  photo: Photo,
  signal: AbortSignal,
): Promise<string> {
  const { files } = context.platform;
  if ((await files.getFreeBytes()) < photo.bytes) {
    throw new AppError('download_storage_full', `bytes=${photo.bytes} exceeds the free space`);
  }
  return context.transferStore.trackTransfer(photo, (onProgress) =>
    downloadFile(
      context,
      { photoId: photo.id, size: 'original', signal, onProgress },
      async (path) => (await files.computeSha256(path)) === photo.sha256,
    ),
  );
}

/**
 * Resolves to the photo's `localPath`. A `cloudOnly` photo is first downloaded, checked against
 * its SHA-256 and made `synced`; the transfer store has the progress.
 */
export async function downloadOriginal(
  context: ServiceContext,
  photoId: string,
  signal: AbortSignal,
): Promise<string> {
  let [photo] = await selectPhotosByIds(context.database.reader, [photoId]);
  if (photo?.syncState === 'cloudOnly' && photo.localPath !== null) {
    // The original has not been released yet.
    photo = await attachOriginal(context, photoId, null);
  }
  if (photo?.localPath === null) {
    photo = await attachOriginal(context, photoId, await fetchOriginal(context, photo, signal));
    await deleteObsoleteFiles(context);
  }
  if (!photo?.localPath) {
    throw new AppError('photo_not_found', `photoId=${photoId} has been deleted`);
  }
  return photo.localPath;
}

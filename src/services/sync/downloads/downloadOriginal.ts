import { insertObsoletePaths } from '../../../database/obsoleteFileQueries';
import { findPhoto, updatePhotos } from '../../../database/photoQueries';
import { AppError } from '../../../domain/AppError';
import { isStoredOnServer, type Photo } from '../../../domain/photos/photo';
import { getMissingBytes } from '../../library/freeSpace';
import { findOriginal } from '../../library/photoPaths';
import { deleteObsoleteFiles } from '../../library/photoRemoval';
import type { ServiceContext } from '../../ServiceContext';
import { downloadFile } from './downloadFile';

/** Gives the photo `downloadedPath` unless it has an original. Resolves to its `localPath`. */
function attachOriginal(
  { database, platform }: ServiceContext,
  photoId: string,
  downloadedPath: string | null,
): Promise<string | null> {
  return database.runTransaction(async (transaction) => {
    const photo = await findPhoto(transaction, photoId);
    const needsOriginal = photo !== null && (await findOriginal(platform.files, photo)) === null;
    const localPath = needsOriginal ? downloadedPath : (photo?.localPath ?? null);
    if (downloadedPath !== null && !needsOriginal) {
      await insertObsoletePaths(transaction, [downloadedPath]);
    }
    if (photo !== null && localPath !== null) {
      const syncState = photo.syncState === 'cloudOnly' ? 'synced' : photo.syncState;
      await updatePhotos(transaction, [photoId], { localPath, syncState });
    }
    return localPath;
  });
}

async function findUsableOriginal(context: ServiceContext, photo: Photo): Promise<string | null> {
  if ((await findOriginal(context.platform.files, photo)) === null) {
    return null;
  }
  // A `cloudOnly` photo's original is about to be released, unless the photo is made `synced`.
  return photo.syncState === 'cloudOnly'
    ? attachOriginal(context, photo.id, null)
    : photo.localPath;
}

async function fetchOriginal(
  context: ServiceContext,
  photo: Photo,
  signal: AbortSignal,
): Promise<string> {
  const { files } = context.platform;
  if (!isStoredOnServer(photo)) {
    throw new AppError('file_missing', `photoId=${photo.id} has no file and is not uploaded`);
  }
  if ((await getMissingBytes(files, photo.bytes)) > 0) {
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
  const photo = await findPhoto(context.database.reader, photoId);
  let localPath = photo === null ? null : await findUsableOriginal(context, photo);
  if (photo !== null && localPath === null) {
    localPath = await attachOriginal(context, photoId, await fetchOriginal(context, photo, signal));
    await deleteObsoleteFiles(context);
  }
  if (localPath === null) {
    throw new AppError('photo_not_found', `photoId=${photoId} has been deleted`);
  }
  return localPath;
}

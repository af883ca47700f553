import { sumBy } from 'es-toolkit';

import { AppError, getErrorCode } from '../../domain/AppError';
import { isStoredOnServer, type Photo } from '../../domain/photos/photo';
import { findOriginal, resolvePath } from '../library/photoPaths';
import type { ServiceContext } from '../ServiceContext';
import { downloadOriginal } from '../sync/downloads/downloadOriginal';
import { canCallServer } from '../sync/syncConditions';
import { assertFreeSpace } from './exportFiles';
import { type ExportRun, type LocalPhoto, runStage } from './ExportRun';

// Each of these failures can cost a whole timeout, so the remaining photos are not tried.
const MAX_CONSECUTIVE_CONNECTION_FAILURES = 2;

/** Resolves to the `localPath` of each photo whose download succeeds, by its id. */
async function downloadOriginals(
  context: ServiceContext,
  run: ExportRun,
  photos: Photo[],
): Promise<Map<string, string>> {
  const { files, logger } = context.platform;
  const localPathsById = new Map<string, string>();
  let connectionFailureCount = 0;

  const downloadBytes = sumBy(photos, ({ bytes }) => bytes);
  await assertFreeSpace(files, downloadBytes);
  await runStage(run, 'downloading', photos, async ({ id }) => {
    if (connectionFailureCount === MAX_CONSECUTIVE_CONNECTION_FAILURES) {
      return;
    }
    try {
      localPathsById.set(id, await downloadOriginal(context, id, run.signal));
      connectionFailureCount = 0;
    } catch (error) {
      run.signal.throwIfAborted();
      logger.logWarning(`Could not download photoId=${id} for an export`, error);
      if (getErrorCode(error) === 'needs_connection') {
        connectionFailureCount += 1;
      }
    }
  });
  return localPathsById;
}

/** Downloads the missing originals, then resolves to the photos whose original is on the phone. */
export async function collectOriginals(
  context: ServiceContext,
  run: ExportRun,
  photos: Photo[],
): Promise<LocalPhoto[]> {
  const { files } = context.platform;
  const remotePhotos: Photo[] = [];
  for (const photo of photos.filter(isStoredOnServer)) {
    // A `cloudOnly` photo's file can be released until `downloadOriginal` makes it `synced`.
    if (photo.syncState === 'cloudOnly' || (await findOriginal(files, photo)) === null) {
      remotePhotos.push(photo);
    }
  }
  const downloadedPathsById = canCallServer(context)
    ? await downloadOriginals(context, run, remotePhotos)
    : null;

  const localPhotos: LocalPhoto[] = [];
  for (const photo of photos) {
    const localPath = downloadedPathsById?.get(photo.id) ?? photo.localPath;
    if (localPath === null) {
      run.skippedPhotos.push({ photo, reason: 'notDownloaded' });
    } else if (await files.exists(resolvePath(files, localPath))) {
      localPhotos.push({ ...photo, localPath });
    } else {
      run.skippedPhotos.push({ photo, reason: 'unreadable' });
    }
  }
  if (localPhotos.length === 0) {
    throw new AppError('export_photos_unavailable', `All of photoCount=${photos.length} skipped`);
  }
  return localPhotos;
}

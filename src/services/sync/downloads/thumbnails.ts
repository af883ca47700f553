import { compact, without } from 'es-toolkit';

import { insertObsoletePaths } from '../../../database/obsoleteFileQueries';
import type { Executor } from '../../../database/openDatabase';
import { selectPhotoRows, updatePhotos } from '../../../database/photoQueries';
import { selectPhotoIdsWithoutThumbnail } from '../../../database/photoStorageQueries';
import { getIds } from '../../../domain/records';
import type { Unsubscribe } from '../../../platform/Unsubscribe';
import { deleteObsoleteFiles } from '../../library/photoRemoval';
import type { ServiceContext } from '../../ServiceContext';
import { canCallServer, canRunJobs } from '../syncConditions';
import { downloadFile } from './downloadFile';

const BATCH_SIZE = 6;
// More failures than this mean that the server or the disk is at fault, not single photos.
const MAX_BACKGROUND_FAILURE_COUNT = 24;

interface Thumbnail {
  photoId: string;
  path: string;
}

function isJpeg(bytes: Uint8Array): boolean {
  return bytes[0] === 0xff && bytes[1] === 0xd8 && bytes.at(-2) === 0xff && bytes.at(-1) === 0xd9;
}

/** The photos on screen come first. The others follow the same conditions as the jobs. */
async function selectNextBatch(context: ServiceContext): Promise<string[]> {
  const {
    database: { reader },
    syncRuntime,
  } = context;
  if (!canCallServer(context)) {
    return [];
  }
  const failedIds = [...syncRuntime.failedThumbnailIds];
  const requestedIds = getIds(syncRuntime.thumbnailRequests.getState());
  if (requestedIds.length > 0) {
    const photoIds = await selectPhotoIdsWithoutThumbnail(
      reader,
      requestedIds,
      failedIds,
      BATCH_SIZE,
    );
    if (photoIds.length > 0) {
      return photoIds;
    }
  }
  return canRunJobs(context) && failedIds.length < MAX_BACKGROUND_FAILURE_COUNT
    ? selectPhotoIdsWithoutThumbnail(reader, null, failedIds, BATCH_SIZE)
    : [];
}

async function fetchThumbnail(context: ServiceContext, photoId: string): Promise<Thumbnail | null> {
  const { files, logger } = context.platform;
  try {
    const path = await downloadFile(context, { photoId, size: 'thumbnail' }, async (filePath) =>
      isJpeg(await files.readFile(filePath)),
    );
    return { photoId, path };
  } catch (error) {
    logger.logWarning(`Could not download the thumbnail of photoId=${photoId}`, error);
    context.syncRuntime.failedThumbnailIds.add(photoId);
    return null;
  }
}

async function attachThumbnail(transaction: Executor, { photoId, path }: Thumbnail): Promise<void> {
  const [photo] = await selectPhotoRows(transaction, [photoId]);
  if (photo === undefined) {
    await insertObsoletePaths(transaction, [path]);
  } else {
    await updatePhotos(transaction, [photoId], { thumbnailPath: path });
  }
}

async function downloadBatch(context: ServiceContext, photoIds: string[]): Promise<void> {
  const thumbnails = await Promise.all(photoIds.map((id) => fetchThumbnail(context, id)));
  await context.database.runTransaction(async (transaction) => {
    for (const thumbnail of compact(thumbnails)) {
      await attachThumbnail(transaction, thumbnail);
    }
  });
  await deleteObsoleteFiles(context);
}

/** Downloads the thumbnails of pulled photos until none is missing. */
export function downloadThumbnails(context: ServiceContext): Promise<void> {
  return context.syncRuntime.thumbnailMutex.runExclusive(async () => {
    let photoIds = await selectNextBatch(context);
    while (photoIds.length > 0) {
      await downloadBatch(context, photoIds);
      photoIds = await selectNextBatch(context);
    }
  });
}

/** Puts the photo's thumbnail ahead of the others, until the returned function is called. */
export function requestThumbnail({ syncRuntime }: ServiceContext, photoId: string): Unsubscribe {
  const { thumbnailRequests } = syncRuntime;
  const request = { id: photoId };
  syncRuntime.failedThumbnailIds.delete(photoId);
  thumbnailRequests.setState((requests) => [...requests, request], true);
  return () => thumbnailRequests.setState((requests) => without(requests, request), true);
}

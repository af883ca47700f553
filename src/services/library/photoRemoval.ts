import { compact } from 'es-toolkit';

import {
  deleteObsoletePaths,
  insertObsoletePaths,
  selectObsoletePaths,
} from '../../database/obsoleteFileQueries';
import type { Executor } from '../../database/openDatabase';
import { deletePhotoRows, updatePhotos } from '../../database/photoQueries';
import { deletePhotoJobs } from '../../database/syncJobQueries';
import type { Photo } from '../../domain/photos/photo';
import { getIds } from '../../domain/records';
import type { ServiceContext } from '../ServiceContext';
import { resolvePath } from './photoPaths';

// A transaction only lists files as obsolete, so that a rollback leaves every photo whole.
// The caller runs deleteObsoleteFiles after the commit.

/** Removes rows, jobs, originals and thumbnails from this phone. */
export async function removePhotos(transaction: Executor, photos: Photo[]): Promise<void> {
  const paths = photos.flatMap(({ localPath, thumbnailPath }) => [localPath, thumbnailPath]);
  await insertObsoletePaths(transaction, compact(paths));
  await deletePhotoJobs(transaction, getIds(photos));
  await deletePhotoRows(transaction, getIds(photos));
}

/** Removes the originals of `cloudOnly` photos. Their thumbnails stay. */
export async function removeOriginals(transaction: Executor, photos: Photo[]): Promise<void> {
  await insertObsoletePaths(transaction, compact(photos.map(({ localPath }) => localPath)));
  await updatePhotos(transaction, getIds(photos), { localPath: null });
}

/** Never rejects: the next call tries the remaining files again. */
export async function deleteObsoleteFiles({ database, platform }: ServiceContext): Promise<void> {
  try {
    const paths = await selectObsoletePaths(database.reader);
    for (const path of paths) {
      await platform.files.deletePath(resolvePath(platform.files, path));
    }
    if (paths.length > 0) {
      await database.runTransaction((transaction) => deleteObsoletePaths(transaction, paths));
    }
  } catch (error) {
    platform.logger.logWarning('Could not delete the files in obsolete_files', error);
  }
}

import { eq, isNull, or } from 'drizzle-orm';

import { buildUploaderFields, type User } from '../domain/account/account';
import type { Photo } from '../domain/photos/photo';
import type { Executor } from './openDatabase';
import { PHOTO_COLUMNS } from './photoQueries';
import { folders, photos, syncJobs, syncNotices } from './schema';

/** Gives `user` the records that have no account yet, and writes their name on their photos. */
export async function assignLibraryToUser(executor: Executor, user: User): Promise<void> {
  await executor.update(folders).set({ ownerId: user.id }).where(isNull(folders.ownerId));
  await executor
    .update(photos)
    .set(buildUploaderFields(user))
    .where(or(isNull(photos.uploaderId), eq(photos.uploaderId, user.id)));
}

/** Includes the photos whose deletion waits for the server. */
export async function selectAllPhotoRows(executor: Executor): Promise<Photo[]> {
  return executor.select(PHOTO_COLUMNS).from(photos);
}

export async function deleteLibraryRows(executor: Executor): Promise<void> {
  for (const table of [folders, photos, syncJobs, syncNotices]) {
    await executor.delete(table);
  }
}

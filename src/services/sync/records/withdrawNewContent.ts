import { selectFolders } from '../../../database/folderQueries';
import type { Executor } from '../../../database/openDatabase';
import { selectPhotosInFolders } from '../../../database/photoQueries';
import { updateJobs } from '../../../database/syncJobQueries';
import {
  selectPendingFolderJobs,
  selectPendingPhotoJobs,
} from '../../../database/syncQueueQueries';
import { buildFolderTree, getDescendants } from '../../../domain/folders/folderTree';
import { isPendingUpload, isStoredOnServer } from '../../../domain/photos/photo';
import { getIds } from '../../../domain/records';
import { isMoveInto } from '../../../domain/sync/syncJob';
import type { ServiceContext } from '../../ServiceContext';
import { recoverPhotos } from '../recovery';

/**
 * Keeps what the waiting jobs would add out of a folder's subtree. Photos that have yet to upload
 * are recovered, and moves into the subtree are undone. Resolves to the count of those moves.
 */
export async function withdrawNewContent(
  context: ServiceContext,
  transaction: Executor,
  folderId: string,
): Promise<number> {
  // Leaving the folder out breaks a cycle that a waiting move can form with a pulled one.
  const otherFolders = (await selectFolders(transaction)).filter(({ id }) => id !== folderId);
  const folderIds = [folderId, ...getIds(getDescendants(buildFolderTree(otherFolders), folderId))];
  const photos = await selectPhotosInFolders(transaction, folderIds);
  await recoverPhotos(context, transaction, photos.filter(isPendingUpload));

  const jobs = [
    ...(await selectPendingFolderJobs(transaction, folderIds)),
    ...(await selectPendingPhotoJobs(transaction, getIds(photos.filter(isStoredOnServer)))),
  ];
  let undoneMoveCount = 0;
  for (const job of jobs) {
    const { change, state } = job;
    if (change !== null && isMoveInto(change, folderIds)) {
      // A request without changed fields edits nothing, and its reply restores the phone's record.
      await updateJobs(transaction, [job], { state, change: { ...change, changedFields: [] } });
      undoneMoveCount += 1;
    }
  }
  return undoneMoveCount;
}

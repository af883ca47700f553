import { partition } from 'es-toolkit';

import {
  deleteFolderRows,
  selectFolders,
  selectRemovedFolders,
} from '../../../database/folderQueries';
import type { Executor } from '../../../database/openDatabase';
import { selectPhotosInFolders } from '../../../database/photoQueries';
import { buildFolderTree, getDescendants } from '../../../domain/folders/folderTree';
import { isStoredOnServer } from '../../../domain/photos/photo';
import { getIds } from '../../../domain/records';
import type { ServiceContext } from '../../ServiceContext';
import { recoverPhotos } from '../recovery';

/**
 * Deletes the folders that pulls have marked as removed, with their local-only subfolders, and
 * recovers the photos in them that the server does not hold.
 */
export async function deleteRemovedFolders(
  context: ServiceContext,
  transaction: Executor,
): Promise<void> {
  const removedFolders = await selectRemovedFolders(transaction);
  if (removedFolders.length === 0) {
    return;
  }
  const otherFolders = (await selectFolders(transaction)).filter(
    (folder) => !folder.isRemovedOnServer,
  );
  const [localFolders, serverFolders] = partition(otherFolders, (folder) => folder.isLocalOnly);
  const localTree = buildFolderTree(localFolders);
  const folderIds = getIds(
    removedFolders.flatMap((folder) => [folder, ...getDescendants(localTree, folder.id)]),
  );
  const photos = await selectPhotosInFolders(transaction, folderIds);

  // A waiting job has put a server record here. The pull after its rollback finishes the removal.
  const parentIds = new Set(serverFolders.map(({ parentId }) => parentId));
  if (photos.some(isStoredOnServer) || folderIds.some((id) => parentIds.has(id))) {
    return;
  }
  await deleteFolderRows(transaction, folderIds);
  await recoverPhotos(context, transaction, photos);
}

import { partition } from 'es-toolkit';

import { deleteLibraryRows, selectAllPhotoRows } from '../../database/accountQueries';
import { writeAppState } from '../../database/appStateQueries';
import { saveFolders, selectFolderTree } from '../../database/folderQueries';
import type { Executor } from '../../database/openDatabase';
import { savePhotos } from '../../database/photoQueries';
import { selectPendingFolderJobs } from '../../database/syncQueueQueries';
import type { Folder } from '../../domain/folders/folder';
import { getDescendants, getSubtree } from '../../domain/folders/folderTree';
import { isFolderOwner, isUploader } from '../../domain/permissions';
import { isStoredOnServer, type Photo } from '../../domain/photos/photo';
import { getIds } from '../../domain/records';
import { findOrCreateDefaultFolder } from '../library/defaultFolders';
import { assignNewPhotoId, createNewIds, type NewIds } from '../library/newIds';
import { removePhotos } from '../library/photoRemoval';
import { getActor, type ServiceContext } from '../ServiceContext';

function buildLocalFolder(folder: Folder, newIds: NewIds): Folder {
  return {
    ...folder,
    id: newIds.get(folder.id) ?? folder.id,
    parentId: newIds.get(folder.parentId) ?? null,
    ownerId: null,
    isShared: false,
    crewCount: 0,
    hiddenAncestorCount: 0,
    isLocalOnly: true,
    isRemovedOnServer: false,
  };
}

function buildLocalPhoto(photo: Photo, newIds: NewIds): Photo {
  return {
    ...assignNewPhotoId(photo, newIds),
    folderId: newIds.get(photo.folderId) ?? photo.folderId,
    uploaderId: null,
    uploaderName: null,
    syncState: 'local',
  };
}

/** An unfinished pull can leave a photo outside the tree, and no later pull will bring it back. */
async function recoverOrphanedPhotos(
  context: ServiceContext,
  transaction: Executor,
  photos: Photo[],
): Promise<Photo[]> {
  const { foldersById } = await selectFolderTree(transaction);
  if (photos.every((photo) => foldersById.has(photo.folderId))) {
    return photos;
  }
  const { id: folderId } = await findOrCreateDefaultFolder(context, transaction, 'recovered');
  return photos.map((photo) => (foldersById.has(photo.folderId) ? photo : { ...photo, folderId }));
}

/** The folders that the server lacks, or holds in an older version. */
async function filterUnsentFolders(transaction: Executor, folders: Folder[]): Promise<Folder[]> {
  const jobs = await selectPendingFolderJobs(transaction, getIds(folders));
  const pendingIds = new Set(jobs.map(({ folderId }) => folderId));
  return folders.filter(({ id, isLocalOnly }) => isLocalOnly || pendingIds.has(id));
}

/**
 * Separates the library from its account. Each kept photo becomes `local`, in a copy of its
 * folder. Jobs, `cloudOnly` records and the pull cursor are dropped. With `keptUploaders` 'own' the
 * account still exists, so a folder without kept photos is dropped too, unless it is unsent.
 */
export async function detachLibrary(
  context: ServiceContext,
  transaction: Executor,
  keptUploaders: 'own' | 'all',
): Promise<void> {
  const actor = getActor(context);
  const [keptPhotos, droppedPhotos] = partition(await selectAllPhotoRows(transaction), (photo) => {
    const isDownloadedCopy = isStoredOnServer(photo) && !isUploader(actor, photo);
    const hasFile = photo.localPath !== null && photo.deletedAt === null;
    return hasFile && (keptUploaders === 'all' || !isDownloadedCopy);
  });
  const photos = await recoverOrphanedPhotos(context, transaction, keptPhotos);
  const tree = await selectFolderTree(transaction);
  const allFolders = getDescendants(tree, null);
  const ownFolders = allFolders.filter((folder) => isFolderOwner(actor, folder));
  const keptOwnFolders =
    keptUploaders === 'all' ? ownFolders : await filterUnsentFolders(transaction, ownFolders);
  const keptIds = new Set([...getIds(keptOwnFolders), ...photos.map(({ folderId }) => folderId)]);
  const folders = allFolders.filter((folder) =>
    getSubtree(tree, folder.id).some(({ id }) => keptIds.has(id)),
  );
  const newIds = createNewIds([...folders, ...photos]);

  await removePhotos(transaction, droppedPhotos);
  await deleteLibraryRows(transaction);
  await saveFolders(
    transaction,
    folders.map((folder) => buildLocalFolder(folder, newIds)),
  );
  await savePhotos(
    transaction,
    photos.map((photo) => buildLocalPhoto(photo, newIds)),
  );
  await writeAppState(transaction, 'syncCursor', null);
}

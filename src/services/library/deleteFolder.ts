import { v4 as createUuid } from 'uuid';

import { insertFolder, selectFolderTree, updateFolders } from '../../database/folderQueries';
import type { Executor } from '../../database/openDatabase';
import { selectPhotosInFolders, updatePhotos } from '../../database/photoQueries';
import { type DeleteScope, planDelete } from '../../domain/deleteScopes';
import type { Folder } from '../../domain/folders/folder';
import { type FolderTree, getChildren, getSubtree } from '../../domain/folders/folderTree';
import { getIds } from '../../domain/records';
import { getActor, type ServiceContext } from '../ServiceContext';
import { rewriteQueueForFolderDeletion } from './correctedMoves';
import { recordPhotoDeletion } from './deletePhotos';
import { getEditableFolder } from './editFolders';
import { recordFolderEdit } from './folderChanges';
import { deleteObsoleteFiles } from './photoRemoval';

export interface FolderDeletion {
  folderId: string;
  scope: DeleteScope;
  /** The photos that the confirmation counted. One that has arrived since then is kept. */
  confirmedPhotoIds: string[];
}

async function recordFolderDeletion(
  context: ServiceContext,
  transaction: Executor,
  folderId: string,
): Promise<void> {
  const now = context.platform.clock.getTime();
  await recordFolderEdit(transaction, folderId, { deletedAt: now }, now);
  await rewriteQueueForFolderDeletion(context, transaction, folderId);
}

/** Deletes the subtree's empty folders, deepest first. Resolves to whether `folder` was one. */
async function deleteEmptyFolders(
  context: ServiceContext,
  transaction: Executor,
  tree: FolderTree,
  folder: Folder,
): Promise<boolean> {
  let isEmpty = (await selectPhotosInFolders(transaction, [folder.id])).length === 0;
  for (const child of getChildren(tree, folder.id)) {
    const isChildDeleted = await deleteEmptyFolders(context, transaction, tree, child);
    isEmpty &&= isChildDeleted;
  }
  if (isEmpty) {
    await recordFolderDeletion(context, transaction, folder.id);
  }
  return isEmpty;
}

/**
 * Replaces each folder that holds only `local` content with a local-only copy, deepest first. A
 * copy has a new id, because the server never accepts a deleted id again. Resolves to the id of
 * `folder`'s copy, or null when the folder has to stay on the server.
 */
async function replaceWithLocalCopies(
  context: ServiceContext,
  transaction: Executor,
  tree: FolderTree,
  folder: Folder,
): Promise<string | null> {
  const children = getChildren(tree, folder.id);
  const childCopyIds: string[] = [];
  for (const child of children) {
    const childCopyId = await replaceWithLocalCopies(context, transaction, tree, child);
    if (childCopyId !== null) {
      childCopyIds.push(childCopyId);
    }
  }
  const photos = await selectPhotosInFolders(transaction, [folder.id]);
  if (
    childCopyIds.length < children.length ||
    photos.some(({ syncState }) => syncState !== 'local')
  ) {
    return null;
  }
  const copy = { ...folder, id: createUuid(), isLocalOnly: true, isShared: false, crewCount: 0 };
  await insertFolder(transaction, copy);
  await updateFolders(transaction, childCopyIds, { parentId: copy.id });
  await updatePhotos(transaction, getIds(photos), { folderId: copy.id });
  await recordFolderDeletion(context, transaction, folder.id);
  return copy.id;
}

/** Applies `scope` to the subtree. A folder stays while it holds a photo that was not deleted. */
export async function deleteFolder(
  context: ServiceContext,
  { folderId, scope, confirmedPhotoIds }: FolderDeletion,
): Promise<void> {
  await context.database.runTransaction(async (transaction) => {
    const tree = await selectFolderTree(transaction);
    const subtreePhotos = await selectPhotosInFolders(
      transaction,
      getIds(getSubtree(tree, folderId)),
    );
    const confirmedIds = new Set(confirmedPhotoIds);
    const confirmedPhotos = subtreePhotos.filter(({ id }) => confirmedIds.has(id));
    const { photos } = planDelete(scope, confirmedPhotos, tree, getActor(context));
    await recordPhotoDeletion(context, transaction, photos, scope);

    if (scope === 'device') {
      return;
    }
    const folder = getEditableFolder(context, tree, folderId);
    if (scope === 'both') {
      await deleteEmptyFolders(context, transaction, tree, folder);
    } else {
      await replaceWithLocalCopies(context, transaction, tree, folder);
    }
  });
  await deleteObsoleteFiles(context);
}

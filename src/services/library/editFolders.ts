import { v4 as createUuid } from 'uuid';

import { writeAppState } from '../../database/appStateQueries';
import { insertFolder, selectFolderTree } from '../../database/folderQueries';
import type { Executor } from '../../database/openDatabase';
import { AppError } from '../../domain/AppError';
import { buildNewFolder, buildSiteFields, type Folder } from '../../domain/folders/folder';
import { parseFolderName } from '../../domain/folders/folderName';
import { findMoveError, validatePlacement } from '../../domain/folders/folderPlacement';
import { type FolderTree, getFolder } from '../../domain/folders/folderTree';
import type { Site } from '../../domain/location/position';
import { canEditFolder } from '../../domain/permissions';
import { getActor, type ServiceContext } from '../ServiceContext';
import { rewriteQueueForFolderMove } from './correctedMoves';
import { queueFolderCreation, recordFolderEdit } from './folderChanges';

export interface NewFolder {
  parentId: string | null;
  name: string;
  site?: Site | null;
}

/** Throws unless the user may rename, re-site and delete the folder. */
export function getEditableFolder(
  context: ServiceContext,
  tree: FolderTree,
  folderId: string,
): Folder {
  const folder = getFolder(tree, folderId);
  if (!canEditFolder(getActor(context), folder)) {
    throw new AppError('owner_required', `folderId=${folderId} is shared by another user`);
  }
  return folder;
}

/** Validates and inserts a folder with its sync job. Resolves to the new id. */
export async function recordNewFolder(
  context: ServiceContext,
  transaction: Executor,
  { parentId, name, site = null }: NewFolder,
): Promise<string> {
  const tree = await selectFolderTree(transaction);
  const parent = parentId === null ? null : getFolder(tree, parentId);
  const folder: Folder = {
    ...buildNewFolder({
      id: createUuid(),
      parentId,
      name: parseFolderName(name),
      ownerId: parent?.ownerId ?? getActor(context).userId,
      isLocalOnly: true,
      createdAt: context.platform.clock.getTime(),
    }),
    ...buildSiteFields(site),
  };
  validatePlacement(tree, folder);
  await insertFolder(transaction, folder);
  if (!parent?.isLocalOnly) {
    await queueFolderCreation(transaction, folder.id);
  }
  return folder.id;
}

export function createFolder(context: ServiceContext, newFolder: NewFolder): Promise<string> {
  return context.database.runTransaction((transaction) =>
    recordNewFolder(context, transaction, newFolder),
  );
}

export function renameFolder(
  context: ServiceContext,
  folderId: string,
  input: string,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const name = parseFolderName(input);
    const tree = await selectFolderTree(transaction);
    validatePlacement(tree, { ...getEditableFolder(context, tree, folderId), name });
    await recordFolderEdit(transaction, folderId, { name }, context.platform.clock.getTime());
  });
}

/** A null `parentId` makes the folder a root. */
export function moveFolder(
  context: ServiceContext,
  folderId: string,
  parentId: string | null,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const tree = await selectFolderTree(transaction);
    const error = findMoveError(tree, getActor(context), folderId, parentId);
    if (error !== null) {
      throw error;
    }
    if (!getFolder(tree, folderId).isLocalOnly) {
      await queueFolderCreation(transaction, parentId);
    }
    await recordFolderEdit(transaction, folderId, { parentId }, context.platform.clock.getTime());
    await rewriteQueueForFolderMove(context, transaction, tree, folderId);
  });
}

/** A null `site` removes the site location. */
export function setFolderSite(
  context: ServiceContext,
  folderId: string,
  site: Site | null,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const folder = getEditableFolder(context, await selectFolderTree(transaction), folderId);
    await recordFolderEdit(
      transaction,
      folder.id,
      buildSiteFields(site),
      context.platform.clock.getTime(),
    );
    // A folder chosen by hand in the camera would otherwise override the new site.
    await writeAppState(transaction, 'folderChoice', null);
  });
}

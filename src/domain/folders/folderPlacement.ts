import type { Actor } from '../account/account';
import { AppError } from '../AppError';
import { isFolderOwner } from '../permissions';
import type { Folder } from './folder';
import { findFolderByName } from './folderName';
import {
  type FolderTree,
  getChildren,
  getDepth,
  getFolder,
  getFolderPath,
  getHeight,
} from './folderTree';

export const MAX_FOLDER_DEPTH = 5;

/** Where a new, renamed or moved folder would be. */
type FolderPlacement = Pick<Folder, 'id' | 'parentId' | 'name' | 'ownerId'>;

/** Checks for a cycle, the depth of the whole subtree and a name clash. */
export function findPlacementError(
  tree: FolderTree,
  { id, parentId, name, ownerId }: FolderPlacement,
): AppError | null {
  if (parentId !== null) {
    if (getFolderPath(tree, parentId).some((ancestor) => ancestor.id === id)) {
      return new AppError('folder_cycle', `parentId=${parentId} is inside id=${id}`);
    }
    const depth = getDepth(tree, parentId) + getHeight(tree, id);
    if (depth > MAX_FOLDER_DEPTH) {
      return new AppError(
        'folder_too_deep',
        `depth=${depth} exceeds MAX_FOLDER_DEPTH=${MAX_FOLDER_DEPTH}`,
        { maxDepth: MAX_FOLDER_DEPTH },
      );
    }
  }
  // A root that another user shares is listed beside the user's own, but is not their sibling.
  const siblings = getChildren(tree, parentId).filter(
    (sibling) => sibling.id !== id && sibling.ownerId === ownerId,
  );
  const duplicate = findFolderByName(siblings, name);
  if (duplicate !== undefined) {
    return new AppError('folder_name_taken', `sibling id=${duplicate.id} has the same name key`, {
      name: duplicate.name,
    });
  }
  return null;
}

export function validatePlacement(tree: FolderTree, placement: FolderPlacement): void {
  const error = findPlacementError(tree, placement);
  if (error !== null) {
    throw error;
  }
}

/** Says why the folder cannot move under `parentId`, or to the top level when that is null. */
export function findMoveError(
  tree: FolderTree,
  actor: Actor,
  folderId: string,
  parentId: string | null,
): AppError | null {
  const folder = getFolder(tree, folderId);
  if (!isFolderOwner(actor, folder)) {
    return new AppError('owner_required', `folderId=${folderId} belongs to another user`);
  }
  if (parentId !== null && !isFolderOwner(actor, getFolder(tree, parentId))) {
    return new AppError('folder_owner_mismatch', `parentId=${parentId} belongs to another user`);
  }
  return findPlacementError(tree, { ...folder, parentId });
}

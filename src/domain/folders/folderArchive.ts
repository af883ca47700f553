import type { Folder } from './folder';
import { type FolderTree, getChildren, getFolderPath } from './folderTree';

export function isArchived({ archivedAt }: Folder): boolean {
  return archivedAt !== null;
}

/** True when the folder or one of its ancestors is archived. */
export function isInArchive(tree: FolderTree, folderId: string): boolean {
  return getFolderPath(tree, folderId).some(isArchived);
}

export function getUnarchivedChildren<Node extends Folder>(
  tree: FolderTree<Node>,
  parentId: string | null,
): Node[] {
  return getChildren(tree, parentId).filter((child) => !isArchived(child));
}

export function listArchivedFolders<Node extends Folder>(tree: FolderTree<Node>): Node[] {
  return [...tree.foldersById.values()].filter(isArchived);
}

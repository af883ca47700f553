import { AppError } from '../AppError';
import type { Folder } from './folder';

/** Holds only the folders that are reachable from a root, so it has no orphan and no cycle. */
export interface FolderTree<Node extends Folder = Folder> {
  foldersById: Map<string, Node>;
  childrenByParentId: Map<string | null, Node[]>;
}

/** Siblings keep the order that they have in `folders`. */
export function buildFolderTree<Node extends Folder>(folders: Node[]): FolderTree<Node> {
  const tree: FolderTree<Node> = { foldersById: new Map(), childrenByParentId: new Map() };
  for (const folder of folders) {
    const siblings = getChildren(tree, folder.parentId);
    siblings.push(folder);
    tree.childrenByParentId.set(folder.parentId, siblings);
  }
  for (const folder of getDescendants(tree, null)) {
    tree.foldersById.set(folder.id, folder);
  }
  return tree;
}

export function getFolder<Node extends Folder>(tree: FolderTree<Node>, folderId: string): Node {
  const folder = tree.foldersById.get(folderId);
  if (folder === undefined) {
    throw new AppError('folder_not_found', `folderId=${folderId} is not in the tree`);
  }
  return folder;
}

/** A null `parentId` gives the root folders. */
export function getChildren<Node extends Folder>(
  tree: FolderTree<Node>,
  parentId: string | null,
): Node[] {
  return tree.childrenByParentId.get(parentId) ?? [];
}

/** Depth first, each parent before its children. A null `parentId` gives every folder. */
export function getDescendants<Node extends Folder>(
  tree: FolderTree<Node>,
  parentId: string | null,
): Node[] {
  const descendants: Node[] = [];

  function addSubtree(folder: Node): void {
    descendants.push(folder);
    getChildren(tree, folder.id).forEach(addSubtree);
  }

  getChildren(tree, parentId).forEach(addSubtree);
  return descendants;
}

/** The folder, then its descendants. */
export function getSubtree<Node extends Folder>(tree: FolderTree<Node>, folderId: string): Node[] {
  return [getFolder(tree, folderId), ...getDescendants(tree, folderId)];
}

/** From the root down to the folder itself. */
export function getFolderPath<Node extends Folder>(
  tree: FolderTree<Node>,
  folderId: string,
): Node[] {
  const folder = getFolder(tree, folderId);
  return folder.parentId === null ? [folder] : [...getFolderPath(tree, folder.parentId), folder];
}

/** A root folder of the user's own has depth 1. */
export function getDepth(tree: FolderTree, folderId: string): number {
  const { parentId, hiddenAncestorCount } = getFolder(tree, folderId);
  return 1 + (parentId === null ? hiddenAncestorCount : getDepth(tree, parentId));
}

/** A folder without subfolders has height 1. */
export function getHeight(tree: FolderTree, folderId: string): number {
  const childHeights = getChildren(tree, folderId).map((child) => getHeight(tree, child.id));
  return 1 + Math.max(0, ...childHeights);
}

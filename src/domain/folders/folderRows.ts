import type { Folder } from './folder';
import { getUnarchivedChildren } from './folderArchive';
import type { FolderTree } from './folderTree';

export interface FolderRow<Node extends Folder> {
  folder: Node;
  /** 0 for the folder that the rows start from. */
  level: number;
  isExpandable: boolean;
  isExpanded: boolean;
}

/** The folder's row, then those of the unarchived descendants that `expandedIds` reveals. */
export function listFolderRows<Node extends Folder>(
  tree: FolderTree<Node>,
  folder: Node,
  expandedIds: ReadonlySet<string>,
  level = 0,
): FolderRow<Node>[] {
  const children = getUnarchivedChildren(tree, folder.id);
  const isExpanded = expandedIds.has(folder.id);
  const descendantRows = isExpanded
    ? children.flatMap((child) => listFolderRows(tree, child, expandedIds, level + 1))
    : [];
  return [{ folder, level, isExpandable: children.length > 0, isExpanded }, ...descendantRows];
}

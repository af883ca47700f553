import { getUnarchivedChildren, listArchivedFolders } from '../../domain/folders/folderArchive';
import { type FolderRow, listFolderRows } from '../../domain/folders/folderRows';
import type { FolderSummary } from '../../domain/folders/folderSummary';
import type { FolderTree } from '../../domain/folders/folderTree';

export const ARCHIVE_KEY = 'archive';

export type JobListItem =
  | { type: 'heading'; key: string }
  | { type: 'archive'; key: string; folderCount: number; isExpanded: boolean }
  | { type: 'job' | 'subfolder'; key: string; row: FolderRow<FolderSummary>; isLast: boolean };

/** `expandedIds` holds folder ids, and ARCHIVE_KEY while the archive is open. */
export function listJobItems(
  tree: FolderTree<FolderSummary>,
  expandedIds: ReadonlySet<string>,
): JobListItem[] {
  function listCardItems(folder: FolderSummary): JobListItem[] {
    return listFolderRows(tree, folder, expandedIds).map((row, index, rows) => ({
      type: index === 0 ? 'job' : 'subfolder',
      key: row.folder.id,
      row,
      isLast: index === rows.length - 1,
    }));
  }

  const items = getUnarchivedChildren(tree, null).flatMap(listCardItems);
  if (items.length > 0) {
    items.unshift({ type: 'heading', key: 'heading' });
  }
  const archivedFolders = listArchivedFolders(tree);
  const isExpanded = expandedIds.has(ARCHIVE_KEY);
  if (archivedFolders.length > 0) {
    items.push({
      type: 'archive',
      key: ARCHIVE_KEY,
      folderCount: archivedFolders.length,
      isExpanded,
    });
  }
  return isExpanded ? items.concat(archivedFolders.flatMap(listCardItems)) : items;
}

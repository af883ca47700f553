import { getSearchTerms, getSearchKey } from '../searchText';
import type { Folder } from './folder';
import { type FolderTree, getFolderPath } from './folderTree';

// Unicode normalization is a native call on Hermes, too slow to repeat for every keystroke.
const searchKeysByFolder = new WeakMap<Folder, string>();

function getFolderSearchKey(folder: Folder): string {
  const searchKey = searchKeysByFolder.get(folder) ?? getSearchKey(folder.name);
  searchKeysByFolder.set(folder, searchKey);
  return searchKey;
}

/**
 * The folders, archived ones included, whose path contains every word of `query` and whose own
 * name contains at least one.
 */
export function searchFolders<Node extends Folder>(tree: FolderTree<Node>, query: string): Node[] {
  const terms = getSearchTerms(query);
  return [...tree.foldersById.values()]
    .filter((folder) => terms.some((term) => getFolderSearchKey(folder).includes(term)))
    .filter((folder) => {
      const pathKey = getFolderPath(tree, folder.id).map(getFolderSearchKey).join(' ');
      return terms.every((term) => pathKey.includes(term));
    });
}

/** Tells apart folders of the same name: "Kitchen Refit › Plumbing". */
export function formatFolderPath(tree: FolderTree, folderId: string): string {
  return getFolderPath(tree, folderId)
    .map(({ name }) => name)
    .join(' › ');
}

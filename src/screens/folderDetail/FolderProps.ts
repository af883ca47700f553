import type { FolderSummary } from '../../domain/folders/folderSummary';
import type { FolderTree } from '../../domain/folders/folderTree';

/** The open folder, and the tree that it is in. */
export interface FolderProps {
  tree: FolderTree<FolderSummary>;
  folder: FolderSummary;
}

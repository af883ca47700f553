import type { FolderSummary } from '../../domain/folderSummary';
import type { FolderTree } from '../../domain/folderTree';

/** The open folder, and the tree that it is in. */
export interface FolderProps {
  tree: FolderTree<FolderSummary>;
  folder: FolderSummary;
}

import { compact, maxBy } from 'es-toolkit';

import type { Photo } from '../photos/photo';
import type { Folder } from './folder';
import { buildFolderTree, getChildren } from './folderTree';

export interface PhotoTotals {
  photoCount: number;
  pendingUploadCount: number;
  /** The newest photo. */
  cover: Pick<Photo, 'id' | 'thumbnailPath' | 'takenAt' | 'utcOffsetMinutes'> | null;
}

/** A folder with the totals of its whole subtree. */
export interface FolderSummary extends Folder, PhotoTotals {}

const EMPTY_TOTALS: PhotoTotals = { photoCount: 0, pendingUploadCount: 0, cover: null };

function addTotals(first: PhotoTotals, second: PhotoTotals): PhotoTotals {
  return {
    photoCount: first.photoCount + second.photoCount,
    pendingUploadCount: first.pendingUploadCount + second.pendingUploadCount,
    cover: maxBy(compact([first.cover, second.cover]), ({ takenAt }) => takenAt) ?? null,
  };
}

function getLastActivityTime({ cover, createdAt }: FolderSummary): number {
  return cover?.takenAt ?? createdAt;
}

/** Adds each folder's own totals to its ancestors', and sorts the most recently active first. */
export function summarizeFolders(
  folders: Folder[],
  ownTotalsByFolderId: Map<string, PhotoTotals>,
): FolderSummary[] {
  const tree = buildFolderTree(folders);
  const summaries: FolderSummary[] = [];

  function summarizeSubtree(folder: Folder): PhotoTotals {
    const childTotals = getChildren(tree, folder.id).map(summarizeSubtree);
    const totals = childTotals.reduce(
      addTotals,
      ownTotalsByFolderId.get(folder.id) ?? EMPTY_TOTALS,
    );
    // A second spread takes several times as long, which shows at thousands of folders.
    const { photoCount, pendingUploadCount, cover } = totals;
    summaries.push({ photoCount, pendingUploadCount, cover, ...folder });
    return totals;
  }

  getChildren(tree, null).forEach(summarizeSubtree);
  return summaries.sort((a, b) => getLastActivityTime(b) - getLastActivityTime(a));
}

import { maxBy, sumBy } from 'es-toolkit';

import type { Folder } from './folder';
import { buildFolderTree, getChildren } from './folderTree';
import type { Photo } from './photo';

export interface PhotoTotals {
  photoCount: number;
  pendingUploadCount: number;
  /** The newest photo. */
  cover: Pick<Photo, 'id' | 'thumbnailPath' | 'takenAt' | 'utcOffsetMinutes'> | null;
}

/** A folder with the totals of its whole subtree. */
export interface FolderSummary extends Folder, PhotoTotals {}

function addTotals(totals: PhotoTotals[]): PhotoTotals {
  const covers = totals.flatMap(({ cover }) => cover ?? []);
  return {
    photoCount: sumBy(totals, ({ photoCount }) => photoCount),
    pendingUploadCount: sumBy(totals, ({ pendingUploadCount }) => pendingUploadCount),
    cover: maxBy(covers, ({ takenAt }) => takenAt) ?? null,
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
    const totals = addTotals(childTotals.concat(ownTotalsByFolderId.get(folder.id) ?? []));
    // A second spread takes several times as long, which shows at thousands of folders.
    const { photoCount, pendingUploadCount, cover } = totals;
    summaries.push({ photoCount, pendingUploadCount, cover, ...folder });
    return totals;
  }

  getChildren(tree, null).forEach(summarizeSubtree);
  return summaries.sort((a, b) => getLastActivityTime(b) - getLastActivityTime(a));
}

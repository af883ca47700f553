import { groupBy } from 'es-toolkit';

import { excludePairedPhotos, findPairs, type PhotoPair } from '../photos/pairs';
import type { ExportPhoto } from './exportContent';

/**
 * Returns the explicit pairs, then the n-th remaining Before with the n-th remaining After of each
 * folder. `photos` is oldest first, and no photo is in two pairs.
 */
export function findReportPairs<Item extends ExportPhoto>(photos: Item[]): PhotoPair<Item>[] {
  const pairs = findPairs(photos);
  const unpairedPhotos = excludePairedPhotos(photos, pairs);
  const beforesByFolderId = groupBy(
    unpairedPhotos.filter(({ tag }) => tag === 'before'),
    ({ folderId }) => folderId,
  );
  for (const after of unpairedPhotos.filter(({ tag }) => tag === 'after')) {
    const before = beforesByFolderId[after.folderId]?.shift();
    if (before !== undefined) {
      pairs.push({ before, after });
    }
  }
  return pairs;
}

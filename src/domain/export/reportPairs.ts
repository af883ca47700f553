import { groupBy } from 'es-toolkit';

import type { Photo } from '../photo';

export interface ReportPair {
  before: Photo;
  after: Photo;
}

/**
 * Returns the explicit pairs, then the n-th remaining Before with the n-th remaining After of each
 * folder. `photos` is oldest first, and no photo is in two pairs.
 */
export function findReportPairs(photos: Photo[]): ReportPair[] {
  const unpairedBeforesById = new Map<string | null, Photo>(
    photos.filter(({ tag }) => tag === 'before').map((photo) => [photo.id, photo]),
  );
  const unpairedAfters: Photo[] = [];
  const pairs: ReportPair[] = [];

  for (const after of photos.filter(({ tag }) => tag === 'after')) {
    const before = unpairedBeforesById.get(after.pairedPhotoId);
    if (before === undefined) {
      unpairedAfters.push(after);
    } else {
      unpairedBeforesById.delete(before.id);
      pairs.push({ before, after });
    }
  }

  const beforesByFolderId = groupBy([...unpairedBeforesById.values()], ({ folderId }) => folderId);
  for (const after of unpairedAfters) {
    const before = beforesByFolderId[after.folderId]?.shift();
    if (before !== undefined) {
      pairs.push({ before, after });
    }
  }
  return pairs;
}

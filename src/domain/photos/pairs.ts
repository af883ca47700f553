import type { Photo } from './photo';

export const PAIR_SIDES = ['before', 'after'] as const;
export type PairSide = (typeof PAIR_SIDES)[number];
export type PhotoPair<Item = Photo> = Record<PairSide, Item>;
export type PairingFields = Pick<Photo, 'id' | 'tag' | 'pairedPhotoId'>;

/**
 * An After photo is paired with the Before photo that its `pairedPhotoId` names, if that is among
 * `photos`. `photos` is oldest first: when two After photos name one Before, the older has it.
 */
export function findPairs<Item extends PairingFields>(photos: Item[]): PhotoPair<Item>[] {
  const unpairedBeforesById = new Map<string | null, Item>(
    photos.filter(({ tag }) => tag === 'before').map((photo) => [photo.id, photo]),
  );
  const pairs: PhotoPair<Item>[] = [];
  for (const after of photos.filter(({ tag }) => tag === 'after')) {
    const before = unpairedBeforesById.get(after.pairedPhotoId);
    if (before !== undefined) {
      unpairedBeforesById.delete(before.id);
      pairs.push({ before, after });
    }
  }
  return pairs;
}

export function excludePairedPhotos<Item extends PairingFields>(
  photos: Item[],
  pairs: PhotoPair<Item>[],
): Item[] {
  const pairedIds = new Set(pairs.flatMap(({ before, after }) => [before.id, after.id]));
  return photos.filter(({ id }) => !pairedIds.has(id));
}

/** `chosenPhoto` while it is unpaired, else the next one taken, else the first. */
export function selectGuidePhoto(
  unpairedBefores: Photo[],
  chosenPhoto: Photo | null,
): Photo | null {
  return (
    unpairedBefores.find(({ id }) => id === chosenPhoto?.id) ??
    unpairedBefores.find(({ takenAt }) => chosenPhoto !== null && takenAt >= chosenPhoto.takenAt) ??
    unpairedBefores[0] ??
    null
  );
}

import type { Photo } from './photo';

export const PAIR_SIDES = ['before', 'after'] as const;
export type PairSide = (typeof PAIR_SIDES)[number];
export type PhotoPair<Item = Photo> = Record<PairSide, Item>;
export type PairingFields = Pick<Photo, 'id' | 'tag' | 'pairedPhotoId'>;

/** The fields that the camera's Before guide shows. A folder can have thousands of candidates. */
export const GUIDE_PHOTO_FIELDS = [
  'id',
  'tag',
  'pairedPhotoId',
  'takenAt',
  'utcOffsetMinutes',
  'width',
  'height',
  'localPath',
  'thumbnailPath',
  'markup',
] as const;
export type GuidePhoto = Pick<Photo, (typeof GUIDE_PHOTO_FIELDS)[number]>;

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
  pairs: PhotoPair<PairingFields>[],
): Item[] {
  const pairedIds = new Set(pairs.flatMap(({ before, after }) => [before.id, after.id]));
  return photos.filter(({ id }) => !pairedIds.has(id));
}

/** `chosenPhoto` while it is unpaired, else the next one taken, else the first. */
export function selectGuidePhoto(
  unpairedBefores: GuidePhoto[],
  chosenPhoto: GuidePhoto | null,
): GuidePhoto | null {
  return (
    unpairedBefores.find(({ id }) => id === chosenPhoto?.id) ??
    unpairedBefores.find(({ takenAt }) => chosenPhoto !== null && takenAt >= chosenPhoto.takenAt) ??
    unpairedBefores[0] ??
    null
  );
}

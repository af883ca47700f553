import { v4 as createUuid } from 'uuid';

import type { Photo } from '../../domain/photos/photo';

/** New ids by previous id. A null reference has no entry. */
export type NewIds = Map<string | null, string>;

export function createNewIds(records: { id: string }[]): NewIds {
  return new Map(records.map(({ id }) => [id, createUuid()]));
}

/** Returns a photo that no server has seen, with the same files and the same pair. */
export function assignNewPhotoId(photo: Photo, newIds: NewIds): Photo {
  return {
    ...photo,
    id: newIds.get(photo.id) ?? photo.id,
    pairedPhotoId: newIds.get(photo.pairedPhotoId) ?? photo.pairedPhotoId,
    cloudPath: null,
    uploadedAt: null,
  };
}

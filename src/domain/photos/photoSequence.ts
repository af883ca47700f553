import type { Photo, TagFilter } from './photo';

/** The columns of a photo that an index holds, which are cheap to read for a whole folder. */
export type PhotoEntry = Pick<Photo, 'id' | 'takenAt' | 'tag' | 'syncState'>;

/** A viewed photo stays when it is retagged out of the filter, so a wrong tap can be undone. */
export function filterEntries(
  entries: PhotoEntry[],
  tagFilter: TagFilter,
  viewedIds: ReadonlySet<string>,
): PhotoEntry[] {
  return entries.filter(
    ({ id, tag }) => tagFilter === 'all' || tag === tagFilter || viewedIds.has(id),
  );
}

/**
 * The index of `photo` in `entries`, which are newest first. When its id is gone, it is the index
 * of the same shot under a new id, else of the next older photo, else of the oldest.
 */
export function findEntryIndex(
  entries: PhotoEntry[],
  photo: Pick<Photo, 'id' | 'takenAt'>,
): number {
  const index = entries.findIndex(({ id }) => id === photo.id);
  if (index !== -1) {
    return index;
  }
  const successorIndex = entries.findIndex(({ takenAt }) => takenAt <= photo.takenAt);
  return successorIndex === -1 ? entries.length - 1 : successorIndex;
}

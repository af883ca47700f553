import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import type { Photo } from '../../domain/photos/photo';
import { filterEntries, findEntryIndex } from '../../domain/photos/photoSequence';
import { getIds } from '../../domain/records';
import { queryKeys } from '../../hooks/queryKeys';
import { usePhotoEntries } from '../../hooks/usePhotos';
import { useServiceContext } from '../../hooks/useServiceContext';
import type { RootParamList } from '../../navigation/routes';
import { getPhotos } from '../../services/library/readLibrary';

/** The rows that are read on each side of the current photo. */
const WINDOW_RADIUS = 2;

export interface AdjacentPhotos {
  previousPhoto: Photo | undefined;
  nextPhoto: Photo | undefined;
  selectPhoto: (photo: Photo) => void;
}

interface PhotoSequence extends AdjacentPhotos {
  /** Null until the first photo is read. A removed photo stays until its successor is read. */
  photo: Photo | null;
  index: number;
  photoCount: number;
  isEmpty: boolean;
  /** The last photo that left the folder while it was on screen. */
  removedPhotoId: string | null;
  error: Error | null;
  refetch: () => unknown;
}

/** Steps through a folder of any size: it reads the folder's index and five whole rows. */
export function usePhotoSequence({
  photoId,
  folderId,
  tagFilter,
}: RootParamList['PhotoViewer']): PhotoSequence {
  const context = useServiceContext();
  const [photo, setPhoto] = useState<Photo | null>(null);
  const [removedPhotoId, setRemovedPhotoId] = useState<string | null>(null);
  const [viewedIds, setViewedIds] = useState<ReadonlySet<string>>(new Set([photoId]));

  const entriesQuery = usePhotoEntries(folderId);
  const entries = useMemo(
    () => filterEntries(entriesQuery.data ?? [], tagFilter, viewedIds),
    [entriesQuery.data, tagFilter, viewedIds],
  );
  const index = findEntryIndex(entries, photo ?? { id: photoId, takenAt: Infinity });
  const windowIds = getIds(
    entries.slice(Math.max(0, index - WINDOW_RADIUS), index + WINDOW_RADIUS + 1),
  );
  const windowQuery = useQuery({
    queryKey: queryKeys.photoWindow(windowIds),
    queryFn: () => getPhotos(context, windowIds),
    placeholderData: keepPreviousData,
    // A revisited window must not show the rows from before an edit.
    gcTime: 0,
  });

  function findPhotoAt(entryIndex: number): Photo | undefined {
    return windowQuery.data?.find(({ id }) => id === entries[entryIndex]?.id);
  }

  function selectPhoto(selectedPhoto: Photo): void {
    setPhoto(selectedPhoto);
    setViewedIds((ids) => new Set(ids).add(selectedPhoto.id));
  }

  // "Back up" changes a photo's id but not its capture time.
  if (photo !== null && photo.takenAt !== entries[index]?.takenAt && photo.id !== removedPhotoId) {
    setRemovedPhotoId(photo.id);
  }
  const latestPhoto = findPhotoAt(index);
  if (latestPhoto !== undefined && latestPhoto !== photo) {
    selectPhoto(latestPhoto);
  }

  return {
    photo,
    index,
    photoCount: entries.length,
    isEmpty: entriesQuery.isSuccess && entries.length === 0,
    removedPhotoId,
    previousPhoto: findPhotoAt(index - 1),
    nextPhoto: findPhotoAt(index + 1),
    selectPhoto,
    error: entriesQuery.error ?? windowQuery.error,
    refetch: entriesQuery.isError ? entriesQuery.refetch : windowQuery.refetch,
  };
}

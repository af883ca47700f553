import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { PhotoCursor, PhotoList } from '../database/photoListQueries';
import type { Photo, TagFilter } from '../domain/photos/photo';
import type { PhotoEntry } from '../domain/photos/photoSequence';
import {
  getPhotoPage,
  getPhotos,
  getTagCounts,
  listPhotoEntries,
  listPhotoIds,
  listSubtreePhotos,
  type PhotoPage,
} from '../services/library/readLibrary';
import { queryKeys } from './queryKeys';
import { useServiceContext } from './useServiceContext';

function flattenPages({ pages }: InfiniteData<PhotoPage>): Photo[] {
  return pages.flatMap(({ photos }) => photos);
}

export const PHOTO_PAGING = {
  initialPageParam: null as PhotoCursor | null,
  getNextPageParam: ({ nextCursor }: PhotoPage) => nextCursor,
  select: flattenPages,
};

export function usePhotoPages(list: PhotoList): UseInfiniteQueryResult<Photo[]> {
  const context = useServiceContext();
  return useInfiniteQuery({
    ...PHOTO_PAGING,
    queryKey: queryKeys.photoPages(list),
    queryFn: ({ pageParam }) => getPhotoPage(context, list, pageParam),
    // A covered grid would otherwise read all its pages again after each shot and each upload.
    enabled: useIsFocused(),
  });
}

export function usePhotoIds(list: PhotoList): UseQueryResult<string[]> {
  const context = useServiceContext();
  return useQuery({
    queryKey: queryKeys.photoIds(list),
    queryFn: () => listPhotoIds(context, list),
    enabled: useIsFocused(),
  });
}

export function usePhotoEntries(folderId: string): UseQueryResult<PhotoEntry[]> {
  const context = useServiceContext();
  return useQuery({
    queryKey: queryKeys.photoEntries(folderId),
    queryFn: () => listPhotoEntries(context, folderId),
    // A list from an earlier visit could lack the photo that is being opened.
    gcTime: 0,
  });
}

export function usePhotos(photoIds: string[]): UseQueryResult<Photo[]> {
  const context = useServiceContext();
  return useQuery({
    queryKey: queryKeys.photos(photoIds),
    queryFn: () => getPhotos(context, photoIds),
  });
}

export function useSubtreePhotos(folderId: string): UseQueryResult<Photo[]> {
  const context = useServiceContext();
  return useQuery({
    queryKey: queryKeys.subtreePhotos(folderId),
    queryFn: () => listSubtreePhotos(context, folderId),
  });
}

export function useTagCounts(folderId: string): UseQueryResult<Record<TagFilter, number>> {
  const context = useServiceContext();
  return useQuery({
    queryKey: queryKeys.tagCounts(folderId),
    queryFn: () => getTagCounts(context, folderId),
  });
}

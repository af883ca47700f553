import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { Photo } from '../../domain/photos/photo';
import { queryKeys } from '../../hooks/queryKeys';
import { PHOTO_PAGING } from '../../hooks/usePhotos';
import { useServiceContext } from '../../hooks/useServiceContext';
import { searchNotes } from '../../services/library/readLibrary';

/** Keeps the last results on screen while the next keystroke's are read. */
export function useNoteSearch(query: string): UseInfiniteQueryResult<Photo[]> {
  const context = useServiceContext();
  return useInfiniteQuery({
    ...PHOTO_PAGING,
    queryKey: queryKeys.noteSearch(query),
    queryFn: ({ pageParam }) => searchNotes(context, query, pageParam),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

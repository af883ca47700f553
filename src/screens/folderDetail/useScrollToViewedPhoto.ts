import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type RefObject, useEffect } from 'react';

import type { PhotoList } from '../../database/photoListQueries';
import { loadNextPage } from '../../hooks/loadNextPage';
import { usePhotoIds } from '../../hooks/usePhotos';
import type { ScreenProps } from '../../navigation/routes';
import type { GridItem } from './gridItems';

/** After the user has paged through the viewer, brings the last photo's row on screen. */
export function useScrollToViewedPhoto(
  listRef: RefObject<FlashListRef<GridItem> | null>,
  list: PhotoList,
  pages: UseInfiniteQueryResult,
  items: GridItem[],
): void {
  const navigation = useNavigation<ScreenProps<'FolderDetail'>['navigation']>();
  const { viewedPhotoId } = useRoute<ScreenProps<'FolderDetail'>['route']>().params;
  const isFocused = useIsFocused();
  const { data: listedIds } = usePhotoIds(list);

  useEffect(() => {
    const grid = listRef.current;
    if (!isFocused || viewedPhotoId === undefined || grid === null || pages.isFetching) {
      return;
    }
    const index = items.findIndex(
      ({ type, photos }) => type === 'row' && photos.some(({ id }) => id === viewedPhotoId),
    );
    if (index === -1 && pages.hasNextPage && !pages.isError && listedIds?.includes(viewedPhotoId)) {
      void loadNextPage(pages);
      return;
    }
    if (index !== -1) {
      const { startIndex, endIndex } = grid.computeVisibleIndices();
      if (index < startIndex || index > endIndex) {
        void grid.scrollToIndex({ index, viewPosition: 0.5 });
      }
    }
    navigation.setParams({ viewedPhotoId: undefined });
  }, [listRef, navigation, isFocused, viewedPhotoId, listedIds, pages, items]);
}

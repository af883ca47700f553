import { useRoute } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { range } from 'es-toolkit';
import { type ReactElement, useCallback, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { ErrorState } from '../../components/ErrorState';
import { ScreenList } from '../../components/ScreenList';
import { Skeleton } from '../../components/Skeleton';
import { useRefreshControl } from '../../components/useRefreshControl';
import type { PhotoList } from '../../database/photoListQueries';
import type { Photo } from '../../domain/photos/photo';
import { loadNextPage } from '../../hooks/loadNextPage';
import { usePhotoPages } from '../../hooks/usePhotos';
import { useAppNavigation } from '../../navigation/routes';
import { GUTTER } from '../../theme/metrics';
import { DayHeading } from './DayHeading';
import { type GridItem, listGridItems } from './gridItems';
import { PhotoTile } from './PhotoTile';
import type { PhotoSelection } from './usePhotoSelection';
import { useScrollToViewedPhoto } from './useScrollToViewedPhoto';

const MIN_COLUMN_COUNT = 3;
const MAX_TILE_WIDTH = 160;

interface PhotoGridProps {
  list: PhotoList;
  selection: PhotoSelection;
  header: ReactElement;
  emptyState: ReactElement;
}

export function PhotoGrid({ list, selection, header, emptyState }: PhotoGridProps): ReactElement {
  const { folderId, tagFilter } = list;
  const navigation = useAppNavigation();
  const gridRouteKey = useRoute().key;
  const listRef = useRef<FlashListRef<GridItem>>(null);
  const refreshControl = useRefreshControl();
  const pages = usePhotoPages(list);
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.ceil(useSafeAreaFrame().width / MAX_TILE_WIDTH),
  );
  const items = useMemo(
    () => listGridItems(pages.data ?? [], columnCount),
    [pages.data, columnCount],
  );
  useScrollToViewedPhoto(listRef, list, pages, items);

  const openPhoto = useCallback(
    (photoId: string) =>
      navigation.navigate('PhotoViewer', { photoId, folderId, tagFilter, gridRouteKey }),
    [navigation, folderId, tagFilter, gridRouteKey],
  );

  function renderTile(photo: Photo): ReactElement {
    return (
      <PhotoTile
        photo={photo}
        isSelected={selection.isActive ? selection.isSelected(photo.id) : undefined}
        onPress={selection.isActive ? selection.togglePhoto : openPhoto}
        onLongPress={selection.togglePhoto}
      />
    );
  }

  function renderItem({ item }: { item: GridItem }): ReactElement {
    if (item.type === 'day') {
      return (
        <DayHeading captureTime={item.captureTime} photos={item.photos} selection={selection} />
      );
    }
    // Cells are keyed by column, so that a recycled row keeps its image views.
    return (
      <View style={styles.row}>
        {range(columnCount).map((columnIndex) => (
          <View key={columnIndex} style={styles.cell}>
            {item.photos[columnIndex] && renderTile(item.photos[columnIndex])}
          </View>
        ))}
      </View>
    );
  }

  return (
    <ScreenList
      listRef={listRef}
      data={items}
      renderItem={renderItem}
      refreshControl={refreshControl}
      onEndReached={() => void loadNextPage(pages)}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View style={styles.placeholder}>
          {pages.isPending && <Skeleton rowCount={2} rowHeight={110} columnCount={columnCount} />}
          {pages.isSuccess && emptyState}
        </View>
      }
      ListFooterComponent={
        pages.isError ? <ErrorState error={pages.error} onRetry={pages.refetch} /> : null
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4, paddingHorizontal: GUTTER, paddingBottom: 4 },
  cell: { flex: 1 },
  placeholder: { paddingHorizontal: GUTTER, paddingTop: 36 },
});

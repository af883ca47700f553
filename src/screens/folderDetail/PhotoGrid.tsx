import { range } from 'es-toolkit';
import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { ErrorState } from '../../components/ErrorState';
import { ListHeading, ScreenList } from '../../components/ScreenList';
import { Skeleton } from '../../components/Skeleton';
import { useRefreshControl } from '../../components/useRefreshControl';
import type { PhotoList } from '../../database/photoListQueries';
import type { Photo } from '../../domain/photos/photo';
import { loadNextPage } from '../../hooks/loadNextPage';
import { useFormatters } from '../../hooks/useFormatters';
import { usePhotoPages } from '../../hooks/usePhotos';
import { useAppNavigation } from '../../navigation/routes';
import { GUTTER } from '../../theme/metrics';
import { type GridItem, listGridItems } from './gridItems';
import { PhotoTile } from './PhotoTile';
import type { PhotoSelection } from './usePhotoSelection';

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
  const { formatDayHeading } = useFormatters();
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

  const openPhoto = useCallback(
    (photoId: string) => navigation.navigate('PhotoViewer', { photoId, folderId, tagFilter }),
    [navigation, folderId, tagFilter],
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
      return <ListHeading title={formatDayHeading(item.captureTime)} />;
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

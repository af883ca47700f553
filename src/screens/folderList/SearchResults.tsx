import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSegment } from '../../components/CardSegment';
import { describeFolderWithPath } from '../../components/describeFolder';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { FolderCover } from '../../components/FolderCover';
import { ListRow } from '../../components/ListRow';
import { PhotoThumbnail } from '../../components/PhotoThumbnail';
import { ListHeading, ScreenList } from '../../components/ScreenList';
import { Text } from '../../components/Text';
import { formatFolderPath, searchFolders } from '../../domain/folders/folderSearch';
import type { FolderSummary } from '../../domain/folders/folderSummary';
import type { FolderTree } from '../../domain/folders/folderTree';
import type { Photo } from '../../domain/photos/photo';
import { getSearchExcerpt } from '../../domain/searchText';
import { loadNextPage } from '../../hooks/loadNextPage';
import { useAppNavigation } from '../../navigation/routes';
import { listSearchItems, type SearchItem } from './searchItems';
import { useNoteSearch } from './useNoteSearch';

const THUMBNAIL_SIZE = 48;

interface SearchResultsProps {
  tree: FolderTree<FolderSummary>;
  query: string;
}

export function SearchResults({ tree, query }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const notes = useNoteSearch(query);
  const items = useMemo(() => {
    // The notes and the tree can have been read on either side of a commit.
    const photos = notes.data?.filter(({ folderId }) => tree.foldersById.has(folderId)) ?? [];
    return listSearchItems(searchFolders(tree, query), photos);
  }, [tree, query, notes.data]);

  function renderFolder(folder: FolderSummary): ReactElement {
    return (
      <ListRow
        leading={<FolderCover folder={folder} size={THUMBNAIL_SIZE} />}
        title={folder.name}
        subtitle={describeFolderWithPath(t, tree, folder)}
        onPress={() => navigation.navigate('FolderDetail', { folderId: folder.id })}
      />
    );
  }

  function renderPhoto(photo: Photo): ReactElement {
    const { id: photoId, folderId, note } = photo;
    return (
      <ListRow
        leading={<PhotoThumbnail photo={photo} size={THUMBNAIL_SIZE} />}
        title={formatFolderPath(tree, folderId)}
        onPress={() => navigation.navigate('PhotoViewer', { photoId, folderId, tagFilter: 'all' })}
      >
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {getSearchExcerpt(note, query)}
        </Text>
      </ListRow>
    );
  }

  function renderItem({ item }: { item: SearchItem }): ReactElement {
    if (item.type === 'heading') {
      return <ListHeading title={t(`folderList.search.${item.key}`)} />;
    }
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        {item.type === 'folder' ? renderFolder(item.folder) : renderPhoto(item.photo)}
      </CardSegment>
    );
  }

  return (
    <ScreenList
      data={items}
      renderItem={renderItem}
      onEndReached={() => void loadNextPage(notes)}
      ListEmptyComponent={
        notes.isSuccess ? (
          <EmptyState
            icon={SearchX}
            title={t('folderList.search.emptyTitle')}
            message={t('folderList.search.emptyMessage')}
          />
        ) : null
      }
      ListFooterComponent={
        notes.isError ? <ErrorState error={notes.error} onRetry={notes.refetch} /> : null
      }
    />
  );
}

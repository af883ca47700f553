import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CameraButton } from '../../components/CameraButton';
import { FloatingBar } from '../../components/FloatingBar';
import type { TagFilter } from '../../domain/photos/photo';
import { useTagCounts } from '../../hooks/usePhotos';
import { useAppNavigation } from '../../navigation/routes';
import { GAP, GUTTER } from '../../theme/metrics';
import { FolderHeader } from './FolderHeader';
import { FolderOverview } from './FolderOverview';
import type { FolderProps } from './FolderProps';
import { NoPhotosState } from './NoPhotosState';
import { PhotoGrid } from './PhotoGrid';
import { SelectionActions } from './SelectionActions';
import { SelectionHeader } from './SelectionHeader';
import { TagFilterControl } from './TagFilterControl';
import { usePhotoSelection } from './usePhotoSelection';

export function FolderContent({ tree, folder }: FolderProps): ReactElement {
  const navigation = useAppNavigation();
  const { data: tagCounts } = useTagCounts(folder.id);
  const [chosenFilter, setChosenFilter] = useState<TagFilter>('all');
  const hasPhotos = tagCounts !== undefined && tagCounts.all > 0;
  const list = { folderId: folder.id, tagFilter: hasPhotos ? chosenFilter : 'all' };
  const selection = usePhotoSelection(list);

  return (
    <>
      {selection.isActive ? (
        <SelectionHeader selection={selection} />
      ) : (
        <FolderHeader
          tree={tree}
          folder={folder}
          onSelect={hasPhotos ? selection.startSelection : undefined}
        />
      )}
      <PhotoGrid
        list={list}
        selection={selection}
        header={
          <View style={styles.header}>
            {/* Removing the overview for a selection would move every photo. */}
            <View
              aria-hidden={selection.isActive}
              collapsable={false}
              style={[styles.overview, selection.isActive && styles.inactive]}
            >
              <FolderOverview tree={tree} folder={folder} />
            </View>
            {hasPhotos && (
              <TagFilterControl
                counts={tagCounts}
                value={list.tagFilter}
                onChange={setChosenFilter}
              />
            )}
          </View>
        }
        emptyState={
          <NoPhotosState
            folder={folder}
            tagFilter={list.tagFilter}
            onShowAll={() => setChosenFilter('all')}
          />
        }
      />
      <FloatingBar>
        {selection.isActive ? (
          <SelectionActions
            folder={folder}
            photoIds={selection.photoIds}
            onDone={selection.endSelection}
          />
        ) : (
          <CameraButton onPress={() => navigation.navigate('Camera', { folderId: folder.id })} />
        )}
      </FloatingBar>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: GAP, paddingHorizontal: GUTTER },
  overview: { gap: GAP },
  inactive: { opacity: 0.45, pointerEvents: 'none' },
});

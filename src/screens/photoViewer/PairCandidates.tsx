import { useQuery } from '@tanstack/react-query';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { usePhotoLabel } from '../../components/photo/usePhotoLabel';
import { PhotoThumbnail } from '../../components/PhotoThumbnail';
import { Skeleton } from '../../components/Skeleton';
import { TagChip } from '../../components/TagChip';
import { Touchable } from '../../components/Touchable';
import type { PairSide } from '../../domain/photos/pairs';
import type { Photo } from '../../domain/photos/photo';
import { queryKeys } from '../../hooks/queryKeys';
import { useServiceContext } from '../../hooks/useServiceContext';
import { listPairCandidates } from '../../services/library/pairPhotos';
import { GUTTER } from '../../theme/metrics';

const COLUMN_COUNT = 3;
const TILE_PADDING = 3;

interface PairCandidatesProps {
  photo: Photo;
  /** The side that the chosen photo takes. */
  side: PairSide;
  onSelect: (photoId: string) => void;
}

export function PairCandidates({ photo, side, onSelect }: PairCandidatesProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const getPhotoLabel = usePhotoLabel();
  const { data, error, refetch } = useQuery({
    queryKey: queryKeys.pairCandidates(photo.folderId, side),
    queryFn: () => listPairCandidates(context, photo.folderId, side),
    gcTime: 0,
  });

  if (error !== null) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  return (
    <FlatList
      data={data?.filter(({ id }) => id !== photo.id)}
      numColumns={COLUMN_COUNT}
      contentContainerStyle={styles.grid}
      ListEmptyComponent={
        data === undefined ? (
          <Skeleton rowCount={1} rowHeight={112} />
        ) : (
          <EmptyState
            icon={Images}
            title={t(`compare.pair.empty.${side}`)}
            message={t(`compare.pair.emptyHint.${side}`)}
          />
        )
      }
      renderItem={({ item: candidate }) => (
        <Touchable
          aria-label={getPhotoLabel(candidate)}
          style={styles.tile}
          onPress={() => onSelect(candidate.id)}
        >
          <PhotoThumbnail photo={candidate}>
            <View style={styles.tag}>
              <TagChip tag={candidate.tag} />
            </View>
          </PhotoThumbnail>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: GUTTER - TILE_PADDING, paddingBottom: GUTTER },
  tile: { width: `${100 / COLUMN_COUNT}%`, padding: TILE_PADDING },
  tag: { position: 'absolute', top: 6, left: 6 },
});

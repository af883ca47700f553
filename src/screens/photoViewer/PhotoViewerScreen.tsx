import { CommonActions } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { MediaHeader } from '../../components/photo/MediaHeader';
import { PhotoPlaceholder } from '../../components/photo/PhotoPlaceholder';
import { Screen } from '../../components/Screen';
import { useFolderTree } from '../../hooks/useFolderTree';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { useShowToast } from '../../hooks/useShowToast';
import type { ScreenProps } from '../../navigation/routes';
import { usePhotoSequence } from './usePhotoSequence';
import { type OpenSheet, ViewerSheet } from './ViewerSheet';
import { ViewerStage } from './ViewerStage';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const folder = useFolderTree().data?.foldersById.get(route.params.folderId);
  const sequence = usePhotoSequence(route.params);
  const { photo, index, photoCount, isEmpty, removedPhotoId } = sequence;
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const expectedRemovalId = useRef<string>(null);

  // Another photo must not replace the one on screen unannounced.
  useEffect(() => {
    if (removedPhotoId !== null && removedPhotoId !== expectedRemovalId.current) {
      showToast(t('viewer.removedElsewhere'), 'warning');
    }
  }, [removedPhotoId, showToast, t]);

  const { gridRouteKey } = route.params;
  const viewedPhotoId = photo?.id;
  useEffect(() => {
    if (gridRouteKey !== undefined) {
      navigation.dispatch({ ...CommonActions.setParams({ viewedPhotoId }), source: gridRouteKey });
    }
  }, [navigation, gridRouteKey, viewedPhotoId]);

  useGoBackWhen(isEmpty);

  // The list can change before or after the sheet reports that it has removed its photo.
  function changeSheet(newSheet: OpenSheet | null): void {
    const canRemove = newSheet?.action === 'move' || newSheet?.action === 'delete';
    expectedRemovalId.current = canRemove ? newSheet.photo.id : null;
    setSheet(newSheet);
  }

  function expectRemoval(photoId: string): void {
    expectedRemovalId.current = photoId;
  }

  return (
    <Screen>
      <MediaHeader
        title={folder?.name ?? t('viewer.title')}
        subtitle={
          photoCount > 0 ? t('viewer.position', { position: index + 1, photoCount }) : undefined
        }
        exitKind="back"
        onExit={navigation.goBack}
      >
        {photo !== null && (
          <IconButton
            variant="media"
            icon={Share}
            label={t('viewer.send.action')}
            onPress={() => changeSheet({ action: 'send', photo })}
          />
        )}
      </MediaHeader>
      {photo === null ? (
        <PhotoPlaceholder error={sequence.error} onRetry={sequence.refetch} />
      ) : (
        <ViewerStage
          photo={photo}
          adjacentPhotos={sequence}
          onAction={(action) => changeSheet({ action, photo })}
        />
      )}
      {sheet !== null && (
        <ViewerSheet {...sheet} onRemoved={expectRemoval} onClose={() => changeSheet(null)} />
      )}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TagSheet } from '../../components/sheets/TagSheet';
import type { PhotoTag } from '../../domain/photos/photo';
import { useGuardedMutation } from '../../hooks/useGuardedMutation';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useShowToast } from '../../hooks/useShowToast';
import { tagPhotos } from '../../services/library/editPhotos';

interface TagPhotosSheetProps {
  photoIds: string[];
  onTagged: () => void;
  onClose: () => void;
}

export function TagPhotosSheet({ photoIds, onTagged, onClose }: TagPhotosSheetProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const showToast = useShowToast();
  const count = photoIds.length;
  const tagging = useGuardedMutation({
    mutationFn: (tag: PhotoTag) => tagPhotos(context, photoIds, tag),
    onSuccess: () => {
      showToast(t('folderDetail.selection.tagged', { count }));
      onTagged();
    },
  });

  return (
    <TagSheet
      title={t('folderDetail.selection.tagTitle', { count })}
      onSelect={tagging.mutate}
      onClose={onClose}
    />
  );
}

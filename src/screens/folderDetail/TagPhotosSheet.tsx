import { useMutation } from '@tanstack/react-query';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../components/sheets/OptionSheet';
import { PHOTO_TAGS, type PhotoTag } from '../../domain/photo';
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
  const tagging = useMutation({
    mutationFn: (tag: PhotoTag) => tagPhotos(context, photoIds, tag),
    onSuccess: () => {
      showToast(t('folderDetail.selection.tagged', { count }));
      onTagged();
    },
  });

  return (
    <OptionSheet
      title={t('folderDetail.selection.tagTitle', { count })}
      options={PHOTO_TAGS.map((tag) => ({
        icon: Tag,
        tone: tag === 'none' ? 'neutral' : tag,
        title: t(`common.tags.${tag}`),
        onPress: () => tagging.mutate(tag),
      }))}
      onClose={onClose}
    />
  );
}

import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PHOTO_TAGS, type PhotoTag } from '../../domain/photos/photo';
import { OptionSheet } from './OptionSheet';

interface TagSheetProps {
  title: string;
  subtitle?: string;
  selectedTag?: PhotoTag;
  onSelect: (tag: PhotoTag) => void;
  onClose: () => void;
}

export function TagSheet({ selectedTag, onSelect, ...sheetProps }: TagSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <OptionSheet
      {...sheetProps}
      options={PHOTO_TAGS.map((tag) => ({
        icon: Tag,
        tone: tag === 'none' ? 'neutral' : tag,
        title: t(`common.tags.${tag}`),
        isSelected: selectedTag && tag === selectedTag,
        onPress: () => onSelect(tag),
      }))}
    />
  );
}

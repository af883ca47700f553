import Tag from 'lucide-react-native/icons/tag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { TagSheet } from '../../components/sheets/TagSheet';
import type { PhotoTag } from '../../domain/photos/photo';

interface DefaultTagRowProps {
  tag: PhotoTag;
  onChange: (tag: PhotoTag) => void;
}

export function DefaultTagRow({ tag: selectedTag, onChange }: DefaultTagRowProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <ListRow
        icon={Tag}
        tone="warning"
        title={t('settings.defaultTag')}
        value={t(`common.tags.${selectedTag}`)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <TagSheet
          title={t('settings.defaultTag')}
          subtitle={t('settings.defaultTagSubtitle')}
          selectedTag={selectedTag}
          onSelect={onChange}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

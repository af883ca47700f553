import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/SegmentedControl';
import { PHOTO_TAGS, type TagFilter } from '../../domain/photos/photo';

const TAG_FILTERS: TagFilter[] = ['all', ...PHOTO_TAGS];

interface TagFilterControlProps {
  counts: Record<TagFilter, number>;
  value: TagFilter;
  onChange: (tagFilter: TagFilter) => void;
}

export function TagFilterControl({ counts, value, onChange }: TagFilterControlProps): ReactElement {
  const { t } = useTranslation();
  const segments = TAG_FILTERS.map((tagFilter) => ({
    value: tagFilter,
    label: t(`folderDetail.filters.${tagFilter}`, { count: counts[tagFilter] }),
  }));
  return (
    <SegmentedControl
      label={t('folderDetail.filters.label')}
      segments={segments}
      value={value}
      onChange={onChange}
    />
  );
}

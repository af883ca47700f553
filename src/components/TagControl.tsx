import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PHOTO_TAGS, type PhotoTag } from '../domain/photos/photo';
import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';

type TagControlProps = Omit<SegmentedControlProps<PhotoTag>, 'label' | 'segments'>;

/** Before, After or None, in the tags' colours. */
export function TagControl(props: TagControlProps): ReactElement {
  const { t } = useTranslation();
  const segments = PHOTO_TAGS.map((tag) => ({
    value: tag,
    label: t(`common.tags.${tag}`),
    tone: tag === 'none' ? undefined : tag,
  }));
  return <SegmentedControl label={t('common.tag')} segments={segments} {...props} />;
}

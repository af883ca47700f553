import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  DELETE_SCOPES,
  type DeletePlans,
  type DeleteScope,
  selectDefaultScope,
} from '../../domain/deleteScopes';
import type { Photo } from '../../domain/photos/photo';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsWindowNarrow } from '../../hooks/useWindowSize';
import { PhotoThumbnail } from '../PhotoThumbnail';
import { Sheet } from '../sheets/Sheet';
import { SheetButtons } from '../sheets/SheetButtons';
import { DeleteOption, type DeleteTarget } from './DeleteOption';

const MAX_THUMBNAIL_COUNT = 3;

interface DeleteSheetProps {
  title: string;
  subtitle: string;
  target: DeleteTarget;
  photos: Photo[];
  plans: DeletePlans;
  isDeleting?: boolean;
  onConfirm: (scope: DeleteScope) => void;
  onClose: () => void;
}

export function DeleteSheet({
  title,
  subtitle,
  target,
  photos,
  plans,
  isDeleting,
  onConfirm,
  onClose,
}: DeleteSheetProps): ReactElement {
  const { t } = useTranslation();
  const isWindowNarrow = useIsWindowNarrow();
  const thumbnailCount = useHasLargeText() || isWindowNarrow ? 1 : MAX_THUMBNAIL_COUNT;
  // Chosen once, so that an upload that finishes meanwhile cannot change what the button does.
  const [selectedScope, setSelectedScope] = useState(() => selectDefaultScope(plans));
  const scope =
    selectedScope !== null && plans[selectedScope].photos.length > 0 ? selectedScope : null;

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      accessory={
        <View style={styles.thumbnails}>
          {photos.slice(-thumbnailCount).map((photo) => (
            <PhotoThumbnail key={photo.id} photo={photo} size={34} />
          ))}
        </View>
      }
      footer={
        <SheetButtons
          confirmLabel={scope === null ? t('common.delete') : t(`deleteSheet.${scope}.confirm`)}
          isDestructive
          isDisabled={scope === null}
          isLoading={isDeleting}
          onConfirm={() => scope !== null && onConfirm(scope)}
          onCancel={onClose}
        />
      }
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={subtitle} style={styles.options}>
        {DELETE_SCOPES.map((optionScope) => (
          <DeleteOption
            key={optionScope}
            scope={optionScope}
            target={target}
            plan={plans[optionScope]}
            allPhotos={photos}
            isSelected={optionScope === scope}
            onSelect={setSelectedScope}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  thumbnails: { flexDirection: 'row-reverse', gap: 4 },
  options: { gap: 10 },
});

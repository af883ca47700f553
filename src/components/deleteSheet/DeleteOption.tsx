import { sumBy } from 'es-toolkit';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type DeletePlan, type DeleteScope, isFolderKept } from '../../domain/deleteScopes';
import type { Photo } from '../../domain/photos/photo';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/metrics';
import { ListRow } from '../ListRow';
import { Text } from '../Text';

const SCOPE_ICONS = { device: Smartphone, cloud: CloudOff, both: Trash };

export type DeleteTarget = 'photos' | 'folder';

interface DeleteOptionProps {
  scope: DeleteScope;
  target: DeleteTarget;
  plan: DeletePlan;
  /** Includes the photos that `plan` leaves as they are. */
  allPhotos: Photo[];
  isSelected: boolean;
  onSelect: (scope: DeleteScope) => void;
}

export function DeleteOption({
  scope,
  target,
  plan,
  allPhotos,
  isSelected,
  onSelect,
}: DeleteOptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatBytes } = useFormatters();
  const { photos, restriction } = plan;
  const count = photos.length;
  const totalCount = allPhotos.length;
  const isDisabled = count === 0;
  const size = formatBytes(sumBy(photos, ({ bytes }) => bytes));
  const outcome =
    target === 'folder' && scope !== 'device' && isFolderKept(scope, plan, allPhotos)
      ? t(`deleteSheet.${scope}.keptFolder`)
      : t(`deleteSheet.${scope}.${target}`, { count, size });

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      icon={SCOPE_ICONS[scope]}
      tone={scope === 'both' ? 'danger' : 'primary'}
      title={t(`deleteSheet.${scope}.title`)}
      subtitle={
        isDisabled && restriction !== null ? t(`deleteSheet.restrictions.${restriction}`) : outcome
      }
      isDisabled={isDisabled}
      trailing={!isDisabled && <View style={[styles.radio, isSelected && styles.selectedRadio]} />}
      style={[
        styles.option,
        isSelected && styles.selectedOption,
        isDisabled && styles.disabledOption,
      ]}
      onPress={() => onSelect(scope)}
    >
      {!isDisabled && count < totalCount && (
        <Text variant="captionStrong" color="warning">
          {t('deleteSheet.partial', { count, totalCount })}
        </Text>
      )}
    </ListRow>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    paddingVertical: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.button,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.page },
  disabledOption: { borderStyle: 'dashed' },
  radio: {
    width: 22,
    height: 22,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: RADII.pill,
  },
  selectedRadio: { borderWidth: 7, borderColor: colors.primary },
}));

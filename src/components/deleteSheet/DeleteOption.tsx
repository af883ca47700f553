import { sumBy } from 'es-toolkit';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DeletePlan, DeleteScope } from '../../domain/deleteScopes';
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
  totalCount: number;
  isSelected: boolean;
  onSelect: (scope: DeleteScope) => void;
}

export function DeleteOption({
  scope,
  target,
  plan: { photos, restriction },
  totalCount,
  isSelected,
  onSelect,
}: DeleteOptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatBytes } = useFormatters();
  const count = photos.length;
  const isDisabled = count === 0;
  const size = formatBytes(sumBy(photos, ({ bytes }) => bytes));

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      icon={SCOPE_ICONS[scope]}
      tone={scope === 'both' ? 'danger' : 'primary'}
      title={t(`deleteSheet.${scope}.title`)}
      subtitle={
        isDisabled && restriction !== null
          ? t(`deleteSheet.restrictions.${restriction}`)
          : t(`deleteSheet.${scope}.${target}`, { count, size })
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

import Archive from 'lucide-react-native/icons/archive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { GUTTER, MIN_TARGET_SIZE } from '../../theme/metrics';

interface ArchiveToggleProps {
  folderCount: number;
  isExpanded: boolean;
  onToggle: () => void;
}

export function ArchiveToggle({
  folderCount,
  isExpanded,
  onToggle,
}: ArchiveToggleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable aria-expanded={isExpanded} style={styles.toggle} onPress={onToggle}>
      <Icon icon={Archive} size={18} color="textMuted" />
      <Text variant="bodyStrong" color="textMuted" style={styles.label}>
        {t('folderList.archive', { count: folderCount })}
      </Text>
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: GUTTER,
    marginBottom: 4,
    paddingLeft: 4,
    paddingRight: 18,
  },
  label: { flex: 1 },
});

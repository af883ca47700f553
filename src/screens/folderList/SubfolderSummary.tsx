import FolderIcon from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { FolderSummary } from '../../domain/folders/folderSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { JOB_COVER_SIZE } from './JobSummary';
import { PendingDot } from './PendingDot';

const LEVEL_INDENT = 14;

interface SubfolderSummaryProps {
  folder: FolderSummary;
  level: number;
}

export function SubfolderSummary({ folder, level }: SubfolderSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  return (
    <>
      <View style={[styles.icon, { marginLeft: (level - 1) * LEVEL_INDENT }]}>
        <Icon icon={FolderIcon} color="primary" />
      </View>
      <View style={styles.line}>
        <Text variant="bodyMedium" numberOfLines={2} style={styles.name}>
          {folder.name}
        </Text>
        <PendingDot folder={folder} />
        {folder.isShared && <Badge label={t('folders.shared')} />}
      </View>
      <Text variant="caption" color="textMuted" style={styles.count}>
        {formatCount(folder.photoCount)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  icon: { width: JOB_COVER_SIZE, alignItems: 'center' },
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  count: { paddingRight: 6 },
});

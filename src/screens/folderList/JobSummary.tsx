import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { FolderCover } from '../../components/FolderCover';
import { Text } from '../../components/Text';
import type { FolderSummary } from '../../domain/folders/folderSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { PendingDot } from './PendingDot';

export const JOB_COVER_SIZE = 68;

interface JobSummaryProps {
  folder: FolderSummary;
}

export function JobSummary({ folder }: JobSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const { name, photoCount, cover, createdAt, isShared } = folder;

  return (
    <>
      <FolderCover folder={folder} size={JOB_COVER_SIZE} />
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="rowStrong" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <PendingDot folder={folder} />
        </View>
        <Text variant="caption" color="textMuted">
          {t('common.photoCount', { count: photoCount })} · {formatRelativeDay(cover ?? createdAt)}
        </Text>
        {isShared && (
          <View style={styles.line}>
            <Badge icon={Users} label={t('folders.shared')} />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});

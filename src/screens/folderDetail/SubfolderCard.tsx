import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FolderCover } from '../../components/FolderCover';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { isArchived } from '../../domain/folders/folderArchive';
import type { FolderSummary } from '../../domain/folders/folderSummary';
import { useAppNavigation } from '../../navigation/routes';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/metrics';

interface SubfolderCardProps {
  folder: FolderSummary;
}

export function SubfolderCard({ folder }: SubfolderCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Touchable
      style={styles.card}
      onPress={() => navigation.navigate('FolderDetail', { folderId: folder.id })}
    >
      <FolderCover folder={folder} size={42} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {folder.name}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {isArchived(folder)
            ? t('folders.archived')
            : t('common.photoCount', { count: folder.photoCount })}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: 7,
    paddingRight: 12,
    borderRadius: RADII.button,
    backgroundColor: colors.surface,
    boxShadow: shadows.smallCard,
  },
  texts: { minWidth: 76, maxWidth: 170 },
}));

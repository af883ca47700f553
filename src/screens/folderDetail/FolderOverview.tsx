import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { FailedCapturesBanner } from '../../components/FailedCapturesBanner';
import { Text } from '../../components/Text';
import { isInArchive } from '../../domain/folders/folderArchive';
import { FolderActions } from './FolderActions';
import { FolderBadges } from './FolderBadges';
import type { FolderProps } from './FolderProps';
import { SubfolderList } from './SubfolderList';
import { useArchiveAction } from './useArchiveAction';

/** A longer name in the large style would push the actions off a small screen. */
const MAX_LARGE_TITLE_LENGTH = 32;

export function FolderOverview({ tree, folder }: FolderProps): ReactElement {
  const { t } = useTranslation();
  const runArchiveAction = useArchiveAction(folder.id);
  return (
    <>
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={folder.name.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
        >
          {folder.name}
        </Text>
        <FolderBadges tree={tree} folder={folder} />
      </View>
      {isInArchive(tree, folder.id) && (
        <Banner
          icon={Archive}
          tone="neutral"
          message={t('folderDetail.archivedBanner')}
          action={{
            label: t('folderDetail.restore.title'),
            onPress: () => runArchiveAction('restore'),
          }}
        />
      )}
      <FailedCapturesBanner />
      <FolderActions tree={tree} folder={folder} />
      <SubfolderList tree={tree} folder={folder} />
    </>
  );
}

const styles = StyleSheet.create({
  titles: { gap: 6, paddingHorizontal: 4 },
});

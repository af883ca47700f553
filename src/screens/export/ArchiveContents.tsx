import { countBy } from 'es-toolkit';
import FolderIcon from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import type { ExportContent, ExportPhoto } from '../../domain/export/exportContent';
import { getFolderPath, getSubtree } from '../../domain/folders/folderTree';

const MAX_ROW_COUNT = 12;
const INDENT_WIDTH = 18;

interface ArchiveContentsProps {
  content: ExportContent<ExportPhoto>;
}

/** The folder tree that the archive will hold. */
export function ArchiveContents({ content }: ArchiveContentsProps): ReactElement {
  const { t } = useTranslation();
  const folders = getSubtree(content.tree, content.root.id);
  const photoCountsByFolderId = countBy(content.photos, ({ folderId }) => folderId);

  return (
    <>
      <SectionHeader title={t('export.contents.title')} />
      <Card>
        {folders.slice(0, MAX_ROW_COUNT).map(({ id, name }) => {
          const paddingLeft = (getFolderPath(content.tree, id).length - 1) * INDENT_WIDTH;
          return (
            <View key={id} style={[styles.row, { paddingLeft }]}>
              <Icon icon={FolderIcon} size={18} color="primary" />
              <Text variant="bodyMedium" numberOfLines={1} style={styles.name}>
                {name}
              </Text>
              <Text variant="caption" color="textMuted">
                {t('common.photoCount', { count: photoCountsByFolderId[id] ?? 0 })}
              </Text>
            </View>
          );
        })}
        {folders.length > MAX_ROW_COUNT && (
          <Text color="textMuted">
            {t('export.contents.more', { count: folders.length - MAX_ROW_COUNT })}
          </Text>
        )}
        <Divider />
        <Text variant="caption" color="textMuted">
          {t('export.contents.description')}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
});

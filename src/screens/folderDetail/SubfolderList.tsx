import { partition } from 'es-toolkit';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Icon } from '../../components/Icon';
import { NewFolderSheet } from '../../components/sheets/NewFolderSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { isArchived } from '../../domain/folders/folderArchive';
import { MAX_FOLDER_DEPTH } from '../../domain/folders/folderPlacement';
import { getChildren, getDepth } from '../../domain/folders/folderTree';
import { createStyles } from '../../theme/createStyles';
import { GAP, GUTTER, MIN_TARGET_SIZE, RADII } from '../../theme/metrics';
import type { FolderProps } from './FolderProps';
import { SubfolderCard } from './SubfolderCard';

export function SubfolderList({ tree, folder }: FolderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isCreating, setIsCreating] = useState(false);
  const [archivedFolders, activeFolders] = partition(getChildren(tree, folder.id), isArchived);
  const subfolders = [...activeFolders, ...archivedFolders];
  const label = t('folders.new.subfolder.title');

  const createButton =
    getDepth(tree, folder.id) < MAX_FOLDER_DEPTH ? (
      <Touchable aria-label={label} style={styles.createButton} onPress={() => setIsCreating(true)}>
        <Icon icon={FolderPlus} color="primary" />
        {subfolders.length === 0 && (
          <Text variant="bodyStrong" color="primary">
            {label}
          </Text>
        )}
      </Touchable>
    ) : null;

  return (
    <>
      {subfolders.length === 0 ? (
        createButton
      ) : (
        <FlatList
          horizontal
          showsHorizontalScrollIndicator={false}
          data={subfolders}
          renderItem={({ item }) => <SubfolderCard folder={item} />}
          ListFooterComponent={createButton}
          style={styles.list}
          contentContainerStyle={styles.cards}
        />
      )}
      {isCreating && (
        <NewFolderSheet
          parentId={folder.id}
          subtitle={folder.name}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // The list reaches the screen's edges, and has room for its cards' shadows.
  list: { marginHorizontal: -GUTTER, marginVertical: -GAP },
  cards: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: GAP },
  createButton: {
    flexGrow: 1,
    minWidth: 52,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: RADII.button,
  },
}));

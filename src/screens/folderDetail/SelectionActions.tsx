import FileText from 'lucide-react-native/icons/file-text';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Send from 'lucide-react-native/icons/send';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar, ActionButton } from '../../components/ActionBar';
import { DeletePhotosSheet } from '../../components/deleteSheet/DeletePhotosSheet';
import { MovePhotosSheet } from '../../components/folderPicker/MovePhotosSheet';
import { SendSheet } from '../../components/photo/SendSheet';
import type { Folder } from '../../domain/folders/folder';
import { isFolderOwner } from '../../domain/permissions';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useActor } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/routes';
import { preparePhotos } from '../../services/send/preparePhotos';
import { BackUpButton } from './BackUpButton';
import { TagPhotosSheet } from './TagPhotosSheet';

interface SelectionActionsProps {
  folder: Folder;
  photoIds: string[];
  /** Ends the selection. */
  onDone: () => void;
}

/** A sheet keeps the photos that were selected when it opened. */
interface OpenSheet {
  action: 'tag' | 'move' | 'send' | 'delete';
  photoIds: string[];
}

export function SelectionActions({
  folder,
  photoIds,
  onDone,
}: SelectionActionsProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const navigation = useAppNavigation();
  const isOwner = isFolderOwner(useActor(), folder);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const isEmpty = photoIds.length === 0;
  const closeSheet = (): void => setSheet(null);

  return (
    <View style={styles.actions}>
      <BackUpButton folderId={folder.id} photoIds={photoIds} onQueued={onDone} />
      <View style={styles.barRow}>
        <ActionBar variant="floating">
          <ActionButton
            icon={Tag}
            label={t('common.tag')}
            isDisabled={isEmpty}
            onPress={() => setSheet({ action: 'tag', photoIds })}
          />
          <ActionButton
            icon={FolderInput}
            label={t('common.move')}
            isDisabled={isEmpty}
            onPress={() => setSheet({ action: 'move', photoIds })}
          />
          <ActionButton
            icon={Send}
            label={t('viewer.send.action')}
            isDisabled={isEmpty}
            onPress={() => setSheet({ action: 'send', photoIds })}
          />
          {isOwner && (
            <ActionButton
              icon={FileText}
              label={t('folderDetail.actions.export')}
              isDisabled={isEmpty}
              onPress={() => navigation.navigate('Export', { folderId: folder.id, photoIds })}
            />
          )}
          <ActionButton
            icon={Trash}
            label={t('common.delete')}
            color="danger"
            isDisabled={isEmpty}
            onPress={() => setSheet({ action: 'delete', photoIds })}
          />
        </ActionBar>
      </View>
      {sheet?.action === 'tag' && (
        <TagPhotosSheet photoIds={sheet.photoIds} onTagged={onDone} onClose={closeSheet} />
      )}
      {sheet?.action === 'move' && (
        <MovePhotosSheet photoIds={sheet.photoIds} onMoved={onDone} onClose={closeSheet} />
      )}
      {sheet?.action === 'send' && (
        <SendSheet
          prepareFiles={(controls) => preparePhotos(context, sheet.photoIds, controls)}
          onClose={closeSheet}
        />
      )}
      {sheet?.action === 'delete' && (
        <DeletePhotosSheet photoIds={sheet.photoIds} onDeleted={onDone} onClose={closeSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flex: 1, pointerEvents: 'box-none' },
  barRow: { flexDirection: 'row' },
});

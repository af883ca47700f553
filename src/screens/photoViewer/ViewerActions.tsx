import { useMutation } from '@tanstack/react-query';
import Columns2 from 'lucide-react-native/icons/columns-2';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionBar, ActionButton } from '../../components/ActionBar';
import { Divider } from '../../components/Divider';
import { canRemovePhoto } from '../../domain/permissions';
import type { Photo } from '../../domain/photos/photo';
import { useFolderTree } from '../../hooks/useFolderTree';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useActor } from '../../hooks/useSession';
import { useShowToast } from '../../hooks/useShowToast';
import { useAppNavigation } from '../../navigation/routes';
import { findPhotoPair } from '../../services/library/pairPhotos';
import { GUTTER } from '../../theme/metrics';
import type { ViewerAction } from './ViewerSheet';

interface ViewerActionsProps {
  photo: Photo;
  onAction: (action: ViewerAction) => void;
}

export function ViewerActions({ photo, onAction }: ViewerActionsProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const actor = useActor();
  const { bottom } = useSafeAreaInsets();
  const folder = useFolderTree().data?.foldersById.get(photo.folderId);
  const canMove = folder === undefined || canRemovePhoto(actor, photo, folder);
  const pairLookup = useMutation({
    mutationFn: (photoId: string) => findPhotoPair(context, photoId),
    onSuccess: (pair, photoId) =>
      pair === null ? onAction('pair') : navigation.navigate('Compare', { photoId }),
  });

  return (
    <View style={{ paddingHorizontal: GUTTER, paddingBottom: bottom }}>
      <Divider />
      <ActionBar>
        <ActionButton
          icon={Columns2}
          label={t('compare.action')}
          onPress={() => pairLookup.mutate(photo.id)}
        />
        <ActionButton
          icon={PenLine}
          label={t('markup.title')}
          onPress={() => navigation.navigate('Markup', { photoId: photo.id })}
        />
        <ActionButton
          icon={canMove ? FolderInput : FolderLock}
          label={t('common.move')}
          onPress={() =>
            canMove ? onAction('move') : showToast(t('errors.uploader_required'), 'warning')
          }
        />
        <ActionButton
          icon={Trash}
          label={t('common.delete')}
          color="danger"
          onPress={() => onAction('delete')}
        />
      </ActionBar>
    </View>
  );
}

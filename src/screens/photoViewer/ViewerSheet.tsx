import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletePhotosSheet } from '../../components/deleteSheet/DeletePhotosSheet';
import { MovePhotosSheet } from '../../components/folderPicker/MovePhotosSheet';
import { SendSheet } from '../../components/photo/SendSheet';
import { TextEntrySheet } from '../../components/sheets/TextEntrySheet';
import { MAX_NOTE_LENGTH, type Photo } from '../../domain/photos/photo';
import { useServiceContext } from '../../hooks/useServiceContext';
import { setPhotoNote } from '../../services/library/editPhotos';
import { preparePhotos } from '../../services/send/preparePhotos';
import { PairSheet } from './PairSheet';

export type ViewerAction = 'note' | 'pair' | 'move' | 'delete' | 'send';

/** A sheet keeps the photo that was on screen when it opened. */
export interface OpenSheet {
  action: ViewerAction;
  photo: Photo;
}

interface ViewerSheetProps extends OpenSheet {
  /** Called after `onClose` when the photo was moved or deleted. */
  onRemoved: (photoId: string) => void;
  onClose: () => void;
}

export function ViewerSheet({ action, photo, onRemoved, onClose }: ViewerSheetProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const photoIds = [photo.id];

  switch (action) {
    case 'note':
      return (
        <TextEntrySheet
          title={t(photo.note === '' ? 'viewer.note.add' : 'viewer.note.edit')}
          subtitle={t('viewer.note.hint')}
          label={t('viewer.note.label')}
          initialText={photo.note}
          maxLength={MAX_NOTE_LENGTH}
          inputProps={{ multiline: true }}
          onSubmit={(text) => setPhotoNote(context, photo.id, text)}
          onClose={onClose}
        />
      );
    case 'pair':
      return <PairSheet photo={photo} onClose={onClose} />;
    case 'move':
      return (
        <MovePhotosSheet
          photoIds={photoIds}
          onMoved={() => onRemoved(photo.id)}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <DeletePhotosSheet
          photoIds={photoIds}
          onDeleted={() => onRemoved(photo.id)}
          onClose={onClose}
        />
      );
    case 'send':
      return (
        <SendSheet
          prepareFiles={(controls) => preparePhotos(context, photoIds, controls)}
          onClose={onClose}
        />
      );
  }
}

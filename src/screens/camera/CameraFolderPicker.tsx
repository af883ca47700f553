import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FolderPicker } from '../../components/folderPicker/FolderPicker';
import { ListRow } from '../../components/ListRow';
import { NewFolderSheet } from '../../components/sheets/NewFolderSheet';
import { DEFAULT_SITE_RADIUS_M } from '../../domain/folders/folder';
import { isPositionAccurate, type Position, type Site } from '../../domain/location/position';

interface CameraFolderPickerProps {
  selectedFolderId: string | null;
  position: Position | null;
  onSelect: (folderId: string) => void;
  onClose: () => void;
}

export function CameraFolderPicker({
  selectedFolderId,
  position,
  onSelect,
  onClose,
}: CameraFolderPickerProps): ReactElement {
  const { t } = useTranslation();
  const [newJobSite, setNewJobSite] = useState<Site | null>(null);
  const currentSite =
    position !== null && isPositionAccurate(position)
      ? { lat: position.lat, lng: position.lng, radiusM: DEFAULT_SITE_RADIUS_M }
      : null;

  function selectFolder(folderId: string): void {
    onSelect(folderId);
    onClose();
  }

  return (
    <>
      <FolderPicker
        title={t('camera.folder.pickerTitle')}
        selectedFolderId={selectedFolderId}
        header={
          <ListRow
            icon={MapPinPlus}
            title={t('camera.folder.newJobHere')}
            subtitle={t(
              currentSite ? 'camera.folder.newJobHereHint' : 'camera.folder.newJobHereDisabled',
            )}
            isDisabled={currentSite === null}
            onPress={() => setNewJobSite(currentSite)}
          />
        }
        onSelect={selectFolder}
        onClose={onClose}
      />
      {newJobSite && (
        <NewFolderSheet
          parentId={null}
          site={newJobSite}
          subtitle={t('camera.folder.newJobHereHint')}
          onCreated={selectFolder}
          onClose={() => setNewJobSite(null)}
        />
      )}
    </>
  );
}

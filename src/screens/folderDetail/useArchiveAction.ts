import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServiceContext } from '../../hooks/useServiceContext';
import { useShowToast } from '../../hooks/useShowToast';
import { archiveFolder, restoreFolder } from '../../services/library/archiveFolders';

type ArchiveAction = 'archive' | 'restore';

export function useArchiveAction(folderId: string): (action: ArchiveAction) => void {
  const { t } = useTranslation();
  const context = useServiceContext();
  const showToast = useShowToast();
  const { mutate } = useMutation({
    mutationFn: (action: ArchiveAction) =>
      action === 'archive' ? archiveFolder(context, folderId) : restoreFolder(context, folderId),
    onSuccess: (_result, action) => showToast(t(`folderDetail.${action}.done`)),
  });
  return mutate;
}

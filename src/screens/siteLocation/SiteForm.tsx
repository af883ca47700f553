import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { UnsavedChangesGuard } from '../../components/sheets/UnsavedChangesGuard';
import { type Folder, getSite } from '../../domain/folders/folder';
import type { FolderTree } from '../../domain/folders/folderTree';
import type { Site } from '../../domain/location/position';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { useGuardedMutation } from '../../hooks/useGuardedMutation';
import { usePosition } from '../../hooks/usePosition';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useShowToast } from '../../hooks/useShowToast';
import { setFolderSite } from '../../services/library/editFolders';
import { CoordinatesField } from './CoordinatesField';
import { CurrentPositionButton } from './CurrentPositionButton';
import { RadiusCard } from './RadiusCard';
import { SitePreview } from './SitePreview';
import { useSiteDraft } from './useSiteDraft';

interface SiteFormProps {
  tree: FolderTree;
  folder: Folder;
}

export function SiteForm({ tree, folder }: SiteFormProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const showToast = useShowToast();
  const positionState = usePosition(useIsFocused());
  const draft = useSiteDraft(folder, positionState.position);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  const saving = useGuardedMutation({
    mutationFn: (site: Site | null) => setFolderSite(context, folder.id, site),
    onSuccess: (_result, site) =>
      showToast(t(site ? 'siteLocation.saved' : 'siteLocation.removed')),
    onSettled: () => setIsConfirmingRemoval(false),
  });
  useGoBackWhen(saving.isSuccess);

  return (
    <ScreenScrollView
      footer={
        <Button
          label={t('siteLocation.save')}
          isLoading={saving.isPending}
          onPress={draft.site === null ? draft.revealError : () => saving.mutate(draft.site)}
        />
      }
    >
      <SitePreview
        tree={tree}
        folderId={folder.id}
        site={draft.site}
        position={positionState.position}
        onSelectCoordinates={draft.setCoordinates}
      />
      <CurrentPositionButton
        positionState={positionState}
        isLocating={draft.isLocating}
        onLocate={draft.startLocating}
      />
      <CoordinatesField draft={draft} />
      <RadiusCard radiusM={draft.radiusM} onChange={draft.setRadiusM} />
      {getSite(folder) && (
        <Button
          variant="dangerLink"
          label={t('siteLocation.remove')}
          onPress={() => setIsConfirmingRemoval(true)}
        />
      )}
      {isConfirmingRemoval && (
        <ConfirmSheet
          title={t('siteLocation.removeTitle')}
          message={t('siteLocation.removeMessage')}
          confirmLabel={t('siteLocation.remove')}
          isDestructive
          isLoading={saving.isPending}
          onConfirm={() => saving.mutate(null)}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
      <UnsavedChangesGuard hasChanges={draft.hasChanges && !saving.isSuccess} />
    </ScreenScrollView>
  );
}

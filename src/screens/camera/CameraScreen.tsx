import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ErrorState';
import { MediaHeader } from '../../components/photo/MediaHeader';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { queryKeys } from '../../hooks/queryKeys';
import { useFolderTree } from '../../hooks/useFolderTree';
import { useServiceContext } from '../../hooks/useServiceContext';
import type { ScreenProps } from '../../navigation/routes';
import { getFolderChoice } from '../../services/capture/folderChoice';
import { CameraPermissionState } from './CameraPermissionState';
import { CaptureView } from './CaptureView';
import { useCameraPermission } from './useCameraPermission';

export function CameraScreen({ route, navigation }: ScreenProps<'Camera'>): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const { permission, requestPermission } = useCameraPermission();
  const tree = useFolderTree();
  const storedChoice = useQuery({
    queryKey: queryKeys.folderChoice,
    queryFn: () => getFolderChoice(context),
    // A choice cached by an earlier visit could send the first shot to the wrong folder.
    gcTime: 0,
  });

  if (permission.data === 'granted' && tree.data && storedChoice.data !== undefined) {
    return (
      <Screen>
        <CaptureView
          tree={tree.data}
          storedChoice={storedChoice.data}
          initialFolderId={route.params?.folderId ?? null}
        />
      </Screen>
    );
  }

  const failedQuery = [permission, tree, storedChoice].find((query) => query.isLoadingError);
  return (
    <Screen>
      <MediaHeader title={t('camera.title')} exitKind="close" onExit={navigation.goBack} />
      <ScreenScrollView>
        {failedQuery && <ErrorState error={failedQuery.error} onRetry={failedQuery.refetch} />}
        {permission.data && permission.data !== 'granted' && (
          <CameraPermissionState permission={permission.data} onRequest={requestPermission} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

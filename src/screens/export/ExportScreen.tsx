import ImageOff from 'lucide-react-native/icons/image-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { MissingFolderState } from '../../components/MissingFolderState';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Skeleton } from '../../components/Skeleton';
import { isFolderOwner } from '../../domain/permissions';
import { useFolderTree } from '../../hooks/useFolderTree';
import { useActor } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { ExportFlow } from './ExportFlow';
import { useExportPhotos } from './useExportPhotos';

export function ExportScreen({ route, navigation }: ScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation();
  const actor = useActor();
  const treeQuery = useFolderTree();
  const photosQuery = useExportPhotos(treeQuery.data, route.params.folderId);
  const { data: tree } = treeQuery;
  const { data: photos } = photosQuery;
  const folder = tree?.foldersById.get(route.params.folderId);
  const isOwner = folder !== undefined && isFolderOwner(actor, folder);

  if (tree && photos && isOwner && photos.length > 0) {
    return <ExportFlow source={route.params} tree={tree} photos={photos} />;
  }

  function renderFallback(): ReactElement {
    const failedQuery = [treeQuery, photosQuery].find(({ isError }) => isError);
    if (failedQuery) {
      return <ErrorState error={failedQuery.error} onRetry={failedQuery.refetch} />;
    }
    if (tree === undefined || photos === undefined) {
      return <Skeleton rowCount={4} rowHeight={88} />;
    }
    if (folder === undefined) {
      return <MissingFolderState onShowJobs={() => navigation.popTo('Tabs', { screen: 'Jobs' })} />;
    }
    const reason = isOwner ? 'empty' : 'ownerOnly';
    return (
      <EmptyState
        icon={isOwner ? ImageOff : Lock}
        title={t(`export.${reason}.title`)}
        message={t(`export.${reason}.message`)}
      >
        <Button variant="soft" label={t('export.backToFolder')} onPress={navigation.goBack} />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <Header title={t('export.title')} subtitle={folder?.name} onBack={navigation.goBack} />
      <ScreenScrollView>{renderFallback()}</ScreenScrollView>
    </Screen>
  );
}

import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { MissingFolderState } from '../../components/MissingFolderState';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Skeleton } from '../../components/Skeleton';
import { useFolderTree } from '../../hooks/useFolderTree';
import type { ScreenProps } from '../../navigation/routes';
import { Breadcrumb } from './Breadcrumb';
import { FolderContent } from './FolderContent';

export function FolderDetailScreen({
  navigation,
  route,
}: ScreenProps<'FolderDetail'>): ReactElement {
  const isFocused = useIsFocused();
  const { data: tree, error, isError, isStale, refetch } = useFolderTree();
  const folder = tree?.foldersById.get(route.params.folderId);

  if (tree !== undefined && folder !== undefined) {
    return (
      <Screen>
        <FolderContent tree={tree} folder={folder} />
      </Screen>
    );
  }

  // A stale tree lacks a folder that was just created, and a deleted folder's screen is leaving.
  const isMissing = !isStale && isFocused;
  return (
    <Screen>
      <Header title={<Breadcrumb path={[]} />} onBack={navigation.goBack} />
      <ScreenScrollView>
        {isError && <ErrorState error={error} onRetry={refetch} />}
        {!isError && !isMissing && <Skeleton rowCount={4} rowHeight={64} />}
        {!isError && isMissing && (
          <MissingFolderState onShowJobs={() => navigation.popTo('Tabs', { screen: 'Jobs' })} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

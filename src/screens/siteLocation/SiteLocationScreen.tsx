import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { MissingFolderState } from '../../components/MissingFolderState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useFolderTree } from '../../hooks/useFolderTree';
import type { ScreenProps } from '../../navigation/routes';
import { GUTTER } from '../../theme/metrics';
import { SiteForm } from './SiteForm';

export function SiteLocationScreen({
  route,
  navigation,
}: ScreenProps<'SiteLocation'>): ReactElement {
  const { t } = useTranslation();
  const { data: tree, error, isPending, isLoadingError, refetch } = useFolderTree();
  const folder = tree?.foldersById.get(route.params.folderId);

  return (
    <Screen>
      <Header title={t('siteLocation.title')} subtitle={folder?.name} onBack={navigation.goBack} />
      {isPending && <Skeleton rowCount={3} rowHeight={160} style={styles.skeleton} />}
      {isLoadingError && <ErrorState error={error} onRetry={refetch} />}
      {tree && !folder && (
        <MissingFolderState onShowJobs={() => navigation.popTo('Tabs', { screen: 'Jobs' })} />
      )}
      {tree && folder && <SiteForm tree={tree} folder={folder} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { marginHorizontal: GUTTER },
});

import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { MissingFolderState } from '../../components/MissingFolderState';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SignedOutState } from '../../components/SignedOutState';
import { Skeleton } from '../../components/Skeleton';
import { useFolderTree } from '../../hooks/useFolderTree';
import { useActor } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { TeamContent } from './TeamContent';

export function TeamScreen({ navigation, route }: ScreenProps<'Team'>): ReactElement {
  const { folderId, firstSection } = route.params;
  const { t } = useTranslation();
  const { isSignedIn } = useActor();
  const tree = useFolderTree();
  const folder = tree.data?.foldersById.get(folderId);

  function renderContent(): ReactElement {
    if (!isSignedIn) {
      return (
        <SignedOutState
          icon={Users}
          message={t('team.signedOut')}
          onSignIn={() => navigation.navigate('SignIn')}
        />
      );
    }
    if (folder !== undefined) {
      return <TeamContent folder={folder} firstSection={firstSection} />;
    }
    if (tree.isPending) {
      return <Skeleton rowCount={2} rowHeight={160} />;
    }
    if (tree.isError) {
      return <ErrorState error={tree.error} onRetry={tree.refetch} />;
    }
    return <MissingFolderState onShowJobs={() => navigation.popTo('Tabs', { screen: 'Jobs' })} />;
  }

  return (
    <Screen>
      <Header title={t('team.title')} subtitle={folder?.name} onBack={navigation.goBack} />
      <ScreenScrollView>{renderContent()}</ScreenScrollView>
    </Screen>
  );
}

import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SignedOutState } from '../../components/SignedOutState';
import { useActor } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/routes';
import { ActivityList } from './ActivityList';
import { ConnectionBadge } from './ConnectionBadge';

export function SyncActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isSignedIn } = useActor();

  return (
    <Screen>
      <Header title={t('syncActivity.title')}>{isSignedIn && <ConnectionBadge />}</Header>
      {isSignedIn ? (
        <ActivityList />
      ) : (
        <ScreenScrollView hasTabBar>
          <SignedOutState
            icon={CloudUpload}
            message={t('syncActivity.signedOut')}
            onSignIn={() => navigation.navigate('SignIn')}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useActor } from '../../hooks/useSession';
import { ActivityList } from './ActivityList';
import { ConnectionBadge } from './ConnectionBadge';
import { SignedOutActivity } from './SignedOutActivity';

export function SyncActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const { isSignedIn } = useActor();

  return (
    <Screen>
      <Header title={t('syncActivity.title')}>{isSignedIn && <ConnectionBadge />}</Header>
      {isSignedIn ? <ActivityList /> : <SignedOutActivity />}
    </Screen>
  );
}

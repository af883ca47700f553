import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import LogOut from 'lucide-react-native/icons/log-out';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { useSession } from '../../hooks/useSession';
import { useSyncBlocker } from '../../hooks/useSyncBlocker';
import type { ScreenProps } from '../../navigation/routes';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { ProfileCard } from './ProfileCard';
import { SignOutOtherPhonesSheet } from './SignOutOtherPhonesSheet';
import { SignOutSheet } from './SignOutSheet';
import { UsageCard } from './UsageCard';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation();
  const { account, sessionToken } = useSession();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'signOutOthers' | 'delete' | null>(null);
  const isSignedIn = sessionToken !== null;
  const isOffline = useSyncBlocker() === 'offline';

  useGoBackWhen(!isSignedIn);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <Screen>
      <Header title={t('account.title')} onBack={navigation.goBack} />
      <ScreenScrollView>
        {account && <ProfileCard account={account} />}
        <SectionHeader title={t('account.usage.title')} />
        <UsageCard />
        <ListCard>
          <ListRow
            icon={ArrowLeftRight}
            tone="neutral"
            title={t('account.switch')}
            onPress={() => navigation.navigate('SignIn', { isSwitchingAccount: true })}
          />
          <ListRow
            icon={TabletSmartphone}
            tone="neutral"
            title={t('account.signOutOthers.action')}
            subtitle={t(isOffline ? 'errors.needs_connection' : 'account.signOutOthers.hint')}
            isDisabled={isOffline}
            onPress={() => setOpenSheet('signOutOthers')}
          />
          <ListRow
            icon={LogOut}
            tone="neutral"
            title={t('account.signOut.action')}
            onPress={() => setOpenSheet('signOut')}
          />
        </ListCard>
        <ListCard>
          <ListRow
            icon={Trash}
            tone="danger"
            title={t('account.delete.action')}
            onPress={() => setOpenSheet('delete')}
          />
        </ListCard>
      </ScreenScrollView>
      {isSignedIn && openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {isSignedIn && openSheet === 'signOutOthers' && (
        <SignOutOtherPhonesSheet onClose={closeSheet} />
      )}
      {isSignedIn && openSheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  );
}

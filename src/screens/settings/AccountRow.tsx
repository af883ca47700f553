import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/routes';

export function AccountRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { account, sessionToken } = useSession();
  const hasLargeText = useHasLargeText();

  if (account === null || sessionToken === null) {
    return (
      <ListRow
        icon={UserRound}
        title={t('signIn.action')}
        subtitle={t('settings.signInSubtitle')}
        onPress={() => navigation.navigate('SignIn')}
      />
    );
  }
  const { displayName, email } = account.user;
  return (
    <ListRow
      leading={!hasLargeText && <Avatar name={displayName} />}
      title={displayName || t('account.name.missing')}
      subtitle={email}
      onPress={() => navigation.navigate('Account')}
    />
  );
}

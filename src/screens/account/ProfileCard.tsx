import Mail from 'lucide-react-native/icons/mail';
import Server from 'lucide-react-native/icons/server';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { TextEntrySheet } from '../../components/sheets/TextEntrySheet';
import { type Account, MAX_DISPLAY_NAME_LENGTH } from '../../domain/account/account';
import { formatServerUrl } from '../../domain/account/serverUrl';
import { useServiceContext } from '../../hooks/useServiceContext';
import { setDisplayName } from '../../services/account/profile';

interface ProfileCardProps {
  account: Account;
}

export function ProfileCard({ account: { user, serverUrl } }: ProfileCardProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <>
      <ListCard>
        <ListRow
          icon={UserRound}
          title={t('account.name.label')}
          subtitle={user.displayName || t('account.name.missing')}
          onPress={() => setIsEditingName(true)}
        />
        <ListRow icon={Mail} title={t('account.email')} subtitle={user.email} />
        <ListRow icon={Server} title={t('account.server')} subtitle={formatServerUrl(serverUrl)} />
      </ListCard>
      {isEditingName && (
        <TextEntrySheet
          title={t('signIn.name.title')}
          subtitle={t('account.name.explanation')}
          label={t('account.name.label')}
          initialText={user.displayName}
          maxLength={MAX_DISPLAY_NAME_LENGTH}
          inputProps={{ autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false }}
          onSubmit={(name) => setDisplayName(context, name)}
          onClose={() => setIsEditingName(false)}
        />
      )}
    </>
  );
}

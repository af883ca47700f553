import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SignedOutState } from '../../components/SignedOutState';
import { useHasAccount } from '../../hooks/useSession';
import { useStorageTotals } from '../../hooks/useStorageTotals';
import { useAppNavigation } from '../../navigation/routes';

export function SignedOutActivity(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasAccount = useHasAccount();
  const { data: totals } = useStorageTotals();
  // Queued uploads are not shown before the first sign-in.
  const count = hasAccount && totals ? totals.notBackedUp.photoCount : 0;

  return (
    <ScreenScrollView hasTabBar>
      <SignedOutState
        icon={CloudUpload}
        message={count > 0 ? t('signIn.expired.message', { count }) : t('syncActivity.signedOut')}
        onSignIn={() => navigation.navigate('SignIn')}
      />
    </ScreenScrollView>
  );
}

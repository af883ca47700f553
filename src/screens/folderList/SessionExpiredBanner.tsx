import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useStorageTotals } from '../../hooks/useStorageTotals';
import { useAppNavigation } from '../../navigation/routes';

export function SessionExpiredBanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: totals } = useStorageTotals();
  const count = totals ? totals.notBackedUp.photoCount : 0;

  return (
    <Banner
      icon={CloudOff}
      tone="warning"
      title={t('signIn.expired.title')}
      message={t('signIn.expired.message', { count })}
      action={{ label: t('signIn.action'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}

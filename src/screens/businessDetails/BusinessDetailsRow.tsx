import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { useBusinessDetails } from '../../hooks/useBusinessDetails';
import { useAppNavigation } from '../../navigation/routes';

/** Leads to the Business details screen from Settings and from Export. */
export function BusinessDetailsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: details } = useBusinessDetails();

  return (
    <ListRow
      icon={BriefcaseBusiness}
      title={t('businessDetails.title')}
      subtitle={details?.name || t('businessDetails.subtitle')}
      onPress={() => navigation.navigate('BusinessDetails')}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Skeleton } from '../../components/Skeleton';
import { useBusinessDetails } from '../../hooks/useBusinessDetails';
import type { ScreenProps } from '../../navigation/routes';
import { BusinessForm } from './BusinessForm';

export function BusinessDetailsScreen({
  navigation,
}: ScreenProps<'BusinessDetails'>): ReactElement {
  const { t } = useTranslation();
  const { data: details, error, refetch } = useBusinessDetails();

  return (
    <Screen>
      <Header
        title={t('businessDetails.title')}
        subtitle={t('businessDetails.subtitle')}
        onBack={navigation.goBack}
      />
      {details ? (
        <BusinessForm details={details} />
      ) : (
        <ScreenScrollView>
          {error ? (
            <ErrorState error={error} onRetry={refetch} />
          ) : (
            <Skeleton rowCount={4} rowHeight={76} />
          )}
        </ScreenScrollView>
      )}
    </Screen>
  );
}

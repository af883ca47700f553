import { useQuery } from '@tanstack/react-query';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { MediaHeader } from '../../components/photo/MediaHeader';
import { PhotoPlaceholder } from '../../components/photo/PhotoPlaceholder';
import { Screen } from '../../components/Screen';
import { countDaysApart } from '../../domain/photos/comparison';
import type { PhotoPair } from '../../domain/photos/pairs';
import { queryKeys } from '../../hooks/queryKeys';
import { useGuardedMutation } from '../../hooks/useGuardedMutation';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useShowToast } from '../../hooks/useShowToast';
import type { ScreenProps } from '../../navigation/routes';
import { findPhotoPair, unpairPhotos } from '../../services/library/pairPhotos';
import { Comparison } from './Comparison';

export function CompareScreen({ navigation, route }: ScreenProps<'Compare'>): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const showToast = useShowToast();
  const { photoId } = route.params;
  const pairQuery = useQuery({
    queryKey: queryKeys.photoPair(photoId),
    queryFn: () => findPhotoPair(context, photoId),
    gcTime: 0,
  });
  const unpairing = useGuardedMutation({
    mutationFn: ({ before }: PhotoPair) => unpairPhotos(context, before.id),
    onSuccess: () => {
      showToast(t('compare.unpaired'));
      navigation.goBack();
    },
  });
  // The photos stay on screen while it slides away.
  const pair = unpairing.isPending || unpairing.isSuccess ? unpairing.variables : pairQuery.data;

  return (
    <Screen>
      <MediaHeader
        title={t('compare.title')}
        subtitle={pair ? t('compare.daysApart', { count: countDaysApart(pair) }) : undefined}
        exitKind="close"
        onExit={navigation.goBack}
      >
        {pair && (
          <IconButton
            variant="media"
            icon={Unlink}
            label={t('compare.unpair')}
            isDisabled={unpairing.isPending || unpairing.isSuccess}
            onPress={() => unpairing.mutate(pair)}
          />
        )}
      </MediaHeader>
      {pair && <Comparison pair={pair} />}
      {pair === undefined && (
        <PhotoPlaceholder error={pairQuery.error} onRetry={pairQuery.refetch} />
      )}
      {pair === null && (
        <EmptyState
          icon={Unlink}
          title={t('compare.missing.title')}
          message={t('compare.missing.message')}
        >
          <Button label={t('compare.missing.action')} onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}

import { keepPreviousData, useQuery } from '@tanstack/react-query';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ErrorBanner } from '../../components/ErrorBanner';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { queryKeys } from '../../hooks/queryKeys';
import { useFormatters } from '../../hooks/useFormatters';
import { useGuardedMutation } from '../../hooks/useGuardedMutation';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useActor } from '../../hooks/useSession';
import { useShowToast } from '../../hooks/useShowToast';
import { useAppNavigation } from '../../navigation/routes';
import { freeUpSpace, getFreeableSpace } from '../../services/sync/storage/storage';

const DEFAULT_MIN_AGE_DAYS = 30;
const MIN_AGES_IN_DAYS = [90, DEFAULT_MIN_AGE_DAYS, 0];

interface FreeUpSpaceSheetProps {
  onClose: () => void;
}

export function FreeUpSpaceSheet({ onClose }: FreeUpSpaceSheetProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const { formatBytes } = useFormatters();
  const { isSignedIn } = useActor();
  const [minAgeDays, setMinAgeDays] = useState(DEFAULT_MIN_AGE_DAYS);
  const {
    data: volume,
    error,
    isPlaceholderData,
  } = useQuery({
    queryKey: queryKeys.freeableSpace(minAgeDays),
    queryFn: () => getFreeableSpace(context, minAgeDays),
    placeholderData: keepPreviousData,
  });
  const removal = useGuardedMutation({
    mutationFn: () => freeUpSpace(context, minAgeDays),
    onSuccess({ bytes }) {
      showToast(t('settings.freeUp.done', { size: formatBytes(bytes) }));
      onClose();
    },
  });

  if (!isSignedIn) {
    return (
      <ConfirmSheet
        title={t('errors.signed_out')}
        message={t('settings.freeUp.signedOut')}
        confirmLabel={t('signIn.action')}
        onConfirm={() => {
          onClose();
          navigation.navigate('SignIn');
        }}
        onClose={onClose}
      />
    );
  }

  const count = volume?.photoCount ?? 0;
  return (
    <ConfirmSheet
      title={t('settings.freeUp.title')}
      message={t('settings.freeUp.message')}
      confirmLabel={t('settings.freeUp.confirm')}
      isDisabled={count === 0 || isPlaceholderData}
      isLoading={removal.isPending}
      onConfirm={removal.mutate}
      onClose={onClose}
    >
      <SectionHeader title={t('settings.freeUp.age')} />
      <SegmentedControl
        label={t('settings.freeUp.age')}
        segments={MIN_AGES_IN_DAYS.map((days) => ({
          value: days,
          label:
            days === 0 ? t('settings.freeUp.anyAge') : t('settings.freeUp.days', { count: days }),
        }))}
        value={minAgeDays}
        onChange={setMinAgeDays}
      />
      {error && <ErrorBanner error={error} />}
      {volume && (
        <Banner
          icon={HardDrive}
          tone={count === 0 ? 'neutral' : 'primary'}
          message={
            count === 0
              ? t('settings.freeUp.nothing')
              : t('settings.freeUp.estimate', { count, size: formatBytes(volume.bytes) })
          }
        />
      )}
    </ConfirmSheet>
  );
}

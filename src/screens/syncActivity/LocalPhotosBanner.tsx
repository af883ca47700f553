import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useGuardedMutation } from '../../hooks/useGuardedMutation';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useSession } from '../../hooks/useSession';
import { backUpAllPhotos } from '../../services/library/backUpPhotos';

interface LocalPhotosBannerProps {
  count: number;
}

/** Offers to upload the `local` photos, which have no job and so are not in the list. */
export function LocalPhotosBanner({ count }: LocalPhotosBannerProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const { account } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const backUp = useGuardedMutation({
    mutationFn: () => backUpAllPhotos(context),
    onSuccess: () => setIsConfirming(false),
  });

  return (
    <>
      <Banner
        icon={Smartphone}
        tone="warning"
        title={t('syncActivity.local.title', { count })}
        message={t('syncActivity.local.message', { count })}
        action={{ label: t('syncActivity.local.action'), onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('syncActivity.local.confirmTitle', { count })}
          message={t('syncActivity.local.confirmMessage', { email: account?.user.email })}
          confirmLabel={t('syncActivity.local.action')}
          isLoading={backUp.isPending}
          onConfirm={backUp.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

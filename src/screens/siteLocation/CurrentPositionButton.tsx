import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { LocationBanner } from '../../components/LocationBanner';
import { useFormatters } from '../../hooks/useFormatters';
import type { PositionState } from '../../hooks/usePosition';

interface CurrentPositionButtonProps {
  positionState: PositionState;
  isLocating: boolean;
  onLocate: () => void;
}

/** While `isLocating`, it also says what keeps an accurate position from arriving. */
export function CurrentPositionButton({
  positionState,
  isLocating,
  onLocate,
}: CurrentPositionButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { access, position, requestAccess } = positionState;
  const isWaiting = isLocating && access === 'granted';
  const accuracyM = position?.accuracyM ?? null;

  function locateUser(): void {
    onLocate();
    if (access === 'undetermined') {
      requestAccess();
    }
  }

  return (
    <>
      <Button
        variant="soft"
        icon={LocateFixed}
        label={t(isWaiting ? 'siteLocation.locating' : 'siteLocation.usePosition')}
        isLoading={isWaiting}
        onPress={locateUser}
      />
      {isLocating && (
        <LocationBanner
          positionState={positionState}
          message={t('siteLocation.locationUnavailable')}
        />
      )}
      {isWaiting && accuracyM !== null && (
        <Banner
          icon={Satellite}
          tone="warning"
          message={t('siteLocation.weakSignal', { accuracy: formatDistance(accuracyM) })}
        />
      )}
    </>
  );
}

import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useGuardedMutation } from '../hooks/useGuardedMutation';
import type { PositionState } from '../hooks/usePosition';
import { usePlatform } from '../hooks/useServiceContext';
import { Banner } from './Banner';

interface LocationBannerProps {
  positionState: PositionState;
  /** What the missing access means on this screen. */
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** Says why there is no precise location and offers the remedy. Empty when access is granted. */
export function LocationBanner({
  positionState: { access, requestAccess },
  message,
  style,
}: LocationBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const { mutate: openSettings } = useGuardedMutation({
    mutationFn: () =>
      access === 'servicesDisabled' ? links.openLocationSettings() : links.openSystemSettings(),
  });
  if (access === null || access === 'granted') {
    return null;
  }
  const cause = access === 'approximate' || access === 'servicesDisabled' ? access : 'off';
  const action =
    access === 'undetermined' || access === 'denied'
      ? { label: t('location.allow'), onPress: requestAccess }
      : { label: t('location.settings'), onPress: openSettings };

  return (
    <Banner
      icon={MapPinOff}
      tone="warning"
      title={t(`location.${cause}`)}
      message={message}
      action={action}
      style={style}
    />
  );
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { FailedCapturesBanner } from '../../components/FailedCapturesBanner';
import { LocationBanner } from '../../components/LocationBanner';
import { MaxFontScaleContext } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { ActiveFolder } from '../../domain/location/autoFolder';
import { useFormatters } from '../../hooks/useFormatters';
import type { PositionState } from '../../hooks/usePosition';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { createStyles } from '../../theme/createStyles';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { FolderChangeLabel } from './FolderChangeLabel';
import type { Shutter } from './useShutter';

/** After this many shots, the location banner stops covering the frame for the rest of the visit. */
const LOCATION_BANNER_SHOT_COUNT = 1;

interface CameraNoticesProps {
  activeFolder: ActiveFolder;
  positionState: PositionState;
  shutter: Shutter;
  onOpenPicker: () => void;
}

/** Lies over the top of the viewfinder. */
export function CameraNotices({
  activeFolder: { folder, siteDistanceM },
  positionState,
  shutter,
  onOpenPicker,
}: CameraNoticesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDistance } = useFormatters();
  const errorMessage = shutter.error && getErrorMessage(t, shutter.error);
  useAnnouncement(errorMessage);

  const [initialFolderId] = useState(folder?.id);
  const [hasFolderChanged, setHasFolderChanged] = useState(false);
  // The header names "Unsorted" before the first shot creates it.
  const isNewUnsorted =
    initialFolderId === undefined && folder?.name === t('folders.defaultNames.unsorted');
  if (!hasFolderChanged && folder?.id !== initialFolderId && !isNewUnsorted) {
    setHasFolderChanged(true);
  }

  return (
    <MaxFontScaleContext value={COMPACT_FONT_SCALE}>
      <View style={styles.notices}>
        {errorMessage !== null && (
          <Banner
            icon={CircleAlert}
            tone="danger"
            title={t('camera.shotFailed')}
            message={errorMessage}
            action={{ label: t('common.dismiss'), onPress: shutter.dismissError }}
          />
        )}
        <FailedCapturesBanner />
        {shutter.pressCount <= LOCATION_BANNER_SHOT_COUNT && (
          <LocationBanner
            positionState={positionState}
            message={t(
              `camera.location.${positionState.access === 'approximate' ? 'approximate' : 'off'}`,
            )}
            style={styles.banner}
          />
        )}
        {siteDistanceM !== null && (
          <Banner
            icon={Navigation}
            tone="warning"
            title={t('camera.farFromSite.title', { distance: formatDistance(siteDistanceM) })}
            message={t('camera.farFromSite.message')}
            action={{ label: t('camera.farFromSite.action'), onPress: onOpenPicker }}
            style={styles.banner}
          />
        )}
        {hasFolderChanged && folder && <FolderChangeLabel key={folder.id} name={folder.name} />}
      </View>
    </MaxFontScaleContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notices: {
    position: 'absolute',
    top: 10,
    left: 10,
    right: 10,
    gap: 8,
    pointerEvents: 'box-none',
  },
  banner: { backgroundColor: colors.surface },
}));

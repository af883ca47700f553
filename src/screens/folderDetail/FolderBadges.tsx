import { useIsFocused } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { getSite } from '../../domain/folders/folder';
import { getFolderPath } from '../../domain/folders/folderTree';
import { isInsideSite, isPositionAccurate, type Site } from '../../domain/location/position';
import { isFolderOwner } from '../../domain/permissions';
import { useFormatters } from '../../hooks/useFormatters';
import { usePosition } from '../../hooks/usePosition';
import { useActor } from '../../hooks/useSession';
import { useSettings } from '../../hooks/useSettings';
import type { FolderProps } from './FolderProps';

export function FolderBadges({ tree, folder }: FolderProps): ReactElement | null {
  const { t } = useTranslation();
  const actor = useActor();
  const site = getSite(folder);

  function getSharingLabel(): string | null {
    if (!isFolderOwner(actor, folder)) {
      return t('folderDetail.badges.sharedWithYou');
    }
    // The phone cannot count the crews of several folders, because they may overlap.
    if (getFolderPath(tree, folder.id).some(({ id, isShared }) => isShared && id !== folder.id)) {
      return t('folders.shared');
    }
    return folder.isShared
      ? t('folderDetail.badges.sharedWith', { count: folder.crewCount })
      : null;
  }

  const sharingLabel = getSharingLabel();
  if (site === null && sharingLabel === null) {
    return null;
  }
  return (
    <View style={styles.badges}>
      {site !== null && <SiteBadge site={site} />}
      {sharingLabel !== null && <Badge icon={Users} label={sharingLabel} />}
    </View>
  );
}

interface SiteBadgeProps {
  site: Site;
}

function SiteBadge({ site }: SiteBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { autoFolderEnabled } = useSettings();
  const { position } = usePosition(useIsFocused() && autoFolderEnabled);
  const isOnSite =
    position !== null && isPositionAccurate(position) && isInsideSite(site, position);
  const radius = formatDistance(site.radiusM);
  return (
    <Badge
      icon={MapPin}
      tone={isOnSite ? 'success' : 'neutral'}
      label={t(isOnSite ? 'folderDetail.badges.onSite' : 'folderDetail.badges.site', { radius })}
    />
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});

import { compact } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Cloud from 'lucide-react-native/icons/cloud';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatUtcOffset } from '../../domain/capture/captureTime';
import { formatCoordinates } from '../../domain/location/position';
import { getPhotoCoordinates, type Photo } from '../../domain/photos/photo';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { usePlatform } from '../../hooks/useServiceContext';
import { useHasAccount } from '../../hooks/useSession';
import { SyncStatus } from './SyncStatus';

interface PhotoFactsProps {
  photo: Photo;
}

function joinParts(...parts: (string | false | null)[]): string {
  return compact(parts).join(' · ');
}

export function PhotoFacts({ photo }: PhotoFactsProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const hasAccount = useHasAccount();
  const { formatDateTime, formatDay, formatTime, formatDistance } = useFormatters();
  const { accuracyM, uploadedAt, utcOffsetMinutes } = photo;
  const coordinates = getPhotoCoordinates(photo);

  const isInOtherOffset = utcOffsetMinutes !== clock.getUtcOffsetMinutes(photo.takenAt);
  const captureTime = joinParts(
    formatDateTime(photo),
    isInOtherOffset && `UTC${formatUtcOffset(utcOffsetMinutes)}`,
  );
  const location =
    coordinates === null
      ? t('viewer.facts.noLocation')
      : joinParts(
          formatCoordinates(coordinates),
          accuracyM !== null && `±${formatDistance(accuracyM)}`,
        );
  const uploadTime =
    uploadedAt === null
      ? t('viewer.facts.notUploaded')
      : `${formatDay(uploadedAt)}, ${formatTime(uploadedAt)}`;
  const syncFact = (
    <Fact icon={Cloud} label={t('viewer.facts.sync')} value={<SyncStatus photo={photo} />} />
  );
  // A row with a button comes first, because a small screen shows the last rows only on a scroll.
  const hasSyncAction = hasAccount && ['local', 'failed'].includes(photo.syncState);

  return (
    <View>
      {hasSyncAction && syncFact}
      <Fact icon={Clock} label={t('viewer.facts.taken')} value={captureTime} />
      <Fact icon={MapPin} label={t('viewer.facts.location')} value={location} />
      {hasAccount && (
        <Fact
          icon={User}
          label={t('viewer.facts.uploaded')}
          value={joinParts(photo.uploaderName, uploadTime)}
        />
      )}
      {!hasSyncAction && syncFact}
    </View>
  );
}

interface FactProps {
  icon: LucideIcon;
  label: string;
  value: string | ReactElement;
}

function Fact({ icon, label, value }: FactProps): ReactElement {
  const isStacked = useHasLargeText();
  return (
    <View style={isStacked ? styles.stackedFact : styles.fact}>
      {!isStacked && <Icon icon={icon} size={17} color="textMuted" />}
      <Text color="textMuted">{label}</Text>
      <View style={!isStacked && styles.value}>
        {typeof value === 'string' ? (
          <Text selectable align={isStacked ? undefined : 'right'}>
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { minHeight: 30, flexDirection: 'row', alignItems: 'center', gap: 9, paddingHorizontal: 4 },
  stackedFact: { alignItems: 'flex-start', padding: 4 },
  value: { flex: 1, alignItems: 'flex-end' },
});

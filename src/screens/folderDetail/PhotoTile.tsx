import { compact } from 'es-toolkit';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { usePhotoLabel } from '../../components/photo/usePhotoLabel';
import { PhotoThumbnail } from '../../components/PhotoThumbnail';
import { TagChip } from '../../components/TagChip';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getInitials } from '../../domain/account/initials';
import type { Photo } from '../../domain/photos/photo';
import { useHasAccount } from '../../hooks/useSession';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/metrics';
import { COMPACT_FONT_SCALE } from '../../theme/typography';

const SYNC_ICONS = {
  queued: ArrowUp,
  uploading: ArrowUp,
  failed: TriangleAlert,
  cloudOnly: Cloud,
  local: CloudOff,
};

interface PhotoTileProps {
  photo: Photo;
  /** Undefined outside a selection. */
  isSelected: boolean | undefined;
  onPress: (photoId: string) => void;
  onLongPress: (photoId: string) => void;
}

export const PhotoTile = memo(function PhotoTile({
  photo,
  isSelected,
  onPress,
  onLongPress,
}: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const getPhotoLabel = usePhotoLabel();
  const hasAccount = useHasAccount();
  const syncState = !hasAccount || photo.syncState === 'synced' ? null : photo.syncState;
  const initials = getInitials(photo.uploaderName ?? '');
  const hasNote = photo.note !== '';
  const label = compact([
    getPhotoLabel(photo),
    photo.uploaderName && t('folderDetail.photo.uploader', { name: photo.uploaderName }),
    syncState && t(`folderDetail.photo.${syncState}`),
    hasNote && t('folderDetail.photo.note'),
  ]).join(', ');

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => onPress(photo.id)}
      onLongPress={() => onLongPress(photo.id)}
    >
      <PhotoThumbnail photo={photo}>
        {isSelected && <View style={[StyleSheet.absoluteFill, styles.selectedOutline]} />}
        <View style={styles.tag}>
          <TagChip tag={photo.tag} />
        </View>
        {isSelected !== undefined && (
          <View style={[styles.marker, styles.checkbox, isSelected && styles.checked]}>
            {isSelected && <Icon icon={Check} size={14} color="onBrand" />}
          </View>
        )}
        {isSelected === undefined && hasNote && (
          <View style={[styles.marker, styles.note]}>
            <Icon icon={MessageSquareText} size={13} color="onMedia" />
          </View>
        )}
        {syncState !== null && (
          <View style={[styles.marker, styles.syncState]}>
            <Icon
              icon={SYNC_ICONS[syncState]}
              size={13}
              color={syncState === 'failed' ? 'pending' : 'onMedia'}
            />
          </View>
        )}
        {initials !== '' && (
          <View style={[styles.marker, styles.initials]}>
            <Text variant="badge" color="onMedia" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {initials}
            </Text>
          </View>
        )}
      </PhotoThumbnail>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, shadows }) => ({
  selectedOutline: { borderWidth: 3, borderColor: colors.primary, borderRadius: RADII.photo },
  tag: { position: 'absolute', top: 6, left: 6 },
  marker: {
    position: 'absolute',
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  checkbox: {
    top: 6,
    right: 6,
    width: 24,
    height: 24,
    borderWidth: 2,
    borderColor: colors.onMedia,
    backgroundColor: colors.mediaTint,
    boxShadow: shadows.control,
  },
  checked: { backgroundColor: colors.brand },
  note: { top: 6, right: 6, backgroundColor: colors.mediaOverlay },
  syncState: { bottom: 6, left: 6, backgroundColor: colors.mediaOverlay },
  initials: { right: 6, bottom: 6, paddingHorizontal: 6, backgroundColor: colors.mediaOverlay },
}));

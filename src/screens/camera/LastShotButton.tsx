import { skipToken, useQuery } from '@tanstack/react-query';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Icon } from '../../components/Icon';
import { PhotoThumbnail } from '../../components/PhotoThumbnail';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { queryKeys } from '../../hooks/queryKeys';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useAppNavigation } from '../../navigation/routes';
import { findNewestPhoto } from '../../services/library/readLibrary';
import { createStyles } from '../../theme/createStyles';
import { RADII, TRANSITION } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

export const LAST_SHOT_SIZE = 56;
const BORDER_WIDTH = 2;

interface LastShotButtonProps {
  folderId: string | null;
}

/** The active folder's newest photo, under a spinner while shots are being processed. */
export function LastShotButton({ folderId }: LastShotButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const context = useServiceContext();
  const navigation = useAppNavigation();
  const savingCount = useStore(
    context.captureStore,
    ({ captures }) => captures.filter(({ error }) => error === null).length,
  );
  const { data: photo } = useQuery({
    queryKey: queryKeys.newestPhoto(folderId),
    queryFn: folderId === null ? skipToken : () => findNewestPhoto(context, folderId),
  });

  return (
    <View style={styles.slot}>
      {!photo && savingCount === 0 && <Icon icon={ImageIcon} color="outline" />}
      {photo && (
        <Touchable
          aria-label={t('camera.lastPhoto')}
          style={styles.button}
          onPress={() =>
            navigation.navigate('PhotoViewer', {
              photoId: photo.id,
              folderId: photo.folderId,
              tagFilter: 'all',
            })
          }
        >
          <Animated.View key={photo.id} entering={ZoomIn.duration(TRANSITION.duration)}>
            <PhotoThumbnail photo={photo} size={LAST_SHOT_SIZE - 2 * BORDER_WIDTH} />
          </Animated.View>
        </Touchable>
      )}
      {savingCount > 0 && (
        <View
          accessible
          role="progressbar"
          aria-label={t('camera.saving', { count: savingCount })}
          style={[StyleSheet.absoluteFill, styles.progress]}
        >
          <ActivityIndicator aria-hidden color={colors.onMedia} />
          {savingCount > 1 && (
            <Text variant="badge" color="onMedia" allowFontScaling={false}>
              {savingCount}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  slot: {
    width: LAST_SHOT_SIZE,
    height: LAST_SHOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    backgroundColor: colors.mediaControl,
  },
  button: {
    flex: 1,
    alignSelf: 'stretch',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.onMedia,
    borderRadius: RADII.tile,
  },
  progress: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    backgroundColor: colors.mediaOverlay,
  },
}));

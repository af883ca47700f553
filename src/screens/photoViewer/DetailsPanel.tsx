import { useMutation } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../components/Icon';
import { TagControl } from '../../components/TagControl';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Photo, PhotoTag } from '../../domain/photos/photo';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useIsWindowShort } from '../../hooks/useWindowSize';
import { tagPhotos } from '../../services/library/editPhotos';
import { createStyles } from '../../theme/createStyles';
import { GAP, GUTTER, MIN_TARGET_SIZE, RADII } from '../../theme/metrics';
import { PhotoFacts } from './PhotoFacts';
import { ViewerActions } from './ViewerActions';
import type { ViewerAction } from './ViewerSheet';

const HIDE_DRAG_DISTANCE = 12;
/** The part of the handle's target that lies above the panel's visible edge. */
const HANDLE_OVERHANG = 18;

interface DetailsPanelProps {
  photo: Photo;
  onAction: (action: ViewerAction) => void;
  onHeightChange: (height: number) => void;
  onHide: () => void;
}

export function DetailsPanel({
  photo,
  onAction,
  onHeightChange,
  onHide,
}: DetailsPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const context = useServiceContext();
  const maxHeight = useIsWindowShort() ? '62%' : '70%';
  const tagging = useMutation({
    mutationFn: (tag: PhotoTag) => tagPhotos(context, [photo.id], tag),
  });
  const drag = Gesture.Pan()
    .activeOffsetY(HIDE_DRAG_DISTANCE)
    .onStart(() => scheduleOnRN(onHide));
  const hasNote = photo.note !== '';

  return (
    <Animated.View
      entering={SlideInDown}
      exiting={SlideOutDown}
      style={[styles.panel, { maxHeight }]}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      <View style={[StyleSheet.absoluteFill, styles.surface]} />
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          <Touchable aria-label={t('viewer.hideDetails')} style={styles.handle} onPress={onHide}>
            <View style={styles.handleBar} />
          </Touchable>
        </View>
      </GestureDetector>
      <ScrollView
        persistentScrollbar
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <TagControl value={photo.tag} onChange={tagging.mutate} />
        <Touchable
          aria-label={hasNote ? t('viewer.note.current', { note: photo.note }) : undefined}
          style={styles.note}
          onPress={() => onAction('note')}
        >
          <Text color={hasNote ? 'text' : 'textMuted'} numberOfLines={3} style={styles.noteText}>
            {hasNote ? photo.note : t('viewer.note.add')}
          </Text>
          <Icon icon={Pencil} size={16} color="textMuted" />
        </Touchable>
        <PhotoFacts photo={photo} />
      </ScrollView>
      <ViewerActions photo={photo} onAction={onAction} />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  surface: {
    top: HANDLE_OVERHANG,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  handle: { height: MIN_TARGET_SIZE, alignItems: 'center', paddingTop: HANDLE_OVERHANG + 9 },
  handleBar: { width: 38, height: 5, borderRadius: RADII.pill, backgroundColor: colors.outline },
  content: { gap: 10, paddingHorizontal: GUTTER, paddingBottom: 8 },
  note: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    padding: GAP,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.field,
  },
  noteText: { flex: 1 },
}));

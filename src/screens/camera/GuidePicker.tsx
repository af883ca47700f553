import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { usePhotoLabel } from '../../components/photo/usePhotoLabel';
import { PhotoThumbnail } from '../../components/PhotoThumbnail';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { GuidePhoto } from '../../domain/photos/pairs';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/metrics';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import type { BeforeGuide } from './useBeforeGuide';

const ITEM_SIZE = 50;
const BORDER_WIDTH = 2;
/** The half item shows that the list scrolls. */
const VISIBLE_ITEM_COUNT = 3.5;

interface GuidePickerProps {
  guide: BeforeGuide;
}

/** The Before photos that still need an After photo. */
export function GuidePicker({
  guide: { candidates, photo, choosePhoto },
}: GuidePickerProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const getPhotoLabel = usePhotoLabel();
  const listRef = useRef<FlatList<GuidePhoto>>(null);
  const selectedIndex = candidates?.findIndex(({ id }) => id === photo?.id) ?? -1;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: Math.max(0, selectedIndex - 1) * ITEM_SIZE });
  }, [selectedIndex]);

  if (candidates === undefined) {
    return null;
  }
  const photoCount = candidates.length;
  return (
    <View style={styles.picker}>
      {photoCount > 0 && (
        <FlatList
          ref={listRef}
          horizontal
          role="radiogroup"
          aria-label={t('compare.guide.photos')}
          data={candidates}
          extraData={selectedIndex}
          showsHorizontalScrollIndicator={false}
          style={[styles.list, { width: Math.min(photoCount, VISIBLE_ITEM_COUNT) * ITEM_SIZE }]}
          renderItem={({ item: candidate, index }) => (
            <Touchable
              role="radio"
              aria-checked={index === selectedIndex}
              aria-label={getPhotoLabel(candidate)}
              style={[styles.item, index === selectedIndex ? styles.selected : styles.unselected]}
              onPress={() => choosePhoto(candidate)}
            >
              <PhotoThumbnail photo={candidate} size={ITEM_SIZE - 2 * BORDER_WIDTH} />
            </Touchable>
          )}
        />
      )}
      <Text
        aria-live="polite"
        variant="captionStrong"
        color="onMedia"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.caption}
      >
        {photoCount > 0
          ? t('compare.guide.position', { position: selectedIndex + 1, photoCount })
          : t('compare.guide.empty')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  picker: {
    position: 'absolute',
    left: 10,
    // Clears the watermark and the zoom control.
    bottom: 64,
    maxWidth: '94%',
    flexDirection: 'row',
    alignItems: 'center',
    padding: 4,
    borderRadius: RADII.button,
    backgroundColor: colors.mediaOverlay,
  },
  list: { flexGrow: 0, flexShrink: 0 },
  item: { padding: BORDER_WIDTH, borderRadius: RADII.tile },
  selected: { backgroundColor: colors.before },
  unselected: { opacity: 0.7 },
  caption: { flexShrink: 1, paddingHorizontal: 8, paddingVertical: 6 },
}));

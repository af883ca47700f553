import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { type CaptureTime, getCaptureDay } from '../../domain/capture/captureTime';
import type { Photo } from '../../domain/photos/photo';
import { useFormatters } from '../../hooks/useFormatters';
import { GAP, GUTTER, MIN_TARGET_SIZE } from '../../theme/metrics';
import type { PhotoSelection } from './usePhotoSelection';

interface DayHeadingProps {
  captureTime: CaptureTime;
  /** The day's photos in the pages that are loaded. */
  photos: Photo[];
  selection: PhotoSelection;
}

export function DayHeading({ captureTime, photos, selection }: DayHeadingProps): ReactElement {
  const { t } = useTranslation();
  const title = useFormatters().formatDayHeading(captureTime);
  const isSelected = photos.every(({ id }) => selection.isSelected(id));
  const label = t(`folderDetail.selection.${isSelected ? 'deselectDay' : 'selectDay'}`);

  return (
    <View style={styles.heading}>
      <Text role="heading" variant="captionStrong" color="textMuted" style={styles.title}>
        {title}
      </Text>
      {selection.isActive && (
        <Button
          variant="link"
          label={label}
          aria-label={`${label}, ${title}`}
          onPress={() =>
            selection.setDaySelected({ day: getCaptureDay(captureTime), isSelected: !isSelected })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The button's height is reserved, so that the rows stay still when a selection starts.
  heading: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: GUTTER + 4,
  },
  title: { flex: 1 },
});

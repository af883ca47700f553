import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PhotoThumbnail } from '../../components/PhotoThumbnail';
import type { ExportPhoto } from '../../domain/export/exportContent';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/metrics';

const THUMBNAIL_SIZE = 116;

/** From the front to the back. */
const POSITIONS = [
  { zIndex: 2 },
  { zIndex: 1, transform: [{ translateX: 62 }, { rotate: '9deg' }, { scale: 0.86 }] },
  { zIndex: 0, transform: [{ translateX: -62 }, { rotate: '-9deg' }, { scale: 0.86 }] },
];

interface PhotoStackProps {
  /** Oldest first. */
  photos: ExportPhoto[];
}

/** The newest photos, overlapping. Decorative. */
export function PhotoStack({ photos }: PhotoStackProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.stack}>
      {photos
        .slice(-POSITIONS.length)
        .reverse()
        .map((photo, index) => (
          <View key={photo.id} style={[styles.frame, POSITIONS[index]]}>
            <PhotoThumbnail photo={photo} size={THUMBNAIL_SIZE} />
          </View>
        ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  stack: {
    height: THUMBNAIL_SIZE + 16,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  frame: {
    position: 'absolute',
    padding: 4,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));

import ImageIcon from 'lucide-react-native/icons/image';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Photo } from '../domain/photos/photo';
import { usePlatform } from '../hooks/useServiceContext';
import { useThumbnailDownload } from '../hooks/useThumbnailDownload';
import { resolvePath } from '../services/library/photoPaths';
import { createStyles } from '../theme/createStyles';
import { RADII } from '../theme/metrics';
import { Icon } from './Icon';

interface PhotoThumbnailProps {
  photo: Pick<Photo, 'id' | 'thumbnailPath'>;
  /** Defaults to the parent's width. */
  size?: number;
  /** Omitted where the control around the thumbnail has the label. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the image. */
  children?: ReactNode;
}

/** A square thumbnail, or a placeholder while its file is not on the phone. */
export function PhotoThumbnail({
  photo: { id, thumbnailPath },
  size,
  label,
  style,
  children,
}: PhotoThumbnailProps): ReactElement {
  const styles = useStyles();
  const { ImageView, files } = usePlatform();
  const [failedPath, setFailedPath] = useState<string | null>(null);

  useThumbnailDownload(id, thumbnailPath);

  return (
    <View style={[styles.frame, { width: size ?? '100%', height: size }, style]}>
      {thumbnailPath === null || thumbnailPath === failedPath ? (
        <Icon icon={ImageIcon} color="outline" />
      ) : (
        <ImageView
          path={resolvePath(files, thumbnailPath)}
          contentFit="cover"
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedPath(thumbnailPath)}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.photo,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
}));

import ImageIcon from 'lucide-react-native/icons/image';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Size } from '../../domain/geometry';
import type { Photo } from '../../domain/photos/photo';
import { usePlatform } from '../../hooks/useServiceContext';
import { useThumbnailDownload } from '../../hooks/useThumbnailDownload';
import { resolvePath } from '../../services/library/photoPaths';
import { createStyles } from '../../theme/createStyles';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { MarkupLayer } from './MarkupLayer';

interface PhotoImageProps {
  photo: Pick<Photo, 'id' | 'localPath' | 'thumbnailPath' | 'markup'>;
  /** Has the photo's aspect ratio. */
  size: Size;
  isFullResolution?: boolean;
  isMarkupHidden?: boolean;
}

/** The whole photo. Its thumbnail shows until the original is downloaded and decoded. */
export function PhotoImage({
  photo: { id, localPath, thumbnailPath, markup },
  size,
  isFullResolution,
  isMarkupHidden = false,
}: PhotoImageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ImageView, files } = usePlatform();
  const [failedPath, setFailedPath] = useState<string>();
  const isUnreadable = localPath === failedPath;

  useThumbnailDownload(id, thumbnailPath);

  return (
    <View style={[styles.frame, size]}>
      {thumbnailPath === null ? (
        <Icon icon={ImageIcon} size={40} color="outline" />
      ) : (
        <ImageView
          path={resolvePath(files, thumbnailPath)}
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      {localPath !== null && !isUnreadable && (
        <ImageView
          path={resolvePath(files, localPath)}
          contentFit="cover"
          isFullResolution={isFullResolution}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedPath(localPath)}
        />
      )}
      {markup.length > 0 && !isMarkupHidden && <MarkupLayer size={size} shapes={markup} />}
      {isUnreadable && <Badge tone="warning" icon={TriangleAlert} label={t('viewer.unreadable')} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surface },
}));

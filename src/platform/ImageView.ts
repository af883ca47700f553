import type { ImageStyle, StyleProp } from 'react-native';

export interface ImageViewProps {
  /** The absolute path of an image in the app's storage. */
  path: string;
  contentFit: 'cover' | 'contain';
  style: StyleProp<ImageStyle>;
  /** Decodes every pixel instead of the view's size, for an image that can be zoomed. */
  isFullResolution?: boolean;
  /** Omitted for a decorative image. */
  accessibilityLabel?: string;
  /** Called when the file is missing or cannot be decoded. */
  onError?: () => void;
}

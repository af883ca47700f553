import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '../../components/photo/PhotoImage';
import { fitSize, type Size } from '../../domain/geometry';
import type { GuidePhoto } from '../../domain/photos/pairs';

interface GuideOverlayProps {
  photo: GuidePhoto;
  frameSize: Size;
}

/** A translucent Before photo over the preview. */
export function GuideOverlay({ photo, frameSize }: GuideOverlayProps): ReactElement {
  // The screen does not rotate, so a landscape photo lies on its side, as the phone will.
  const isLandscape = photo.width > photo.height;
  const bounds = isLandscape ? { width: frameSize.height, height: frameSize.width } : frameSize;

  return (
    <View aria-hidden testID="before-guide" style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View needsOffscreenAlphaCompositing style={[styles.photo, isLandscape && styles.rotated]}>
        <PhotoImage photo={photo} size={fitSize(photo, bounds)} isMarkupHidden />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  photo: { opacity: 0.42 },
  rotated: { transform: [{ rotate: '90deg' }] },
});

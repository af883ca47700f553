import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactElement, type ReactNode, type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { fitSize, type Size } from '../../domain/geometry';
import { usePlatform } from '../../hooks/useServiceContext';
import type { CameraHandle } from '../../platform/Camera';
import type { CameraControls } from './useCameraControls';
import { ViewfinderGestures } from './ViewfinderGestures';
import { ZoomControl } from './ZoomControl';

const FRAME_RATIO: Size = { width: 3, height: 4 };

interface ViewfinderProps {
  cameraRef: RefObject<CameraHandle | null>;
  controls: CameraControls;
  isActive: boolean;
  /** Its result covers exactly the frame that a capture saves. */
  renderOverlay: (frameSize: Size) => ReactNode;
}

/** Shows the whole frame: as wide as the screen, or narrower where the screen is too short. */
export function Viewfinder({
  cameraRef,
  controls,
  isActive,
  renderOverlay,
}: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { camera, logger } = usePlatform();
  const largestFrameSize = fitSize(FRAME_RATIO, useWindowDimensions());
  const [availableSize, setAvailableSize] = useState(largestFrameSize);
  const frameSize = fitSize(FRAME_RATIO, availableSize);

  function focusAt(point: { x: number; y: number }): void {
    // A newer tap cancels the previous one, which then rejects.
    cameraRef.current
      ?.focusAt(point)
      .catch((error: unknown) => logger.logWarning('Could not focus the camera', error));
  }

  return (
    <View
      style={[styles.viewfinder, { height: largestFrameSize.height }]}
      onLayout={({ nativeEvent }) => setAvailableSize(nativeEvent.layout)}
    >
      {controls.status === 'failed' ? (
        <EmptyState
          icon={CameraOff}
          tone="warning"
          title={t('camera.error.title')}
          message={t('camera.error.message')}
        >
          <Button label={t('common.retry')} onPress={controls.restartSession} />
        </EmptyState>
      ) : (
        <>
          <View style={[styles.frame, frameSize]}>
            <camera.Preview
              ref={cameraRef}
              style={StyleSheet.absoluteFill}
              facing={controls.facing}
              isActive={isActive}
              isTorchOn={controls.lightMode === 'torch'}
              zoom={controls.zoom}
              {...controls.sessionListeners}
            />
            {renderOverlay(frameSize)}
            <ViewfinderGestures onTap={focusAt} onPinch={controls.scaleZoom} />
          </View>
          <ZoomControl controls={controls} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flexShrink: 1 },
  frame: { alignSelf: 'center', overflow: 'hidden' },
});

import { useEffect, useEffectEvent, useImperativeHandle, type ReactElement } from 'react';
import { useStore } from 'zustand';

import type {
  Camera,
  CameraCapabilities,
  CameraFacing,
  CameraPreviewProps,
} from '../../src/platform/Camera';
import { createDiskFullError } from './Disk';
import { resampleJpeg } from './imageProcessor';
import type { StandInContext } from './StandInContext';

const JPEG_QUALITY = 90;
const CAPABILITIES: Record<CameraFacing, CameraCapabilities> = {
  back: { hasFlash: true, hasTorch: true, minZoom: 0.5, maxZoom: 8 },
  front: { hasFlash: false, hasTorch: false, minZoom: 1, maxZoom: 2 },
};

/** Writes the current scene to a temporary JPEG, and resolves to its absolute path. */
export async function captureScene(
  { host, state, disk, runCall }: StandInContext,
  scale: number,
): Promise<string> {
  const { cameraScene, isDiskFull } = state.getState();
  const path = `${disk.storageRoot}/tmp/${crypto.randomUUID()}.jpg`;
  const sceneBytes =
    typeof cameraScene === 'string' ? await host.readScene(cameraScene) : cameraScene;
  const jpegBytes =
    scale === 1
      ? sceneBytes
      : resampleJpeg(await host.loadSkia(), sceneBytes, { scale, quality: JPEG_QUALITY });

  return runCall(async () => {
    if (isDiskFull) {
      throw createDiskFullError(path);
    }
    await disk.writeFile(path, jpegBytes);
    return path;
  });
}

export function createCamera(context: StandInContext): Camera {
  const { host, state, records, runCall } = context;

  function Preview(props: CameraPreviewProps): ReactElement {
    const { ref, style, facing, isActive, zoom, onStarted, onStopped, onError } = props;
    const { cameraScene, cameraPermission, isCameraAvailable } = useStore(state);
    const canStart = isCameraAvailable && cameraPermission === 'granted';
    const isRunning = isActive && canStart;
    // A scene has no pixels beyond the main lens's frame.
    const scale = Math.max(zoom, 1);

    const reportStarted = useEffectEvent(onStarted);
    const reportStopped = useEffectEvent(onStopped);
    const reportError = useEffectEvent(onError);

    useEffect(() => {
      if (!isActive) {
        return undefined;
      }
      if (!canStart) {
        reportError(new Error(`Cannot start the camera with facing=${facing}`));
        return undefined;
      }
      reportStarted(CAPABILITIES[facing]);
      return () => reportStopped();
    }, [isActive, canStart, facing]);

    useImperativeHandle(ref, () => ({
      capturePhoto: (flashMode) =>
        runCall(() => {
          if (!isRunning) {
            throw new Error('capturePhoto was called while the camera is stopped');
          }
          records.captureFlashModes.push(flashMode);
          return captureScene(context, scale);
        }),
      focusAt: (point) =>
        runCall(() => {
          records.focusPoints.push(point);
        }),
    }));

    return (
      <host.Image
        source={canStart ? cameraScene : undefined}
        contentFit="contain"
        scale={scale}
        style={style}
        testID="camera-preview"
      />
    );
  }

  return {
    getPermission: () => runCall(() => state.getState().cameraPermission),
    requestPermission: () =>
      runCall(async () => {
        if (['undetermined', 'denied'].includes(state.getState().cameraPermission)) {
          state.setState({ cameraPermission: await host.systemUi.requestCameraPermission() });
        }
        return state.getState().cameraPermission;
      }),
    Preview,
  };
}

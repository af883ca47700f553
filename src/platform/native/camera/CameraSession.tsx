import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {
  Camera,
  usePhotoOutput,
  type CameraDevice,
  type CameraRef,
} from 'react-native-vision-camera';

import type { CameraPreviewProps } from '../../Camera';
import { getCapabilities, getDeviceZoom, getMainLensZoom } from './deviceCapabilities';

interface CameraSessionProps extends Omit<CameraPreviewProps, 'facing'> {
  device: CameraDevice;
}

/** CameraX cancels a zoom or torch change that is superseded or that precedes the session's start. */
function isCancelledControlChange(error: Error): boolean {
  return error.message.includes('OperationCanceledException');
}

export function CameraSession({
  ref,
  device,
  style,
  isActive,
  isTorchOn,
  zoom,
  onStarted,
  onStopped,
  onError,
}: CameraSessionProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  // VisionCamera defaults to HEIC on iOS.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const [isStarted, setIsStarted] = useState(false);
  const [isInterrupted, setIsInterrupted] = useState(false);
  const isRunning = isStarted && !isInterrupted;
  const torchMode = isTorchOn ? 'on' : 'off';

  const reportStarted = useEffectEvent(() => onStarted(getCapabilities(device)));
  const reportStopped = useEffectEvent(onStopped);
  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    reportStarted();
    return () => reportStopped();
  }, [isRunning]);

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto(flashMode) {
        const settings = { flashMode: device.hasFlash ? flashMode : 'off' };
        const { filePath } = await photoOutput.capturePhotoToFile(settings, {});
        return filePath;
      },
      async focusAt(point) {
        await cameraRef.current?.focusTo(point);
      },
    }),
    [device, photoOutput],
  );

  function handleStarted(): void {
    setIsStarted(true);
    // iOS reports no end for an interruption during which the session was stopped.
    setIsInterrupted(false);
  }

  function handleError(error: Error): void {
    if (!isCancelledControlChange(error)) {
      onError(error);
    }
  }

  return (
    <Camera
      ref={cameraRef}
      style={style}
      device={device}
      isActive={isActive}
      outputs={[photoOutput]}
      // The photo's 3:4 format takes priority over the screen's size.
      constraints={[{ resolutionBias: photoOutput }]}
      resizeMode="contain"
      // Android's default SurfaceView ignores the opacity and transforms of screen transitions.
      implementationMode="compatible"
      mirrorMode="off"
      allowHapticsAndSystemSoundsPlayback
      // Android resets zoom and torch when the session stops. Changing the props applies them again.
      zoom={isRunning ? getDeviceZoom(device, zoom) : getMainLensZoom(device)}
      torchMode={isRunning && device.hasTorch ? torchMode : undefined}
      onStarted={handleStarted}
      onStopped={() => setIsStarted(false)}
      onInterruptionStarted={() => setIsInterrupted(true)}
      onInterruptionEnded={() => setIsInterrupted(false)}
      onError={handleError}
    />
  );
}

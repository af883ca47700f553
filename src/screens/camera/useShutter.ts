import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type RefObject, useEffect, useState } from 'react';

import { useServiceContext } from '../../hooks/useServiceContext';
import { useAppNavigation } from '../../navigation/routes';
import type { CameraHandle, FlashMode } from '../../platform/Camera';
import { type CaptureOptions, takePhoto } from '../../services/capture/takePhoto';

export interface Shutter {
  pressCount: number;
  /** True until the camera has returned every file. Stopping the session would lose a shot. */
  isExposing: boolean;
  /** Why a shot failed. It stays until it is dismissed or the shutter is pressed again. */
  error: Error | null;
  pressShutter: (options: CaptureOptions) => void;
  dismissError: () => void;
}

/** Every press takes a photo, also while earlier ones are still being exposed. */
export function useShutter(
  cameraRef: RefObject<CameraHandle | null>,
  flashMode: FlashMode,
): Shutter {
  const context = useServiceContext();
  const { haptics } = context.platform;
  const navigation = useAppNavigation();
  const [pressCount, setPressCount] = useState(0);
  const [settledCount, setSettledCount] = useState(0);
  const [error, setError] = useState<Error | null>(null);
  const [deferredAction, setDeferredAction] = useState<NavigationAction | null>(null);
  const isExposing = settledCount < pressCount;

  usePreventRemove(isExposing, ({ data }) => setDeferredAction(data.action));
  useEffect(() => {
    if (deferredAction !== null && !isExposing) {
      navigation.dispatch(deferredAction);
    }
  }, [deferredAction, isExposing, navigation]);

  function captureJpeg(): Promise<string> {
    if (cameraRef.current === null) {
      throw new Error('The shutter was pressed while cameraRef.current is null');
    }
    return cameraRef.current.capturePhoto(flashMode);
  }

  function pressShutter(options: CaptureOptions): void {
    haptics.playEffect('impact');
    setError(null);
    setPressCount((count) => count + 1);
    takePhoto(context, options, captureJpeg)
      .catch((captureError: Error) => {
        haptics.playEffect('error');
        setError(captureError);
        // The camera stays open, so that the user sees the failure.
        setDeferredAction(null);
      })
      .finally(() => setSettledCount((count) => count + 1));
  }

  return { pressCount, isExposing, error, pressShutter, dismissError: () => setError(null) };
}

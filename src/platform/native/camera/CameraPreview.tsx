import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import {
  getDefaultCameraDevice,
  useCameraDevice,
  type DeviceFilter,
} from 'react-native-vision-camera';

import type { CameraFacing, CameraPreviewProps } from '../../Camera';
import { CameraSession } from './CameraSession';

// The default back camera is the main lens alone on iOS, and already spans every lens on Android.
const BACK_CAMERA_FILTER = Platform.select<DeviceFilter>({
  ios: { physicalDevices: ['ultra-wide-angle', 'wide-angle', 'telephoto'] },
});

async function assertCameraExists(facing: CameraFacing): Promise<void> {
  if ((await getDefaultCameraDevice(facing)) === undefined) {
    throw new Error(`The device has no camera for facing=${facing}`);
  }
}

export function CameraPreview({ facing, ...sessionProps }: CameraPreviewProps): ReactElement {
  const device = useCameraDevice(facing, facing === 'back' ? BACK_CAMERA_FILTER : undefined);
  const reportError = useEffectEvent(sessionProps.onError);

  // `device` is undefined both while the list of cameras loads and when it has no match.
  useEffect(() => {
    assertCameraExists(facing).catch((error: Error) => reportError(error));
  }, [facing]);

  if (device === undefined) {
    return <View style={sessionProps.style} />;
  }
  // A running iOS session reports no start when its device changes, so each device gets its own.
  return <CameraSession key={device.id} device={device} {...sessionProps} />;
}

import {
  VisionCamera,
  type PermissionStatus as CameraPermissionStatus,
} from 'react-native-vision-camera';

import type { Camera } from '../../Camera';
import type { PermissionStatus } from '../../PermissionStatus';
import { CameraPreview } from './CameraPreview';

// VisionCamera reports `denied` only when the system shows no further prompt.
const PERMISSION_STATUSES: Record<CameraPermissionStatus, PermissionStatus> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'blocked',
  restricted: 'blocked',
};

async function getPermission(): Promise<PermissionStatus> {
  return PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus];
}

async function requestPermission(): Promise<PermissionStatus> {
  await VisionCamera.requestCameraPermission();
  const status = await getPermission();
  // After Android's first refusal the status is still `not-determined`.
  return status === 'undetermined' ? 'denied' : status;
}

export const camera: Camera = { getPermission, requestPermission, Preview: CameraPreview };

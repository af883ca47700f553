import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PermissionStatus } from './PermissionStatus';

export type CameraFacing = 'back' | 'front';
export type FlashMode = 'off' | 'auto' | 'on';

/** Zoom factors are relative to the main lens: 0.5 is the ultra-wide lens. */
export interface CameraCapabilities {
  hasFlash: boolean;
  hasTorch: boolean;
  minZoom: number;
  maxZoom: number;
}

export interface CameraHandle {
  /** Resolves to the absolute path of a temporary JPEG, whose rotation may be in EXIF only. */
  capturePhoto: (flashMode: FlashMode) => Promise<string>;
  /** `point` is in the preview's own coordinates. */
  focusAt: (point: { x: number; y: number }) => Promise<void>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  style: StyleProp<ViewStyle>;
  facing: CameraFacing;
  isActive: boolean;
  isTorchOn: boolean;
  zoom: number;
  /** Called whenever the session becomes able to capture, also after an interruption. */
  onStarted: (capabilities: CameraCapabilities) => void;
  onStopped: () => void;
  /** Also called when the device has no camera for `facing`. */
  onError: (error: Error) => void;
}

export interface Camera {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Shows the whole 3:4 frame that a capture saves. */
  Preview: ComponentType<CameraPreviewProps>;
}

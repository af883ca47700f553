import type { StoreApi } from 'zustand/vanilla';

import type { Coordinates } from '../../src/domain/location/position';
import type { ColorScheme } from '../../src/platform/Appearance';
import type { LocationAccess } from '../../src/platform/LocationProvider';
import type { ConnectionType } from '../../src/platform/Network';
import type { PermissionStatus } from '../../src/platform/PermissionStatus';

export const SCENE_SUBJECTS = ['kitchen', 'bathroom', 'pipes', 'room', 'deck', 'fence'] as const;

/** The name of a JPEG in dev/scenes. */
export type SceneName = `${(typeof SCENE_SUBJECTS)[number]}-${'before' | 'after'}`;

/** The conditions outside the app. The device panel and tests write them; stand-ins read them. */
export interface DeviceState {
  /** A bundled scene, or the bytes of any JPEG. */
  cameraScene: SceneName | Uint8Array;
  cameraPermission: PermissionStatus;
  isCameraAvailable: boolean;
  locationAccess: LocationAccess;
  /** Null while there is no GPS signal. */
  coordinates: Coordinates | null;
  accuracyM: number | null;
  positionAgeMs: number;
  connectionType: ConnectionType;
  isDiskFull: boolean;
  isKeystoreAvailable: boolean;
  isInForeground: boolean;
  colorScheme: ColorScheme;
  /** Language and region, as in `en-GB`. */
  languageTag: string;
  /** Added to `Date.now()`. */
  clockOffsetMs: number;
  /** Stops the clock at this time. Timers still run. */
  fixedTime: number | null;
  utcOffsetMinutes: number;
}

export type DeviceStateStore = StoreApi<DeviceState>;

export const DEFAULT_COORDINATES: Coordinates = { lat: 51.45431, lng: -2.58792 };

export const DEFAULT_DEVICE_STATE: DeviceState = {
  cameraScene: 'kitchen-before',
  cameraPermission: 'granted',
  isCameraAvailable: true,
  locationAccess: 'granted',
  coordinates: DEFAULT_COORDINATES,
  accuracyM: 6,
  positionAgeMs: 0,
  connectionType: 'wifi',
  isDiskFull: false,
  isKeystoreAvailable: true,
  isInForeground: true,
  colorScheme: 'light',
  languageTag: 'en-GB',
  clockOffsetMs: 0,
  fixedTime: null,
  utcOffsetMinutes: 0,
};

export function getDeviceTime({ clockOffsetMs, fixedTime }: DeviceState): number {
  return fixedTime ?? Date.now() + clockOffsetMs;
}

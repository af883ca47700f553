import type { Device } from '../standIns/createDevice';
import type { DeviceState } from '../standIns/deviceState';

/** Dispatched on the parent window when the phone's page has set `window.previewDevice`. */
export const DEVICE_READY_EVENT = 'previewdeviceready';

export type Permissions = Pick<DeviceState, 'cameraPermission' | 'locationAccess'>;

/** The device as the panel and Playwright control it. */
export interface PreviewDevice extends Device {
  /** Moves the app to the background and back, as a visit to the system settings does. */
  setPermissions: (changes: Partial<Permissions>) => void;
  /** Resolves when the current state is durable. Every change also starts a save. */
  saveState: () => Promise<void>;
  /** Signs in through the real e-mail flow, and confirms a switch of account. */
  signIn: (email: string, displayName: string) => Promise<void>;
  restartApp: () => Promise<void>;
  /** Erases the device's storage and state, then restarts the app. */
  resetDevice: () => Promise<void>;
}

export interface DeviceProps {
  device: PreviewDevice;
}

declare global {
  interface Window {
    previewDevice?: PreviewDevice;
  }
}

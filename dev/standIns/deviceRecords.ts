import type { FlashMode } from '../../src/platform/Camera';
import type { HapticEffect } from '../../src/platform/Haptics';

export interface NamedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** What the app has asked the device to do, oldest first. */
export interface DeviceRecords {
  captureFlashModes: FlashMode[];
  focusPoints: { x: number; y: number }[];
  hapticEffects: HapticEffect[];
  copiedTexts: string[];
  sharedFiles: NamedFile[];
  sharedTexts: string[];
  viewedPdfs: NamedFile[];
  warnings: { message: string; cause: unknown }[];
  systemSettingsOpenCount: number;
}

export function createDeviceRecords(): DeviceRecords {
  return {
    captureFlashModes: [],
    focusPoints: [],
    hapticEffects: [],
    copiedTexts: [],
    sharedFiles: [],
    sharedTexts: [],
    viewedPdfs: [],
    warnings: [],
    systemSettingsOpenCount: 0,
  };
}

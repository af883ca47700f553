import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { SqlJsStatic } from 'sql.js';

import type { BuildConfig } from '../../src/platform/BuildConfig';
import type { FontName } from '../../src/platform/FontFiles';
import type { SkiaApi } from '../../src/platform/ImageProcessor';
import type { LocationAccess } from '../../src/platform/LocationProvider';
import type { PermissionStatus } from '../../src/platform/PermissionStatus';
import type { NamedFile } from './deviceRecords';
import type { SceneName } from './deviceState';

export interface HostImageProps {
  /** Undefined when the file is missing. */
  source: SceneName | Uint8Array | undefined;
  contentFit: 'cover' | 'contain';
  scale: number;
  style: StyleProp<ViewStyle>;
  testID: string;
  accessibilityLabel?: string;
  onError?: () => void;
}

/** The operating system's own user interface. */
export interface SystemUi {
  requestCameraPermission: () => Promise<PermissionStatus>;
  requestLocationAccess: () => Promise<LocationAccess>;
  pickImage: () => Promise<NamedFile | null>;
  shareFiles: (files: NamedFile[]) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  viewPdf: (file: NamedFile) => Promise<'opened' | 'unsupported'>;
  openSettings: () => void;
  copyText: (text: string) => void;
}

/** The parts of a simulated device that differ between Node and a browser. */
export interface DeviceHost {
  buildConfig: BuildConfig;
  systemUi: SystemUi;
  loadSqlJs: () => Promise<SqlJsStatic>;
  loadSkia: () => Promise<SkiaApi>;
  readFont: (name: FontName) => Promise<Uint8Array>;
  readScene: (name: SceneName) => Promise<Uint8Array>;
  createWebSocket: (url: string) => WebSocket;
  printWarning?: (message: string, cause: unknown) => void;
  Image: ComponentType<HostImageProps>;
}

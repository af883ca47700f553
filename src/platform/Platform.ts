import type { ComponentType } from 'react';

import type { Appearance } from './Appearance';
import type { AppLifecycle } from './AppLifecycle';
import type { BackgroundTasks } from './BackgroundTasks';
import type { BuildConfig } from './BuildConfig';
import type { Camera } from './Camera';
import type { Clipboard } from './Clipboard';
import type { Clock } from './Clock';
import type { DocumentPicker } from './DocumentPicker';
import type { DocumentViewer } from './DocumentViewer';
import type { FileSystem } from './FileSystem';
import type { FileTransfer } from './FileTransfer';
import type { FontFiles } from './FontFiles';
import type { Haptics } from './Haptics';
import type { ImageProcessor } from './ImageProcessor';
import type { ImageViewProps } from './ImageView';
import type { Keystore } from './Keystore';
import type { Links } from './Links';
import type { Locale } from './Locale';
import type { LocationProvider } from './LocationProvider';
import type { Logger } from './Logger';
import type { Network } from './Network';
import type { SettingsStorage } from './SettingsStorage';
import type { ShareSheet } from './ShareSheet';
import type { SiteMapProps } from './SiteMap';
import type { SqlConnection } from './SqlConnection';
import type { WakeLock } from './WakeLock';
import type { ZipArchiver } from './ZipArchiver';

/** Every device capability that the app uses. The entry point passes in the implementation. */
export interface Platform {
  appearance: Appearance;
  appLifecycle: AppLifecycle;
  backgroundTasks: BackgroundTasks;
  buildConfig: BuildConfig;
  camera: Camera;
  clipboard: Clipboard;
  clock: Clock;
  documentPicker: DocumentPicker;
  documentViewer: DocumentViewer;
  files: FileSystem;
  fileTransfer: FileTransfer;
  fontFiles: FontFiles;
  haptics: Haptics;
  imageProcessor: ImageProcessor;
  keystore: Keystore;
  links: Links;
  locale: Locale;
  location: LocationProvider;
  logger: Logger;
  network: Network;
  settingsStorage: SettingsStorage;
  shareSheet: ShareSheet;
  sqlConnection: SqlConnection;
  wakeLock: WakeLock;
  zipArchiver: ZipArchiver;
  ImageView: ComponentType<ImageViewProps>;
  /** Null where a map would need a vendor key. */
  SiteMap: ComponentType<SiteMapProps> | null;
}

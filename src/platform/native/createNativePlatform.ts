import type { Platform } from '../Platform';
import { appearance } from './appearance';
import { appLifecycle } from './appLifecycle';
import { backgroundTasks } from './backgroundTasks';
import { buildConfig } from './buildConfig';
import { camera } from './camera/camera';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { documentPicker } from './documentPicker';
import { documentViewer } from './documentViewer';
import { files } from './files';
import { fileTransfer } from './fileTransfer';
import { fontFiles } from './fontFiles';
import { haptics } from './haptics';
import { createImageProcessor } from './imageProcessor';
import { ImageView } from './ImageView';
import { keystore } from './keystore';
import { links } from './links';
import { locale } from './locale';
import { location } from './location';
import { logger } from './logger';
import { createNetwork } from './network';
import { settingsStorage } from './settingsStorage';
import { shareSheet } from './shareSheet';
import { SiteMap } from './SiteMap';
import { createSqlConnection } from './sqlConnection';
import { wakeLock } from './wakeLock';
import { zipArchiver } from './zipArchiver';

/** Call once per process: the result owns the database connection and the image runtime. */
export function createNativePlatform(): Platform {
  return {
    appearance,
    appLifecycle,
    backgroundTasks,
    buildConfig,
    camera,
    clipboard,
    clock,
    documentPicker,
    documentViewer,
    files,
    fileTransfer,
    fontFiles,
    haptics,
    imageProcessor: createImageProcessor(),
    keystore,
    links,
    locale,
    location,
    logger,
    network: createNetwork(),
    settingsStorage,
    shareSheet,
    sqlConnection: createSqlConnection(),
    wakeLock,
    zipArchiver,
    ImageView,
    SiteMap,
  };
}

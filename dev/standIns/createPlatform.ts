import type { Platform } from '../../src/platform/Platform';
import { createCamera } from './camera';
import { getDeviceTime } from './deviceState';
import { createDocumentPicker, createDocumentViewer, createShareSheet } from './documents';
import { createFileSystem } from './fileSystem';
import { createFileTransfer } from './fileTransfer';
import { createImageProcessor } from './imageProcessor';
import { createImageView } from './imageView';
import { createKeystore, createSettingsStorage } from './keyValueStores';
import { createLocationProvider } from './location';
import { createNetwork } from './network';
import { createSqlConnection } from './sqliteDatabase';
import type { StandInContext } from './StandInContext';
import { createZipArchiver } from './zipArchiver';

export function createPlatform(context: StandInContext): Platform {
  const { host, state, records, urlListeners, backgroundTasks, runCall, watchState } = context;
  const network = createNetwork(context);

  function openSystemSettings(): Promise<void> {
    return runCall(() => {
      records.systemSettingsOpenCount += 1;
      host.systemUi.openSettings();
    });
  }

  return {
    appearance: {
      getColorScheme: () => state.getState().colorScheme,
      subscribe: (listener) => watchState(['colorScheme'], () => listener()),
    },
    appLifecycle: {
      isInForeground: () => state.getState().isInForeground,
      subscribe: (listener) =>
        watchState(['isInForeground'], ({ isInForeground }) => listener(isInForeground)),
    },
    backgroundTasks: {
      schedulePeriodicTask: (task) =>
        runCall(() => {
          backgroundTasks.add(task);
        }),
    },
    buildConfig: host.buildConfig,
    camera: createCamera(context),
    clipboard: {
      copyText: (text) => {
        records.copiedTexts.push(text);
        host.systemUi.copyText(text);
      },
    },
    clock: {
      getTime: () => getDeviceTime(state.getState()),
      startTimer: context.startTimer,
      getUtcOffsetMinutes: () => state.getState().utcOffsetMinutes,
    },
    documentPicker: createDocumentPicker(context),
    documentViewer: createDocumentViewer(context),
    files: createFileSystem(context),
    fileTransfer: createFileTransfer(context, network.httpAdapter),
    fontFiles: { readFont: (name) => runCall(() => host.readFont(name)) },
    haptics: { playEffect: (effect) => records.hapticEffects.push(effect) },
    imageProcessor: createImageProcessor(context),
    keystore: createKeystore(context),
    links: {
      getInitialUrl: () => runCall(() => context.initialUrl),
      subscribe: (listener) => {
        urlListeners.add(listener);
        return () => urlListeners.delete(listener);
      },
      openSystemSettings,
      openLocationSettings: openSystemSettings,
    },
    locale: {
      getLanguageTags: () => [state.getState().languageTag],
      getCountryCode: () => state.getState().languageTag.slice(-2),
    },
    location: createLocationProvider(context),
    logger: {
      logWarning: (message, cause) => {
        records.warnings.push({ message, cause });
        host.printWarning?.(message, cause);
      },
    },
    network,
    settingsStorage: createSettingsStorage(context),
    shareSheet: createShareSheet(context),
    sqlConnection: createSqlConnection(context),
    // The simulated screen never locks.
    wakeLock: { acquire: () => () => undefined },
    zipArchiver: createZipArchiver(context),
    ImageView: createImageView(context),
    SiteMap: null,
  };
}

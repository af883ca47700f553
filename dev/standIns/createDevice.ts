import type { Database } from 'sql.js';
import { createStore } from 'zustand/vanilla';

import type { Platform } from '../../src/platform/Platform';
import { createAppProcess } from './appProcess';
import { captureScene } from './camera';
import { createPlatform } from './createPlatform';
import type { DeviceHost, SystemUi } from './DeviceHost';
import { createDeviceRecords, type DeviceRecords } from './deviceRecords';
import type { DeviceState, DeviceStateStore } from './deviceState';
import type { DeviceStorage } from './deviceStorage';
import { Disk } from './Disk';
import { openSqliteDatabase } from './sqliteDatabase';
import type { StandInContext } from './StandInContext';

const DEFAULT_STORAGE_ROOT = '/data/jobroll';

interface LaunchOptions {
  /** iOS moves an app's storage on an update or a restore. */
  storageRoot?: string;
  /** The link that launches the app. */
  initialUrl?: string;
}

/** A simulated phone with the app installed. */
export interface Device {
  /** The stand-ins of the latest process. */
  readonly platform: Platform;
  state: DeviceStateStore;
  records: DeviceRecords;
  systemUi: SystemUi;
  /** Calls from the killed process never complete, and its open transaction rolls back. */
  killApp: () => void;
  /** Kills the current process and starts another on the same storage. */
  relaunchApp: (options?: LaunchOptions) => Platform;
  /** Kills the app and closes the database, which no garbage collection frees. */
  dispose: () => Promise<void>;
  /** Opens a deep link in the running app. */
  openUrl: (url: string) => void;
  runBackgroundTasks: (signal: AbortSignal) => Promise<void>;
  /** Does what `CameraHandle.capturePhoto` does, without a mounted camera preview. */
  capturePhoto: () => Promise<string>;
  /** Returns sorted paths relative to the storage root, as in `Documents/photos/a.jpg`. */
  listFiles: () => string[];
  readFile: (relativePath: string) => Uint8Array;
}

interface DeviceOptions extends Pick<LaunchOptions, 'initialUrl'> {
  host: DeviceHost;
  storage: DeviceStorage;
  initialState: DeviceState;
}

export function createDevice(options: DeviceOptions): Device {
  const { host, storage, initialState } = options;
  const state = createStore(() => initialState);
  const records = createDeviceRecords();
  let database: Promise<Database> | undefined;

  function createContext(storageRoot: string, initialUrl: string | null): StandInContext {
    return {
      ...createAppProcess(state),
      host,
      state,
      storage,
      records,
      disk: new Disk(storageRoot, storage.files, state),
      getDatabase: () => (database ??= openSqliteDatabase(host, storage)),
      initialUrl,
      urlListeners: new Set(),
      backgroundTasks: new Set(),
    };
  }

  let context = createContext(DEFAULT_STORAGE_ROOT, options.initialUrl ?? null);
  let platform = createPlatform(context);

  function killApp(): void {
    context.kill();
    context.urlListeners.clear();
    context.backgroundTasks.clear();
  }

  return {
    get platform() {
      return platform;
    },
    state,
    records,
    systemUi: host.systemUi,
    killApp,
    relaunchApp: ({ storageRoot = context.disk.storageRoot, initialUrl } = {}) => {
      killApp();
      context = createContext(storageRoot, initialUrl ?? null);
      platform = createPlatform(context);
      return platform;
    },
    dispose: async () => {
      killApp();
      (await database)?.close();
    },
    openUrl: (url) => context.urlListeners.forEach((listener) => listener(url)),
    runBackgroundTasks: async (signal) => {
      await Promise.all([...context.backgroundTasks].map((task) => task(signal)));
    },
    capturePhoto: () => captureScene(context, 1),
    listFiles: () =>
      [...storage.files.entries]
        .filter(([, entry]) => entry !== 'directory')
        .map(([relativePath]) => relativePath)
        .sort(),
    readFile: (relativePath) =>
      context.disk.readFile(`${context.disk.storageRoot}/${relativePath}`),
  };
}

import type { i18n as I18n } from 'i18next';

import { readAppState } from '../database/appStateQueries';
import { type Database, openDatabase } from '../database/openDatabase';
import type { Actor } from '../domain/account/account';
import { createI18n } from '../i18n/createI18n';
import type { Platform } from '../platform/Platform';
import { type CaptureStore, createCaptureStore } from '../stores/captureStore';
import { type ConnectionStore, createConnectionStore } from '../stores/connectionStore';
import { createSessionStore, selectActor, type SessionStore } from '../stores/sessionStore';
import { loadSettingsStore, type SettingsStore } from '../stores/settingsStore';
import { createSignInStore, type SignInStore } from '../stores/signInStore';
import { createToastStore, type ToastStore } from '../stores/toastStore';
import { createTransferStore, type TransferStore } from '../stores/transferStore';
import { createPhotoDirectories } from './library/photoPaths';
import { createSyncRuntime, type SyncRuntime } from './sync/SyncRuntime';

/** Everything that a service may use. It is the first parameter of every service function. */
export interface ServiceContext {
  platform: Platform;
  database: Database;
  i18n: I18n;
  captureStore: CaptureStore;
  connectionStore: ConnectionStore;
  sessionStore: SessionStore;
  settingsStore: SettingsStore;
  signInStore: SignInStore;
  toastStore: ToastStore;
  transferStore: TransferStore;
  syncRuntime: SyncRuntime;
}

/** Opens the stored data. Starts no background work. */
export async function createServiceContext(platform: Platform): Promise<ServiceContext> {
  const database = await openDatabase(platform.sqlConnection);
  await createPhotoDirectories(platform.files);
  return {
    platform,
    database,
    i18n: createI18n(platform.locale),
    captureStore: createCaptureStore(),
    connectionStore: createConnectionStore(await platform.network.getConnectionType()),
    sessionStore: createSessionStore(await readAppState(database.reader, 'account')),
    settingsStore: await loadSettingsStore(platform.settingsStorage),
    signInStore: createSignInStore(await readAppState(database.reader, 'signInRequest')),
    toastStore: createToastStore(),
    transferStore: createTransferStore(),
    syncRuntime: createSyncRuntime(),
  };
}

export function getActor({ sessionStore }: ServiceContext): Actor {
  return selectActor(sessionStore.getState());
}

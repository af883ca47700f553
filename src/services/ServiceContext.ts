import type { i18n as I18n } from 'i18next';

import { readAppState } from '../database/appStateQueries';
import { type Database, openDatabase } from '../database/openDatabase';
import type { Actor } from '../domain/account';
import { createI18n } from '../i18n/createI18n';
import type { Platform } from '../platform/Platform';
import { type CaptureStore, createCaptureStore } from '../stores/captureStore';
import { createSessionStore, selectActor, type SessionStore } from '../stores/sessionStore';
import { loadSettingsStore, type SettingsStore } from '../stores/settingsStore';
import { createToastStore, type ToastStore } from '../stores/toastStore';
import { createPhotoDirectories } from './library/photoPaths';

/** Everything that a service may use. It is the first parameter of every service function. */
export interface ServiceContext {
  platform: Platform;
  database: Database;
  i18n: I18n;
  captureStore: CaptureStore;
  sessionStore: SessionStore;
  settingsStore: SettingsStore;
  toastStore: ToastStore;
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
    sessionStore: createSessionStore(await readAppState(database.reader, 'account')),
    settingsStore: await loadSettingsStore(platform.settingsStorage),
    toastStore: createToastStore(),
  };
}

export function getActor({ sessionStore }: ServiceContext): Actor {
  return selectActor(sessionStore.getState());
}

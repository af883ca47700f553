import { readAppState } from '../database/appStateQueries';
import { type Database, openDatabase } from '../database/openDatabase';
import type { Actor } from '../domain/account';
import type { Platform } from '../platform/Platform';
import { type CaptureStore, createCaptureStore } from '../stores/captureStore';
import { createSessionStore, selectActor, type SessionStore } from '../stores/sessionStore';
import { loadSettingsStore, type SettingsStore } from '../stores/settingsStore';
import { createPhotoDirectories } from './library/photoPaths';

/** Everything that a service may use. It is the first parameter of every service function. */
export interface ServiceContext {
  platform: Platform;
  database: Database;
  captureStore: CaptureStore;
  sessionStore: SessionStore;
  settingsStore: SettingsStore;
}

/** Opens the stored data. Starts no background work. */
export async function createServiceContext(platform: Platform): Promise<ServiceContext> {
  const database = await openDatabase(platform.sqlConnection);
  await createPhotoDirectories(platform.files);
  return {
    platform,
    database,
    captureStore: createCaptureStore(),
    sessionStore: createSessionStore(await readAppState(database.reader, 'account')),
    settingsStore: await loadSettingsStore(platform.settingsStorage),
  };
}

export function getActor({ sessionStore }: ServiceContext): Actor {
  return selectActor(sessionStore.getState());
}

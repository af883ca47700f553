import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { SettingsStorage } from '../platform/SettingsStorage';

const STORAGE_KEY = 'settings';

export interface SettingsStore extends StoreApi<Settings> {
  /** Changes the state only after the new values are stored. */
  saveSettings: (changes: Partial<Settings>) => Promise<void>;
}

export async function loadSettingsStore(storage: SettingsStorage): Promise<SettingsStore> {
  const storedSettings = JSON.parse(
    (await storage.getItem(STORAGE_KEY)) ?? '{}',
  ) as Partial<Settings>;
  const store = createStore<Settings>(() => ({ ...DEFAULT_SETTINGS, ...storedSettings }));
  const mutex = new Mutex();

  return {
    ...store,
    saveSettings: (changes) =>
      mutex.runExclusive(async () => {
        await storage.setItem(STORAGE_KEY, JSON.stringify({ ...store.getState(), ...changes }));
        store.setState(changes);
      }),
  };
}

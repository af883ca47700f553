import type { Keystore } from '../../src/platform/Keystore';
import type { SettingsStorage } from '../../src/platform/SettingsStorage';
import type { StorageTable } from './deviceStorage';
import type { StandInContext } from './StandInContext';

const SESSION_TOKEN_KEY = 'sessionToken';

export function createKeystore({ state, storage, runCall }: StandInContext): Keystore {
  function getTable(): StorageTable<string> {
    if (!state.getState().isKeystoreAvailable) {
      throw new Error('Cannot access the keystore with isKeystoreAvailable=false');
    }
    return storage.keystore;
  }

  return {
    readSessionToken: () => runCall(() => getTable().entries.get(SESSION_TOKEN_KEY) ?? null),
    writeSessionToken: (sessionToken) =>
      runCall(() => getTable().applyChanges([[SESSION_TOKEN_KEY, sessionToken]])),
    deleteSessionToken: () =>
      runCall(() => getTable().applyChanges([[SESSION_TOKEN_KEY, undefined]])),
  };
}

export function createSettingsStorage({ storage, runCall }: StandInContext): SettingsStorage {
  return {
    getItem: (key) => runCall(() => storage.settings.entries.get(key) ?? null),
    setItem: (key, value) => runCall(() => storage.settings.applyChanges([[key, value]])),
  };
}

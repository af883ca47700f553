/** `undefined` deletes the key. */
export type TableChange<Value> = [key: string, value: Value | undefined];

export interface StorageTable<Value> {
  entries: ReadonlyMap<string, Value>;
  /** Updates `entries` synchronously, and resolves when all of `changes` are durable. */
  applyChanges: (changes: TableChange<Value>[]) => Promise<void>;
}

export type FileEntry = Uint8Array | 'directory';

/** Everything that outlives the app's process. */
export interface DeviceStorage {
  /** Keyed by the path relative to the storage root. */
  files: StorageTable<FileEntry>;
  settings: StorageTable<string>;
  keystore: StorageTable<string>;
  /** Null keeps the database in memory, which avoids a copy of it on each commit. */
  databases: StorageTable<Uint8Array> | null;
}

export function createStorageTable<Value>(
  initialEntries: [string, Value][] = [],
  persistChanges?: (changes: TableChange<Value>[]) => Promise<void>,
): StorageTable<Value> {
  const entries = new Map(initialEntries);

  return {
    entries,
    applyChanges: async (changes) => {
      for (const [key, value] of changes) {
        if (value === undefined) {
          entries.delete(key);
        } else {
          entries.set(key, value);
        }
      }
      await persistChanges?.(changes);
    },
  };
}

export function createMemoryStorage(): DeviceStorage {
  return {
    files: createStorageTable(),
    settings: createStorageTable(),
    keystore: createStorageTable(),
    databases: null,
  };
}

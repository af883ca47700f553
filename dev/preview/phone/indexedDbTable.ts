import { createStore, entries, promisifyRequest } from 'idb-keyval';

import { createStorageTable, type StorageTable } from '../../standIns/deviceStorage';

/** Reads the whole table into memory, and writes each set of changes in one transaction. */
export async function openIndexedDbTable<Value>(
  deviceName: string,
  tableName: string,
): Promise<StorageTable<Value>> {
  const runTransaction = createStore(`jobroll/${deviceName}/${tableName}`, 'entries');

  return createStorageTable(await entries<string, Value>(runTransaction), (changes) =>
    runTransaction('readwrite', (objectStore) => {
      for (const [key, value] of changes) {
        if (value === undefined) {
          objectStore.delete(key);
        } else {
          objectStore.put(value, key);
        }
      }
      return promisifyRequest(objectStore.transaction);
    }),
  );
}

import { buildFolder } from '../../../dev/testing/builders';
import { createTestDevice } from '../../../dev/testing/createTestDevice';
import { insertFolder, selectFolders } from '../folderQueries';
import { MIGRATIONS } from '../migrations';
import { openDatabase } from '../openDatabase';
import { selectPhotosByIds } from '../photoQueries';

let connection;

beforeEach(() => {
  connection = createTestDevice().platform.sqlConnection;
});

it('opens a photo stored at version 1, unpaired and without markup', async () => {
  const insertPhoto = `INSERT INTO photos (id, folder_id, file_name, tag, note, note_search_key,
      taken_at, utc_offset_minutes, watermarked, width, height, bytes, sha256, sync_state, updated_at)
    VALUES ('photo', 'job', 'a.jpg', 'after', 'Sealed', 'sealed', 1, 60, 1, 3, 4, 5, 'ab', 'local', 1)`;
  for (const statement of [...MIGRATIONS[0], 'PRAGMA user_version = 1', insertPhoto]) {
    await connection.execute(statement, []);
  }

  const database = await openDatabase(connection);

  expect(await selectPhotosByIds(database.reader, ['photo'])).toMatchObject([
    { note: 'Sealed', pairedPhotoId: null, markup: [] },
  ]);
});

it('refuses a database that a newer build has migrated', async () => {
  await connection.execute('PRAGMA user_version = 999', []);

  await expect(openDatabase(connection)).rejects.toThrow('user_version=999');
});

it('rolls back a transaction whose work throws', async () => {
  const database = await openDatabase(connection);

  const result = database.runTransaction(async (transaction) => {
    await insertFolder(transaction, buildFolder());
    throw new Error('work failed');
  });

  await expect(result).rejects.toThrow('work failed');
  expect(await selectFolders(database.reader)).toEqual([]);
});

it('makes a read wait for the open transaction', async () => {
  const database = await openDatabase(connection);
  let concurrentRead;

  await database.runTransaction(async (transaction) => {
    await insertFolder(transaction, buildFolder());
    concurrentRead = selectFolders(database.reader);
    await insertFolder(transaction, buildFolder());
  });

  expect(await concurrentRead).toHaveLength(2);
});

import { range } from 'es-toolkit';

import { buildPhoto } from '../../../dev/testing/builders';
import { createTestDevice } from '../../../dev/testing/createTestDevice';
import { getIds } from '../../domain/records';
import { openDatabase } from '../openDatabase';
import { selectPhotosByNote } from '../photoListQueries';
import { savePhotos, selectPhotoRows } from '../photoQueries';

let database;

beforeEach(async () => {
  database = await openDatabase(createTestDevice().platform.sqlConnection);
});

async function saveAndSelectPhotos(photos) {
  await database.runTransaction((transaction) => savePhotos(transaction, photos));
  return selectPhotoRows(database.reader, getIds(photos));
}

it('stores text, JSON, boolean, real and null values unchanged', async () => {
  const photo = buildPhoto({
    note: `O'Neill's "boiler"?), (👍`,
    markup: [{ color: 'red', path: 'M0 0L10 10' }],
    watermarked: true,
    lat: 51.454310000000014,
    lng: null,
  });

  expect(await saveAndSelectPhotos([photo])).toEqual([photo]);
});

it('replaces the row that has the same id', async () => {
  const photo = buildPhoto({ lat: 51.45431 });
  await saveAndSelectPhotos([photo]);
  const editedPhoto = { ...photo, note: 'Sealed', lat: null };

  expect(await saveAndSelectPhotos([editedPhoto])).toEqual([editedPhoto]);
});

it('stores the derived search key', async () => {
  const photo = buildPhoto({ note: 'Válvula' });
  await saveAndSelectPhotos([photo]);

  expect(await selectPhotosByNote(database.reader, 'valvula', null, 10)).toEqual([photo]);
});

it('stores more values than one statement can bind', async () => {
  const photos = range(1500).map(() => buildPhoto());

  expect(await saveAndSelectPhotos(photos)).toHaveLength(1500);
});

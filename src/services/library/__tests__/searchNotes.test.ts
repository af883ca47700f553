import { range } from 'es-toolkit';

import { getIds } from '../../../domain/records';
import { setPhotoNote } from '../editPhotos';
import { searchNotes } from '../readLibrary';
import { createTestLibrary } from './testLibrary';

async function findNotes(notes, query) {
  const { context } = await createTestLibrary({ photos: notes.map((note) => ({ note })) });
  const { photos } = await searchNotes(context, query, null);
  return photos.map(({ note }) => note);
}

it('matches any part of a note, ignoring case and accents', async () => {
  expect(await findNotes(['Fuga en el BAÑO', 'Valve', ''], 'el bano')).toEqual(['Fuga en el BAÑO']);
});

it('requires every word, in any order', async () => {
  expect(await findNotes(['Gate valve seized', 'New valve'], 'seized valve')).toEqual([
    'Gate valve seized',
  ]);
});

it('matches across a line break', async () => {
  expect(await findNotes(['New lever\nvalves'], 'lever valves')).toHaveLength(1);
});

it.each([
  ['%', '50% done'],
  ['_', 'unit_4'],
  ['"', '1" pipe'],
])('treats %s as text', async (query, expectedNote) => {
  expect(await findNotes(['50% done', 'unit_4', '1" pipe'], query)).toEqual([expectedNote]);
});

it('leaves out a photo whose deletion waits for the server', async () => {
  const { context } = await createTestLibrary({ photos: [{ note: 'Valve', deletedAt: 1 }] });

  expect((await searchNotes(context, 'valve', null)).photos).toEqual([]);
});

it('finds an edited note', async () => {
  const { context } = await createTestLibrary({ photos: [{ id: 'photo', note: 'Valve' }] });

  await setPhotoNote(context, 'photo', 'Gutter');

  expect(getIds((await searchNotes(context, 'gutter', null)).photos)).toEqual(['photo']);
});

it('pages through every match, newest first', async () => {
  const { context } = await createTestLibrary({
    photos: range(130).map((takenAt) => ({ note: 'Valve', takenAt })),
  });

  const firstPage = await searchNotes(context, 'valve', null);
  const secondPage = await searchNotes(context, 'valve', firstPage.nextCursor);

  const captureTimes = [...firstPage.photos, ...secondPage.photos].map(({ takenAt }) => takenAt);
  expect(captureTimes).toEqual(range(130).reverse());
});

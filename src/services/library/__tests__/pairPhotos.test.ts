import { getIds } from '../../../domain/records';
import { deletePhotos } from '../deletePhotos';
import { movePhotos } from '../editPhotos';
import {
  findPhotoPair,
  listGuidePhotos,
  listPairCandidates,
  pairPhotos,
  unpairPhotos,
} from '../pairPhotos';
import { createTestLibrary } from './testLibrary';

function createPairedLibrary(...otherPhotos) {
  return createTestLibrary({
    folders: [{ id: 'job' }, { id: 'other job' }],
    photos: [
      { id: 'before', tag: 'before', takenAt: 1, syncState: 'synced' },
      { id: 'after', tag: 'after', takenAt: 2, pairedPhotoId: 'before', syncState: 'synced' },
      ...otherPhotos,
    ],
  });
}

async function findPairIds(context, photoId) {
  const pair = await findPhotoPair(context, photoId);
  return pair && [pair.before.id, pair.after.id];
}

it.each(['before', 'after'])('finds a pair from its %s photo', async (photoId) => {
  const { context } = await createPairedLibrary();

  expect(await findPairIds(context, photoId)).toEqual(['before', 'after']);
});

it('keeps a pair when one photo moves to another folder', async () => {
  const { context } = await createPairedLibrary();

  await movePhotos(context, ['after'], 'other job');

  expect(await findPairIds(context, 'before')).toEqual(['before', 'after']);
});

it('offers a Before photo to the guide again when its After photo is deleted', async () => {
  const { context } = await createPairedLibrary();

  await deletePhotos(context, ['after'], 'both');

  expect(getIds(await listGuidePhotos(context, 'job'))).toEqual(['before']);
});

it("ends a Before photo's previous pair when it is paired again", async () => {
  const { context } = await createPairedLibrary({ id: 'retake' });

  await pairPhotos(context, 'before', 'retake');

  expect(await findPairIds(context, 'before')).toEqual(['before', 'retake']);
});

it('leaves a Before photo unpaired although a second After photo names it', async () => {
  const { context } = await createPairedLibrary({ tag: 'after', pairedPhotoId: 'before' });

  await unpairPhotos(context, 'before');

  expect(await findPairIds(context, 'before')).toBeNull();
});

it("lists the folder's unpaired photos of a side, then its untagged ones", async () => {
  const { context } = await createPairedLibrary(
    { id: 'untagged', takenAt: 3 },
    { id: 'unpaired', tag: 'before', takenAt: 4 },
    { id: 'elsewhere', tag: 'before', folderId: 'other job' },
  );

  expect(getIds(await listPairCandidates(context, 'job', 'before'))).toEqual([
    'unpaired',
    'untagged',
  ]);
});

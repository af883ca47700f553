import { difference } from 'es-toolkit';
import fc from 'fast-check';

import { listFolders, listPhotos } from '../../../../dev/testing/testPhone';
import { AppError } from '../../../domain/AppError';
import { getIds } from '../../../domain/records';
import { isCreation, isFolderDeletion, isMove } from '../../../domain/sync/syncJob';
import { deleteFolder } from '../deleteFolder';
import { deletePhotos } from '../deletePhotos';
import { createFolder, moveFolder } from '../editFolders';
import { movePhotos } from '../editPhotos';
import { createTestLibrary } from './testLibrary';

const FOLDERS = [
  { id: 'a' },
  { id: 'a1', parentId: 'a' },
  { id: 'a2', parentId: 'a1' },
  { id: 'b' },
  { id: 'b1', parentId: 'b' },
  { id: 'c' },
];
const PHOTOS = ['a1', 'a2', 'b1'].map((folderId) => ({
  id: `photo of ${folderId}`,
  folderId,
  syncState: 'synced',
}));

const EDITS = {
  movePhoto: (context, { photoId, folderId }) => movePhotos(context, [photoId], folderId),
  moveFolder: (context, { folderId, parentId }) => moveFolder(context, folderId, parentId),
  createFolder: (context, { parentId }) => createFolder(context, { parentId, name: 'New' }),
  deletePhoto: (context, { photoId }) => deletePhotos(context, [photoId], 'both'),
  deleteFolder: (context, { folderId }) =>
    deleteFolder(context, { folderId, scope: 'both', confirmedPhotoIds: [] }),
};

const editArbitrary = fc.record({
  name: fc.oneof(
    fc.constantFrom(...Object.keys(EDITS)),
    fc.constantFrom('movePhoto', 'moveFolder'),
  ),
  photoId: fc.constantFrom(...getIds(PHOTOS)),
  folderIndex: fc.nat(99),
  parentIndex: fc.nat(99),
});

async function applyEdit(library, { name, photoId, folderIndex, parentIndex }) {
  const folderIds = getIds(await listFolders(library));
  const folderId = folderIds[folderIndex % folderIds.length];
  const parentId = folderIds[parentIndex % (folderIds.length + 1)] ?? null;
  try {
    await EDITS[name](library.context, { photoId, folderId, parentId });
  } catch (error) {
    if (!(error instanceof AppError)) {
      throw error;
    }
  }
}

/** Maps the id of each folder and photo to the id of the folder that holds it. */
async function readParentIds(library) {
  const records = [...(await listFolders(library)), ...(await listPhotos(library))];
  return new Map(records.map(({ id, folderId, parentId }) => [id, folderId ?? parentId]));
}

function getAncestorIds(parentIds, id) {
  const parentId = parentIds.get(id);
  return parentId ? [parentId, ...getAncestorIds(parentIds, parentId)] : [];
}

/** Applies a job as the server does. Fails on a missing parent, a cycle or a non-empty deletion. */
function replayJob(parentIds, { photoId, folderId, change }) {
  const id = photoId ?? folderId;
  if (change === null || isFolderDeletion(change)) {
    expect([...parentIds.values()]).not.toContain(id);
    parentIds.delete(id);
  } else if (parentIds.has(id) ? isMove(change) : isCreation(change)) {
    const parentId = change.photo?.folderId ?? change.folder.parentId;
    expect([null, ...parentIds.keys()]).toContain(parentId);
    expect(getAncestorIds(parentIds, parentId)).not.toContain(id);
    parentIds.set(id, parentId);
  }
}

async function checkReplay(edits) {
  const library = await createTestLibrary({ folders: FOLDERS, photos: PHOTOS });
  const initialParentIds = await readParentIds(library);
  for (const edit of edits) {
    await applyEdit(library, edit);
  }
  const finalParentIds = await readParentIds(library);
  const jobs = await library.listJobs();
  const stagingIds = jobs
    .filter(({ change }) => change?.folder?.name === 'Moved photos')
    .map(({ folderId }) => folderId);

  const parentIds = new Map(initialParentIds);
  for (const job of jobs) {
    replayJob(parentIds, job);
    for (const { id } of PHOTOS) {
      const allowedIds = [
        ...getAncestorIds(initialParentIds, id),
        ...getAncestorIds(finalParentIds, id),
        ...stagingIds,
      ];
      expect(difference(getAncestorIds(parentIds, id), allowedIds)).toEqual([]);
    }
  }
  expect(parentIds).toEqual(finalParentIds);
}

it('replays offline edits without taking a photo through a folder that it neither starts nor ends in', () =>
  expect(
    fc.assert(fc.asyncProperty(fc.array(editArbitrary, { minLength: 4 }), checkReplay), {
      seed: 1,
      numRuns: 40,
      unbiased: true,
    }),
  ).resolves.toBeUndefined());

import { without } from 'es-toolkit';

import { DELETE_SCOPES, type DeleteScope, planDelete } from '../../src/domain/deleteScopes';
import { buildFolderTree, getSubtree } from '../../src/domain/folders/folderTree';
import { type Photo, PHOTO_TAGS } from '../../src/domain/photos/photo';
import { getIds } from '../../src/domain/records';
import { backUpPhotos } from '../../src/services/library/backUpPhotos';
import { deleteFolder } from '../../src/services/library/deleteFolder';
import { deletePhotos } from '../../src/services/library/deletePhotos';
import { createFolder, moveFolder, renameFolder } from '../../src/services/library/editFolders';
import { movePhotos, setPhotoNote, tagPhotos } from '../../src/services/library/editPhotos';
import { getPhotos } from '../../src/services/library/readLibrary';
import { getActor } from '../../src/services/ServiceContext';
import { downloadOriginal } from '../../src/services/sync/downloads/downloadOriginal';
import { pressShutter, waitForCaptureQueue } from '../testing/captureTestPhoto';
import type { Shot } from './LibraryModel';
import type { Operation, OperationInput } from './Operation';

// Few names, so that two phones often choose the same one.
const NAMES = ['Deck', 'deck', 'Fence', 'Kitchen', 'Roof', 'Baño'];

// Each operation updates the model first, because a kill can end it after its commit.

export async function addModelFolder(
  { context, model }: Pick<OperationInput, 'context' | 'model'>,
  name: string,
  parentId: string | null,
): Promise<string> {
  const folderId = await createFolder(context, { parentId, name });
  const history = model.getFolderHistory(folderId);
  history.isCreatedByUser = true;
  history.parentIds.add(parentId);
  return folderId;
}

export async function addModelPhoto(
  { context, device, model, phone }: Pick<OperationInput, 'context' | 'device' | 'model' | 'phone'>,
  folderId: string | null,
): Promise<string> {
  const shot: Shot = {
    photographerEmail: phone.email,
    isAcknowledged: false,
    sha256: null,
    folderIds: new Set([folderId]),
    holderEmails: new Set(),
    deleteScopes: new Set(),
  };
  device.state.setState({ utcOffsetMinutes: model.shots.length });
  phone.placements.addChoice(model.shots.length, folderId);
  model.shots.push(shot);
  const photoId = await pressShutter(device, context, { folderId, watermarked: false });
  shot.isAcknowledged = true;
  await waitForCaptureQueue(context);
  return photoId;
}

function confirmDelete(
  { context, folders, model }: OperationInput,
  photos: Photo[],
  scope: DeleteScope,
): string[] {
  const plan = planDelete(scope, photos, buildFolderTree(folders), getActor(context));
  plan.photos.forEach((photo) => model.getShot(photo).deleteScopes.add(scope));
  return getIds(plan.photos);
}

export async function moveModelPhoto(
  { context, model, phone }: OperationInput,
  photo: Photo,
  folderId: string,
): Promise<void> {
  model.getShot(photo).folderIds.add(folderId);
  phone.placements.addChoice(photo.utcOffsetMinutes, folderId);
  await movePhotos(context, [photo.id], folderId);
}

export function moveModelFolder(
  { context, model, phone }: OperationInput,
  folderId: string,
  parentId: string | null,
): Promise<void> {
  model.getFolderHistory(folderId).parentIds.add(parentId);
  phone.placements.addChoice(folderId, parentId);
  return moveFolder(context, folderId, parentId);
}

export const LIBRARY_OPERATIONS: Record<string, Operation> = {
  takePhoto: {
    weight: 13,
    run: (input) => addModelPhoto(input, input.chooseOne([...input.folders, null])?.id ?? null),
  },
  tagPhoto: {
    weight: 3,
    run: ({ chooseOne, context, photos }) =>
      tagPhotos(context, [chooseOne(photos).id], chooseOne(PHOTO_TAGS)),
  },
  setNote: {
    weight: 3,
    run: ({ chooseOne, context, photos }) =>
      setPhotoNote(context, chooseOne(photos).id, chooseOne(NAMES)),
  },
  movePhoto: {
    weight: 4,
    run: (input) =>
      moveModelPhoto(input, input.chooseOne(input.photos), input.chooseOne(input.folders).id),
  },
  takePhotoInWrongJob: {
    weight: 6,
    run: async (input) => {
      const jobs = input.folders.filter(({ parentId }) => parentId === null);
      const wrongJob = input.chooseOne(jobs.filter(({ isShared }) => isShared));
      const photoId = await addModelPhoto(input, wrongJob.id);
      for (const photo of await getPhotos(input.context, [photoId])) {
        await moveModelPhoto(input, photo, input.chooseOne(without(jobs, wrongJob)).id);
      }
    },
  },
  deletePhoto: {
    weight: 8,
    run: (input) => {
      const scope = input.chooseOne(DELETE_SCOPES);
      const candidates = input.photos.filter(
        ({ syncState }) => scope === 'both' || syncState === 'synced',
      );
      return deletePhotos(
        input.context,
        confirmDelete(input, [input.chooseOne(candidates)], scope),
        scope,
      );
    },
  },
  backUpPhoto: {
    weight: 4,
    run: ({ chooseOne, context, phone, photos }) => {
      const photo = chooseOne(photos.filter(({ syncState }) => syncState === 'local'));
      phone.placements.addChoice(photo.utcOffsetMinutes, photo.folderId);
      return backUpPhotos(context, [photo.id]);
    },
  },
  openPhoto: {
    weight: 4,
    run: ({ chooseOne, context, photos }) =>
      downloadOriginal(context, chooseOne(photos).id, new AbortController().signal),
  },
  createFolder: {
    weight: 8,
    run: (input) =>
      addModelFolder(
        input,
        input.chooseOne(NAMES),
        input.chooseOne([...input.folders, null])?.id ?? null,
      ),
  },
  renameFolder: {
    weight: 2,
    run: ({ chooseOne, context, folders }) =>
      renameFolder(context, chooseOne(folders).id, chooseOne(NAMES)),
  },
  moveFolder: {
    weight: 6,
    run: (input) =>
      moveModelFolder(
        input,
        input.chooseOne(input.folders).id,
        input.chooseOne([...input.folders, null])?.id ?? null,
      ),
  },
  deleteFolder: {
    weight: 6,
    run: (input) => {
      const scope = input.chooseOne(DELETE_SCOPES);
      const folderId = input.chooseOne(input.folders).id;
      const subtreeIds = getIds(getSubtree(buildFolderTree(input.folders), folderId));
      const photos = input.photos.filter((photo) => subtreeIds.includes(photo.folderId));
      return deleteFolder(input.context, {
        folderId,
        scope,
        confirmedPhotoIds: confirmDelete(input, photos, scope),
      });
    },
  },
};

import { v4 as createUuid } from 'uuid';

import type { ApiClient } from '../../src/api/ApiClient';
import { putFolder } from '../../src/api/recordApi';
import { postLink } from '../../src/api/sharingApi';
import { selectFolderRows } from '../../src/database/folderQueries';
import { buildFolderTree, getSubtree } from '../../src/domain/folders/folderTree';
import { isFolderOwner, isUploader } from '../../src/domain/permissions';
import { isStoredOnServer } from '../../src/domain/photos/photo';
import { getIds } from '../../src/domain/records';
import { getApiClient } from '../../src/services/account/session';
import { deleteFolder } from '../../src/services/library/deleteFolder';
import { getActor } from '../../src/services/ServiceContext';
import { drainRecordQueue } from '../../src/services/sync/records/pushRecords';
import { runSync } from '../../src/services/sync/runSync';
import { buildFolder } from '../testing/builders';
import { createTestDevice } from '../testing/createTestDevice';
import { listFolders, listPhotos } from '../testing/testPhone';
import { runOnline } from './deviceOperations';
import {
  addModelFolder,
  addModelPhoto,
  moveModelFolder,
  moveModelPhoto,
} from './libraryOperations';
import type { Operation, OperationInput } from './Operation';

// Short runs of related actions, which independent steps would seldom line up.

const remoteDevice = createTestDevice();

/** Acts as another phone of the same user, which is always online. */
function getRemoteClient({ context }: OperationInput): ApiClient {
  return { ...getApiClient(context), platform: remoteDevice.platform };
}

/** Sends the record queue even when its head waits for a retry. */
const syncPhone = runOnline(async ({ context }) => {
  await drainRecordQueue(context);
  await runSync(context);
});

function disconnectPhone({ device }: OperationInput): void {
  device.state.setState({ connectionType: 'offline' });
}

function chooseOtherFolderId(
  { chooseOne, folders }: OperationInput,
  ...excludedIds: unknown[]
): string {
  return chooseOne(folders.filter(({ id }) => !excludedIds.includes(id))).id;
}

function deleteEmptyFolder({ context }: OperationInput, folderId: string): Promise<void> {
  return deleteFolder(context, { folderId, scope: 'both', confirmedPhotoIds: [] });
}

function addRootFolder(input: OperationInput): Promise<string> {
  return addModelFolder(input, `Job ${createUuid().slice(0, 8)}`, null);
}

/** Leaves the phone offline, with a new empty folder that the server has too. */
async function addSentFolder(input: OperationInput): Promise<string> {
  const folderId = await addRootFolder(input);
  await syncPhone(input);
  disconnectPhone(input);
  return folderId;
}

async function takePhotoInDeletedFolder(input: OperationInput): Promise<void> {
  const folderId = await addSentFolder(input);
  await addModelPhoto(input, folderId);
  for (const folder of await selectFolderRows(input.context.database.reader, [folderId])) {
    await putFolder(getRemoteClient(input), {
      recordType: 'folder',
      folder: { ...folder, deletedAt: Date.now() },
      changedFields: ['deletedAt'],
    });
  }
}

async function recoverAfterSharingRecoveryFolder(input: OperationInput): Promise<void> {
  await takePhotoInDeletedFolder(input);
  await syncPhone(input);
  const folders = await listFolders(input);
  for (const { id } of folders.filter(({ name }) => name.startsWith('Recovered photos'))) {
    await postLink(getRemoteClient(input), id, null);
    input.model.recordRecoveryFolderLink(id);
  }
  await takePhotoInDeletedFolder(input);
}

async function deleteFolderWithUnseenChild(input: OperationInput): Promise<void> {
  const parentId = await addSentFolder(input);
  const folder = buildFolder({ id: createUuid(), parentId });
  await putFolder(getRemoteClient(input), { recordType: 'folder', folder, changedFields: [] });
  await deleteEmptyFolder(input, parentId);
}

async function movePhotoDuringUpload(input: OperationInput): Promise<void> {
  const { context, phone } = input;
  const sourceId = chooseOtherFolderId(input);
  const targetId = chooseOtherFolderId(input, sourceId);
  let move = Promise.resolve();

  async function moveUploadingPhotos(): Promise<void> {
    const photos = await listPhotos(input);
    for (const photo of photos.filter(({ syncState }) => syncState === 'uploading')) {
      await moveModelPhoto(input, photo, targetId);
    }
    await phone.placements.dropCorrectedChoices(context);
  }

  await addModelPhoto(input, sourceId);
  phone.uploads.nextAction = () => {
    move = moveUploadingPhotos();
    return Promise.allSettled([move]);
  };
  try {
    await runSync(context);
    await move;
  } finally {
    phone.uploads.nextAction = null;
  }
}

async function correctPhotoMove(input: OperationInput): Promise<void> {
  const { chooseOne, context, photos } = input;
  const photo = chooseOne(
    photos.filter((other) => isStoredOnServer(other) && isUploader(getActor(context), other)),
  );
  const wrongId = chooseOtherFolderId(input, photo.folderId);
  disconnectPhone(input);
  await moveModelPhoto(input, photo, wrongId);
  try {
    await (chooseOne(['delete source', 'move source']) === 'delete source'
      ? deleteEmptyFolder(input, photo.folderId)
      : moveModelFolder(input, photo.folderId, wrongId));
  } finally {
    await moveModelPhoto(input, photo, chooseOtherFolderId(input, photo.folderId, wrongId));
  }
}

async function correctFolderMove(libraryInput: OperationInput): Promise<void> {
  const actor = getActor(libraryInput.context);
  const folders = libraryInput.folders.filter((folder) => isFolderOwner(actor, folder));
  const input = { ...libraryInput, folders };
  const { id, parentId } = input.chooseOne(folders);
  const subtreeIds = getIds(getSubtree(buildFolderTree(folders), id));
  const wrongId = chooseOtherFolderId(input, parentId, ...subtreeIds);
  disconnectPhone(input);
  await moveModelFolder(input, id, wrongId);
  await moveModelFolder(input, await addRootFolder(input), id);
  await moveModelFolder(input, id, input.chooseOne([parentId, null]));
}

export const SCENARIO_OPERATIONS: Record<string, Operation> = {
  takePhotoInDeletedFolder: { weight: 2, run: takePhotoInDeletedFolder },
  recoverAfterSharingRecoveryFolder: { weight: 2, run: recoverAfterSharingRecoveryFolder },
  deleteFolderWithUnseenChild: { weight: 3, run: deleteFolderWithUnseenChild },
  movePhotoDuringUpload: { weight: 3, run: runOnline(movePhotoDuringUpload) },
  correctPhotoMove: { weight: 5, run: correctPhotoMove },
  correctFolderMove: { weight: 4, run: correctFolderMove },
};

import { randomUUID } from 'node:crypto';

import { selectFolderTree } from '../../src/database/folderQueries';
import { selectPhotosInFolders } from '../../src/database/photoQueries';
import type { SyncActivityItem } from '../../src/database/syncActivityQueries';
import type { User } from '../../src/domain/account/account';
import type { Folder } from '../../src/domain/folders/folder';
import { getDescendants } from '../../src/domain/folders/folderTree';
import type { Photo } from '../../src/domain/photos/photo';
import { getIds } from '../../src/domain/records';
import { getSession, restoreSession } from '../../src/services/account/session';
import { createFolder } from '../../src/services/library/editFolders';
import { createServiceContext, type ServiceContext } from '../../src/services/ServiceContext';
import { acceptInvite, inviteMembers, listMyInvites } from '../../src/services/sharing/team';
import { startApp } from '../../src/services/startApp';
import { runSync } from '../../src/services/sync/runSync';
import { getSyncActivityPage } from '../../src/services/sync/syncActivity';
import { signInByMail } from '../signInByMail';
import type { Device } from '../standIns/createDevice';
import { captureTestPhoto } from './captureTestPhoto';
import { createTestDevice } from './createTestDevice';
import { getTestServerUrl } from './getTestServerUrl';

/** A device with the app's services. Until `launchApp`, it syncs only in `syncPhones`. */
export interface TestPhone {
  device: Device;
  context: ServiceContext;
}

export function createTestEmail(): string {
  return `${randomUUID()}@example.com`;
}

export async function createTestPhone(): Promise<TestPhone> {
  const device = createTestDevice();
  return { device, context: await createServiceContext(device.platform) };
}

export async function createSignedInPhone(
  email = createTestEmail(),
  serverUrl = getTestServerUrl(),
): Promise<TestPhone> {
  const phone = await createTestPhone();
  await signInByMail(phone.context, serverUrl, email);
  return phone;
}

/** Kills the app and opens its data again, without background work. */
export async function restartServices(phone: TestPhone): Promise<void> {
  phone.context = await createServiceContext(phone.device.relaunchApp());
  await restoreSession(phone.context);
}

/** Kills the app and starts it as the phone does, with the sync engine. */
export async function launchApp(phone: TestPhone, initialUrl?: string): Promise<void> {
  phone.context = await startApp(phone.device.relaunchApp({ initialUrl }));
}

/** Syncs one phone after another. */
export async function syncPhones(...phones: TestPhone[]): Promise<void> {
  for (const { context } of phones) {
    await runSync(context);
  }
}

export function getUser({ context }: TestPhone): User {
  return getSession(context).account.user;
}

export function addFolder(
  { context }: TestPhone,
  name = 'Kitchen Refit',
  parentId: string | null = null,
): Promise<string> {
  return createFolder(context, { parentId, name });
}

export function addPhoto(
  { device, context }: TestPhone,
  folderId: string | null = null,
): Promise<Photo> {
  return captureTestPhoto(device, context, { folderId, watermarked: false });
}

export async function listFolders({ context }: TestPhone): Promise<Folder[]> {
  return getDescendants(await selectFolderTree(context.database.reader), null);
}

/** The photos that the user can find on the phone, oldest first. */
export async function listPhotos(phone: TestPhone): Promise<Photo[]> {
  return selectPhotosInFolders(phone.context.database.reader, getIds(await listFolders(phone)));
}

export function listOriginalFiles({ device }: TestPhone): string[] {
  return device.listFiles().filter((path) => path.startsWith('Documents/photos/'));
}

/** Removes the file without telling the app. */
export function deleteOriginalFile({ context }: TestPhone, { localPath }: Photo): Promise<void> {
  const { files } = context.platform;
  return files.deletePath(`${files.documentDirectory}/${localPath}`);
}

export async function listSyncItems({ context }: TestPhone): Promise<SyncActivityItem[]> {
  return (await getSyncActivityPage(context, 'all', 0)).items;
}

/** Invites `crew`'s user, who accepts. Resolves to the membership's id. */
export async function shareFolder(
  owner: TestPhone,
  crew: TestPhone,
  folderId: string,
): Promise<string> {
  await inviteMembers(owner.context, folderId, getUser(crew).email);
  const [invite] = await listMyInvites(crew.context);
  if (invite === undefined) {
    throw new Error(`The invite to folderId=${folderId} did not arrive`);
  }
  await acceptInvite(crew.context, invite.id);
  return invite.id;
}

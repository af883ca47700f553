import { deleteLink, fetchLinks, postLink } from '../../api/sharingApi';
import { selectFolderTree } from '../../database/folderQueries';
import { measurePhotosInStates } from '../../database/photoStorageQueries';
import { getSubtree } from '../../domain/folders/folderTree';
import { NOT_BACKED_UP_STATES } from '../../domain/photos/photo';
import { getIds } from '../../domain/records';
import type { LinkLifetimeInDays, ShareLink } from '../../domain/sharing';
import { getApiClient } from '../account/session';
import type { ServiceContext } from '../ServiceContext';
import { isFolderOnServer, publishFolder } from './publishFolder';

/** The links that are neither revoked nor expired, newest first. */
export async function listLinks(context: ServiceContext, folderId: string): Promise<ShareLink[]> {
  const client = getApiClient(context);
  return (await isFolderOnServer(context, folderId)) ? fetchLinks(client, folderId) : [];
}

export async function createLink(
  context: ServiceContext,
  folderId: string,
  lifetimeInDays: LinkLifetimeInDays,
): Promise<ShareLink> {
  const client = getApiClient(context);
  await publishFolder(context, folderId);
  return postLink(client, folderId, lifetimeInDays);
}

export async function revokeLink(context: ServiceContext, linkId: string): Promise<void> {
  await deleteLink(getApiClient(context), linkId);
}

/** The photos in the folder's subtree that the server does not hold. */
export async function countPhotosMissingFromLinks(
  { database: { reader } }: ServiceContext,
  folderId: string,
): Promise<number> {
  const folderIds = getIds(getSubtree(await selectFolderTree(reader), folderId));
  const volume = await measurePhotosInStates(reader, NOT_BACKED_UP_STATES, folderIds);
  return volume.photoCount;
}

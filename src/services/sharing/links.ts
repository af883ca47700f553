import { deleteLink, fetchLinks, postLink } from '../../api/sharingApi';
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

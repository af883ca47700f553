import type { Invite, LinkLifetimeInDays, Member, ShareLink } from '../domain/sharing';
import { type ApiClient, requestJson, requestNoContent, type Schemas } from './ApiClient';
import { ApiError } from './ApiError';
import { parseNullableTimestamp } from './timestamps';

type InviteResponse = Schemas['InviteResponse'];
type LinkResponse = Schemas['LinkResponse'];
type MemberResponse = Schemas['MemberResponse'];

function convertMemberResponse(member: MemberResponse): Member {
  const joinedAt = parseNullableTimestamp(member.joinedAt);
  return { ...member, createdAt: Date.parse(member.createdAt), joinedAt };
}

function convertLinkResponse({ id, url, createdAt, expiresAt }: LinkResponse): ShareLink {
  return {
    id,
    url,
    createdAt: Date.parse(createdAt),
    expiresAt: parseNullableTimestamp(expiresAt),
  };
}

export async function fetchMembers(client: ApiClient, folderId: string): Promise<Member[]> {
  const url = `/folders/${folderId}/members`;
  const members = await requestJson<MemberResponse[]>(client, { method: 'GET', url });
  return members.map(convertMemberResponse);
}

export async function fetchCrew(client: ApiClient): Promise<Member[]> {
  const members = await requestJson<MemberResponse[]>(client, { method: 'GET', url: '/crew' });
  return members.map(convertMemberResponse);
}

export function deleteCrewMember(client: ApiClient, membershipId: string): Promise<void> {
  return requestNoContent(client, { method: 'DELETE', url: `/crew/${membershipId}` });
}

export async function postInvite(
  client: ApiClient,
  folderId: string,
  email: string,
): Promise<void> {
  const data: Schemas['InviteRequest'] = { email };
  await requestJson(client, { method: 'POST', url: `/folders/${folderId}/invites`, data });
}

export async function fetchInvites(client: ApiClient): Promise<Invite[]> {
  const invites = await requestJson<InviteResponse[]>(client, { method: 'GET', url: '/invites' });
  return invites.map((invite) => ({ ...invite, createdAt: Date.parse(invite.createdAt) }));
}

export async function postInviteAcceptance(client: ApiClient, inviteId: string): Promise<void> {
  await requestJson(client, { method: 'POST', url: `/invites/${inviteId}/accept` });
}

/** Also succeeds when the membership is already gone. */
export async function deleteMembership(client: ApiClient, membershipId: string): Promise<void> {
  try {
    await requestNoContent(client, { method: 'DELETE', url: `/memberships/${membershipId}` });
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'membership_not_found')) {
      throw error;
    }
  }
}

export async function fetchLinks(client: ApiClient, folderId: string): Promise<ShareLink[]> {
  const url = `/folders/${folderId}/links`;
  const links = await requestJson<LinkResponse[]>(client, { method: 'GET', url });
  return links.map(convertLinkResponse);
}

export async function postLink(
  client: ApiClient,
  folderId: string,
  expiresInDays: LinkLifetimeInDays,
): Promise<ShareLink> {
  const url = `/folders/${folderId}/links`;
  const data: Schemas['LinkRequest'] = { expiresInDays };
  return convertLinkResponse(await requestJson(client, { method: 'POST', url, data }));
}

export function deleteLink(client: ApiClient, linkId: string): Promise<void> {
  return requestNoContent(client, { method: 'DELETE', url: `/links/${linkId}` });
}

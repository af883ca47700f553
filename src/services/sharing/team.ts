import type { ApiClient } from '../../api/ApiClient';
import { ApiError, isRefusal } from '../../api/ApiError';
import {
  deleteCrewMember,
  deleteMembership,
  fetchCrew,
  fetchInvites,
  fetchMembers,
  postInvite,
  postInviteAcceptance,
} from '../../api/sharingApi';
import type { User } from '../../domain/account/account';
import { parseEmailAddressList } from '../../domain/account/emailAddress';
import type { AppError } from '../../domain/AppError';
import type { Invite, Member } from '../../domain/sharing';
import { getApiClient, getSession } from '../account/session';
import type { ServiceContext } from '../ServiceContext';
import { drainRecordQueue } from '../sync/records/pushRecords';
import { syncRecords } from '../sync/records/syncRecords';
import { isFolderOnServer, publishFolder } from './publishFolder';

export interface InviteResult {
  email: string;
  /** Null when the invite was sent. */
  error: AppError | null;
}

function buildOwner({ id, email, displayName, createdAt }: User, folderId: string): Member {
  return {
    id: null,
    folderId,
    userId: id,
    email,
    displayName,
    role: 'owner',
    status: 'active',
    createdAt,
    joinedAt: null,
  };
}

export async function listMembers(context: ServiceContext, folderId: string): Promise<Member[]> {
  return (await isFolderOnServer(context, folderId))
    ? fetchMembers(getApiClient(context), folderId)
    : [buildOwner(getSession(context).account.user, folderId)];
}

/** The memberships and pending invites of all the user's own folders, newest first. */
export async function listCrew(context: ServiceContext): Promise<Member[]> {
  return fetchCrew(getApiClient(context));
}

async function sendInvite(
  client: ApiClient,
  folderId: string,
  email: string,
): Promise<ApiError | null> {
  try {
    await postInvite(client, folderId, email);
    return null;
  } catch (error) {
    if (error instanceof ApiError) {
      return error;
    }
    throw error;
  }
}

/** `input` holds one or more addresses, as typed. When one is malformed, no invite is sent. */
export async function inviteMembers(
  context: ServiceContext,
  folderId: string,
  input: string,
): Promise<InviteResult[]> {
  const emails = parseEmailAddressList(input);
  const client = getApiClient(context);
  await publishFolder(context, folderId);

  const results: InviteResult[] = [];
  let error: ApiError | null = null;
  for (const email of emails) {
    // Any failure but a refusal would repeat for the remaining addresses, each after its timeout.
    if (error === null || isRefusal(error)) {
      error = await sendInvite(client, folderId, email);
    }
    results.push({ email, error });
  }
  return results;
}

export async function listMyInvites(context: ServiceContext): Promise<Invite[]> {
  return fetchInvites(getApiClient(context));
}

function pullMembershipChange(context: ServiceContext): Promise<void> {
  context.syncRuntime.isPullRequested = true;
  return syncRecords(context);
}

/** Resolves after the pull that brings the folder and its history. */
export async function acceptInvite(context: ServiceContext, inviteId: string): Promise<void> {
  await postInviteAcceptance(getApiClient(context), inviteId);
  await pullMembershipChange(context);
}

/** Declines or cancels an invite, or removes a member. */
export async function endMembership(context: ServiceContext, membershipId: string): Promise<void> {
  await deleteMembership(getApiClient(context), membershipId);
  await pullMembershipChange(context);
}

/** Removes the person of `membershipId` from all the user's own folders, invites included. */
export async function endAllMemberships(
  context: ServiceContext,
  membershipId: string,
): Promise<void> {
  await deleteCrewMember(getApiClient(context), membershipId);
  await pullMembershipChange(context);
}

/** The user's waiting edits are sent first, while the server still accepts them. */
export async function leaveFolder(context: ServiceContext, membershipId: string): Promise<void> {
  await drainRecordQueue(context);
  await endMembership(context, membershipId);
}

import type { AccountUsage, User } from '../domain/account/account';
import { type ApiClient, requestJson, requestNoContent, type Schemas } from './ApiClient';

export type Credentials = Schemas['TokenCredentials'] | Schemas['CodeCredentials'];

function convertUserResponse({ id, email, displayName, createdAt }: Schemas['UserResponse']): User {
  return { id, email, displayName, createdAt: Date.parse(createdAt) };
}

export function postSignInRequest(
  client: ApiClient,
  data: Schemas['SignInRequest'],
): Promise<void> {
  return requestNoContent(client, { method: 'POST', url: '/auth/request', data });
}

export async function createServerSession(
  client: ApiClient,
  credentials: Credentials,
): Promise<{ sessionToken: string; user: User }> {
  const { sessionToken, user } = await requestJson<Schemas['SessionResponse']>(client, {
    method: 'POST',
    url: '/auth/verify',
    data: credentials,
  });
  return { sessionToken, user: convertUserResponse(user) };
}

export function deleteServerSession(client: ApiClient): Promise<void> {
  return requestNoContent(client, { method: 'DELETE', url: '/auth/session' });
}

export function deleteOtherServerSessions(client: ApiClient): Promise<void> {
  return requestNoContent(client, { method: 'DELETE', url: '/auth/other-sessions' });
}

export async function fetchUser(client: ApiClient): Promise<User> {
  return convertUserResponse(await requestJson(client, { method: 'GET', url: '/me' }));
}

export async function patchUser(client: ApiClient, data: Schemas['ProfileUpdate']): Promise<User> {
  return convertUserResponse(await requestJson(client, { method: 'PATCH', url: '/me', data }));
}

export function deleteUser(client: ApiClient): Promise<void> {
  return requestNoContent(client, { method: 'DELETE', url: '/me' });
}

export function fetchUsage(client: ApiClient): Promise<AccountUsage> {
  return requestJson<Schemas['UsageResponse']>(client, { method: 'GET', url: '/me/usage' });
}

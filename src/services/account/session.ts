import { deleteOtherServerSessions, deleteServerSession } from '../../api/accountApi';
import type { ApiClient } from '../../api/ApiClient';
import { ApiError } from '../../api/ApiError';
import { readAppState, writeAppState } from '../../database/appStateQueries';
import type { Session, SessionStatus } from '../../domain/account/account';
import type { ServiceContext } from '../ServiceContext';

// The token in the keystore counts only while the database says that the session is active. That
// covers a kill between the two writes, and the keychain item that iOS keeps after an uninstall.

export function findSession({ sessionStore }: ServiceContext): Session | null {
  const { account, sessionToken } = sessionStore.getState();
  return account === null || sessionToken === null ? null : { account, sessionToken };
}

export function getSession(context: ServiceContext): Session {
  const session = findSession(context);
  if (session === null) {
    throw new ApiError('signed_out', 'sessionToken is null');
  }
  return session;
}

export function createAnonymousClient(
  { platform, i18n }: ServiceContext,
  serverUrl: string,
): ApiClient {
  return { platform, serverUrl, headers: { 'Accept-Language': i18n.language } };
}

function createSessionClient(
  context: ServiceContext,
  { account, sessionToken }: Session,
): ApiClient {
  const client = createAnonymousClient(context, account.serverUrl);
  return {
    ...client,
    headers: { ...client.headers, Authorization: `Bearer ${sessionToken}` },
    async onUnauthorized() {
      // A late reply to an earlier session says nothing about the current one.
      if (findSession(context)?.sessionToken === sessionToken) {
        await endSession(context, 'expired');
      }
    },
  };
}

/** Throws while signed out. A 401 on the returned client ends the session. */
export function getApiClient(context: ServiceContext): ApiClient {
  return createSessionClient(context, getSession(context));
}

async function deleteStoredToken({ platform }: ServiceContext): Promise<void> {
  try {
    await platform.keystore.deleteSessionToken();
  } catch (error) {
    platform.logger.logWarning('Could not delete the session token', error);
  }
}

/** Keeps the account, every file and every job. */
export function endSession(
  context: ServiceContext,
  status: Exclude<SessionStatus, 'active'>,
): Promise<void> {
  const { database, sessionStore } = context;
  return sessionStore.mutex.runExclusive(async () => {
    sessionStore.setState({ sessionToken: null, isSessionExpired: status === 'expired' });
    await deleteStoredToken(context);
    await database.runTransaction((transaction) =>
      writeAppState(transaction, 'sessionStatus', status),
    );
  });
}

/** Never rejects: a session that the server was not told about expires there by itself. */
export async function revokeSession(context: ServiceContext, session: Session): Promise<void> {
  try {
    await deleteServerSession(createSessionClient(context, session));
  } catch (error) {
    context.platform.logger.logWarning('Could not revoke the session', error);
  }
}

/** Works offline. The session store changes before the server is told. */
export async function signOut(context: ServiceContext): Promise<void> {
  const session = findSession(context);
  await endSession(context, 'signedOut');
  if (session !== null) {
    await revokeSession(context, session);
  }
}

/** Each other phone gets a 401, and keeps its files and jobs. */
export async function signOutOtherPhones(context: ServiceContext): Promise<void> {
  await deleteOtherServerSessions(getApiClient(context));
}

async function readStoredSession(context: ServiceContext): Promise<void> {
  const { database, platform, sessionStore } = context;
  const status = await readAppState(database.reader, 'sessionStatus');
  if (status === 'active') {
    // A backup that is restored to another phone has the database but not the token.
    const sessionToken = await platform.keystore.readSessionToken();
    sessionStore.setState({ sessionToken, isSessionExpired: sessionToken === null });
  } else {
    sessionStore.setState({ isSessionExpired: status === 'expired' });
    await deleteStoredToken(context);
  }
}

/** Never rejects. An unavailable keystore leaves the stored session for the next call. */
export async function restoreSession(context: ServiceContext): Promise<void> {
  if (findSession(context) !== null) {
    return;
  }
  try {
    await context.sessionStore.mutex.runExclusive(() => readStoredSession(context));
  } catch (error) {
    context.platform.logger.logWarning('Could not read the session token', error);
  }
}

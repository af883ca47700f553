import { createServerSession, type Credentials, postSignInRequest } from '../../api/accountApi';
import { assignLibraryToUser } from '../../database/accountQueries';
import { writeAppState } from '../../database/appStateQueries';
import {
  isSameAccount,
  isSamePerson,
  type Session,
  type SignInRequest,
} from '../../domain/account/account';
import { parseEmailAddress } from '../../domain/account/emailAddress';
import { parseServerUrl } from '../../domain/account/serverUrl';
import { AppError } from '../../domain/AppError';
import { IDLE_SIGN_IN_STATE } from '../../stores/signInStore';
import { deleteObsoleteFiles } from '../library/photoRemoval';
import type { ServiceContext } from '../ServiceContext';
import { detachLibrary } from './detachLibrary';
import { createAnonymousClient, endSession, revokeSession } from './session';

async function saveSignInRequest(
  context: ServiceContext,
  request: SignInRequest | null,
): Promise<void> {
  await context.database.runTransaction((transaction) =>
    writeAppState(transaction, 'signInRequest', request),
  );
  context.signInStore.setState({ ...IDLE_SIGN_IN_STATE, request });
}

/** Takes both values as typed. A second call sends another mail. */
export async function requestSignIn(context: ServiceContext, input: SignInRequest): Promise<void> {
  const email = parseEmailAddress(input.email);
  const serverUrl = parseServerUrl(input.serverUrl, context.platform.buildConfig.isHttpsRequired);
  await postSignInRequest(createAnonymousClient(context, serverUrl), { email });
  await saveSignInRequest(context, { email, serverUrl });
}

async function saveSession(
  context: ServiceContext,
  { account, sessionToken }: Session,
): Promise<void> {
  const { database, platform, sessionStore } = context;
  const previousAccount = sessionStore.getState().account;
  await platform.keystore.writeSessionToken(sessionToken);
  await database.runTransaction(async (transaction) => {
    if (previousAccount !== null && !isSameAccount(previousAccount, account)) {
      // The same person has a new user id after the server lost its data, and with it every copy.
      await detachLibrary(
        context,
        transaction,
        isSamePerson(previousAccount, account) ? 'all' : 'own',
      );
    }
    await assignLibraryToUser(transaction, account.user);
    await writeAppState(transaction, 'account', account);
    await writeAppState(transaction, 'sessionStatus', 'active');
    await writeAppState(transaction, 'signInRequest', null);
    await writeAppState(transaction, 'libraryVerifiedAt', null);
  });
  sessionStore.setState({ account, sessionToken, isSessionExpired: false });
}

async function startSession(context: ServiceContext, session: Session): Promise<void> {
  await endSession(context, 'signedOut');
  // No reply for the previous account may be applied to the next account's library.
  await context.syncRuntime.recordMutex.waitForUnlock();
  await context.sessionStore.mutex.runExclusive(() => saveSession(context, session));
  context.signInStore.setState(IDLE_SIGN_IN_STATE);
  await deleteObsoleteFiles(context);
}

function getSignInRequest({ signInStore }: ServiceContext): SignInRequest {
  const { request } = signInStore.getState();
  if (request === null) {
    throw new AppError('sign_in_not_requested', 'signInRequest is null');
  }
  return request;
}

/** Signs in, or sets `accountSwitch` when the library belongs to another account. */
export async function verifyCredentials(
  context: ServiceContext,
  credentials: Credentials,
): Promise<void> {
  const { email, serverUrl } = getSignInRequest(context);
  const client = createAnonymousClient(context, serverUrl);
  const { sessionToken, user } = await createServerSession(client, credentials);
  const session = { account: { serverUrl, user }, sessionToken };

  // A stranger's link would otherwise upload this phone's photos to the stranger's account.
  if ('token' in credentials && user.email !== email) {
    await revokeSession(context, session);
    throw new AppError('sign_in_wrong_address', 'token belongs to another address', { email });
  }
  const { account } = context.sessionStore.getState();
  if (account === null || isSameAccount(account, session.account)) {
    await startSession(context, session);
  } else {
    context.signInStore.setState({ accountSwitch: session });
  }
}

/** `code` is as typed; the server ignores case, spaces and hyphens. */
export async function verifySignInCode(context: ServiceContext, code: string): Promise<void> {
  await verifyCredentials(context, { email: getSignInRequest(context).email, code });
}

export async function confirmAccountSwitch(context: ServiceContext): Promise<void> {
  const { accountSwitch } = context.signInStore.getState();
  if (accountSwitch !== null) {
    await startSession(context, accountSwitch);
  }
}

/** Forgets the requested mail, and declines an account switch. */
export async function cancelSignIn(context: ServiceContext): Promise<void> {
  const { accountSwitch } = context.signInStore.getState();
  await saveSignInRequest(context, null);
  if (accountSwitch !== null) {
    await revokeSession(context, accountSwitch);
  }
}

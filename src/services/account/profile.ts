import { deleteUser, fetchUsage, fetchUser, patchUser } from '../../api/accountApi';
import { assignLibraryToUser } from '../../database/accountQueries';
import { writeAppState } from '../../database/appStateQueries';
import { type AccountUsage, parseDisplayName, type User } from '../../domain/account/account';
import { deleteObsoleteFiles } from '../library/photoRemoval';
import type { ServiceContext } from '../ServiceContext';
import { detachLibrary } from './detachLibrary';
import { endSession, getApiClient } from './session';

function saveUser({ database, sessionStore }: ServiceContext, user: User): Promise<void> {
  return sessionStore.mutex.runExclusive(async () => {
    const { account } = sessionStore.getState();
    if (account?.user.id !== user.id || account.user.displayName === user.displayName) {
      return;
    }
    await database.runTransaction(async (transaction) => {
      await assignLibraryToUser(transaction, user);
      await writeAppState(transaction, 'account', { ...account, user });
    });
    sessionStore.setState({ account: { ...account, user } });
  });
}

export async function setDisplayName(context: ServiceContext, input: string): Promise<void> {
  const displayName = parseDisplayName(input);
  await saveUser(context, await patchUser(getApiClient(context), { displayName }));
}

/** Reads a display name that was changed on another phone. */
export async function refreshProfile(context: ServiceContext): Promise<void> {
  await saveUser(context, await fetchUser(getApiClient(context)));
}

/** What the user's own folders hold on the server, and so what account deletion removes. */
export async function getAccountUsage(context: ServiceContext): Promise<AccountUsage> {
  return fetchUsage(getApiClient(context));
}

/** Every original on the phone stays, as a `local` photo. */
export async function deleteAccount(context: ServiceContext): Promise<void> {
  await context.syncRuntime.recordMutex.runExclusive(async () => {
    await deleteUser(getApiClient(context));
    await endSession(context, 'signedOut');
    await context.database.runTransaction(async (transaction) => {
      await detachLibrary(context, transaction, 'all');
      await writeAppState(transaction, 'account', null);
    });
    context.sessionStore.setState({ account: null });
  });
  await deleteObsoleteFiles(context);
}

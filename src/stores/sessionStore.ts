import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Account, Actor } from '../domain/account/account';

export interface SessionState {
  account: Account | null;
  /** Null while signed out. */
  sessionToken: string | null;
  /** True when the session ended without the user signing out. */
  isSessionExpired: boolean;
}

export interface SessionStore extends StoreApi<SessionState> {
  /** Held for each change, which writes the keystore, the database and this store. */
  mutex: Mutex;
}

export function createSessionStore(account: Account | null): SessionStore {
  const store = createStore<SessionState>(() => ({
    account,
    sessionToken: null,
    isSessionExpired: false,
  }));
  return { ...store, mutex: new Mutex() };
}

export function selectActor({ account, sessionToken }: SessionState): Actor {
  return { userId: account?.user.id ?? null, isSignedIn: sessionToken !== null };
}

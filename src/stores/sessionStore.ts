import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Account, Actor } from '../domain/account';

export interface SessionState {
  account: Account | null;
  /** Null while signed out. */
  sessionToken: string | null;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(account: Account | null): SessionStore {
  return createStore<SessionState>(() => ({ account, sessionToken: null }));
}

export function selectActor({ account, sessionToken }: SessionState): Actor {
  return { userId: account?.user.id ?? null, isSignedIn: sessionToken !== null };
}

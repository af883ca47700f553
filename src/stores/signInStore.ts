import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Session, SignInRequest } from '../domain/account/account';

export interface SignInState {
  /** The sign-in mail that this phone is waiting for. It outlasts a restart. */
  request: SignInRequest | null;
  isVerifyingLink: boolean;
  /** Why the last opened link did not sign the user in. */
  linkError: unknown;
  /** A verified session of another account or server, which waits for the user's confirmation. */
  accountSwitch: Session | null;
}

export type SignInStore = StoreApi<SignInState>;

export const IDLE_SIGN_IN_STATE: SignInState = {
  request: null,
  isVerifyingLink: false,
  linkError: null,
  accountSwitch: null,
};

export function createSignInStore(request: SignInRequest | null): SignInStore {
  return createStore<SignInState>(() => ({ ...IDLE_SIGN_IN_STATE, request }));
}

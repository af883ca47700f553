import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Actor } from '../domain/account/account';
import { selectActor, type SessionState } from '../stores/sessionStore';
import { useServiceContext } from './useServiceContext';

export function useSession(): SessionState {
  return useStore(useServiceContext().sessionStore);
}

export function useActor(): Actor {
  return useStore(useServiceContext().sessionStore, useShallow(selectActor));
}

/** False until the first sign-in. Until then, uploads wait without being shown. */
export function useHasAccount(): boolean {
  return useStore(useServiceContext().sessionStore, ({ account }) => account !== null);
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError } from '../domain/AppError';
import type { ConnectionType } from '../platform/Network';

interface ConnectionState {
  connectionType: ConnectionType;
  /** How often `connectionType` has changed in this process. */
  changeCount: number;
  /** Why the latest pull failed, or null when it succeeded. */
  pullError: AppError | null;
  /** Null until this process completes a pull. */
  lastPulledAt: number | null;
}

export interface ConnectionStore extends StoreApi<ConnectionState> {
  setConnectionType: (connectionType: ConnectionType) => void;
}

export function createConnectionStore(initialType: ConnectionType): ConnectionStore {
  const store = createStore<ConnectionState>(() => ({
    connectionType: initialType,
    changeCount: 0,
    pullError: null,
    lastPulledAt: null,
  }));

  return {
    ...store,
    setConnectionType(connectionType) {
      // The system also reports changes of signal strength.
      if (connectionType !== store.getState().connectionType) {
        store.setState(({ changeCount }) => ({ connectionType, changeCount: changeCount + 1 }));
      }
    },
  };
}

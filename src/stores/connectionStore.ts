import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppError } from '../domain/AppError';
import type { ConnectionType } from '../platform/Network';

interface ConnectionState {
  connectionType: ConnectionType;
  /** Why the latest pull failed, or null when it succeeded. */
  pullError: AppError | null;
  /** Null until this process completes a pull. */
  lastPulledAt: number | null;
}

export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore(connectionType: ConnectionType): ConnectionStore {
  return createStore<ConnectionState>(() => ({
    connectionType,
    pullError: null,
    lastPulledAt: null,
  }));
}

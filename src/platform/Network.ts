import type { AxiosAdapter } from 'axios';

import type { Unsubscribe } from './Unsubscribe';

/** Ethernet counts as `wifi`; any other connected type counts as `cellular`. */
export type ConnectionType = 'wifi' | 'cellular' | 'offline';

export interface WebSocketListeners {
  onOpen: () => void;
  onMessage: (text: string) => void;
  /** Also called when the connection could not be opened. */
  onClose: () => void;
}

export interface WebSocketConnection {
  send: (text: string) => void;
  close: () => void;
}

export interface Network {
  getConnectionType: () => Promise<ConnectionType>;
  subscribe: (listener: (connectionType: ConnectionType) => void) => Unsubscribe;
  /** The transport of every API request. */
  httpAdapter: AxiosAdapter;
  openWebSocket: (url: string, listeners: WebSocketListeners) => WebSocketConnection;
}

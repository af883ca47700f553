import NetInfo, { NetInfoStateType, type NetInfoState } from '@react-native-community/netinfo';
import axios from 'axios';

import type { ConnectionType, Network, WebSocketConnection, WebSocketListeners } from '../Network';

function convertToConnectionType({ isConnected, type }: NetInfoState): ConnectionType {
  // Null means unknown, and then a request shows whether there is a connection.
  if (isConnected === false) {
    return 'offline';
  }
  return type === NetInfoStateType.wifi || type === NetInfoStateType.ethernet ? 'wifi' : 'cellular';
}

function openWebSocket(url: string, listeners: WebSocketListeners): WebSocketConnection {
  const socket = new WebSocket(url);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = ({ data }) => listeners.onMessage(String(data));
  // React Native follows every `error` event with a `close` event.
  socket.onclose = () => listeners.onClose();
  return { send: (text) => socket.send(text), close: () => socket.close() };
}

export function createNetwork(): Network {
  // By default NetInfo polls a Google server to test for internet access.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // NetInfo.fetch would return the last event that JavaScript received.
    getConnectionType: async () => convertToConnectionType(await NetInfo.refresh()),
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(convertToConnectionType(state))),
    openWebSocket,
    httpAdapter: axios.getAdapter('xhr'),
  };
}

import axios, { AxiosError, type AxiosAdapter } from 'axios';

import type { Network, WebSocketConnection, WebSocketListeners } from '../../src/platform/Network';
import type { StandInContext } from './StandInContext';

export function createNetwork(context: StandInContext): Network {
  const { state, runCall, watchState } = context;

  return {
    getConnectionType: () => runCall(() => state.getState().connectionType),
    subscribe: (listener) =>
      watchState(['connectionType'], ({ connectionType }) => listener(connectionType)),
    httpAdapter: createHttpAdapter(context),
    openWebSocket: (url, listeners) => openWebSocket(context, url, listeners),
  };
}

function isOffline({ state }: StandInContext): boolean {
  return state.getState().connectionType === 'offline';
}

/** Calls `onDisconnect` when the device goes offline or the process is killed. */
function watchDisconnection(context: StandInContext, onDisconnect: () => void): () => void {
  const unsubscribe = context.watchState(['connectionType'], () => {
    if (isOffline(context)) {
      onDisconnect();
    }
  });
  context.killSignal.addEventListener('abort', onDisconnect);

  return () => {
    unsubscribe();
    context.killSignal.removeEventListener('abort', onDisconnect);
  };
}

function createHttpAdapter(context: StandInContext): AxiosAdapter {
  const sendRequest = axios.getAdapter(['http', 'xhr']);

  return (config) =>
    context.runCall(async () => {
      const networkError = new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      if (isOffline(context)) {
        throw networkError;
      }

      const controller = new AbortController();
      const abortRequest = (): void => controller.abort();
      config.signal?.addEventListener?.('abort', abortRequest);
      const stopWatching = watchDisconnection(context, abortRequest);
      try {
        return await sendRequest({ ...config, signal: controller.signal, proxy: false });
      } catch (error) {
        const isDisconnected = controller.signal.aborted && !config.signal?.aborted;
        throw isDisconnected ? networkError : error;
      } finally {
        // Node never collects a signal from `AbortSignal.any` that has a listener.
        config.signal?.removeEventListener?.('abort', abortRequest);
        stopWatching();
      }
    });
}

function openWebSocket(
  context: StandInContext,
  url: string,
  { onOpen, onMessage, onClose }: WebSocketListeners,
): WebSocketConnection {
  const { host, killSignal, runCall } = context;
  if (isOffline(context) || killSignal.aborted) {
    void Promise.resolve().then(() => runCall(onClose));
    return { send: () => undefined, close: () => undefined };
  }

  const socket = host.createWebSocket(url);
  const stopWatching = watchDisconnection(context, () => socket.close());
  socket.onopen = () => void runCall(onOpen);
  socket.onmessage = (event) => void runCall(() => onMessage(String(event.data)));
  // A close event follows every error, but `ws` throws an error that has no listener.
  socket.onerror = () => undefined;
  socket.onclose = () => {
    stopWatching();
    void runCall(onClose);
  };

  return { send: (text) => socket.send(text), close: () => socket.close() };
}

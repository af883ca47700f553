import { attempt } from 'es-toolkit';

import type { Session } from '../domain/account/account';
import type { Platform } from '../platform/Platform';
import type { Unsubscribe } from '../platform/Unsubscribe';

const HEARTBEAT_INTERVAL_MS = 25_000;

interface EventListeners {
  /** The server also sends one change as soon as it has accepted the session. */
  onChange: () => void;
  /** Called once, when the connection fails, ends or stops answering. */
  onClose: () => void;
}

/** Opens `WS /sync/events`. The returned function closes it without calling `onClose`. */
export function openEventSocket(
  { clock, network }: Platform,
  { account, sessionToken }: Session,
  { onChange, onClose }: EventListeners,
): Unsubscribe {
  let isClosed = false;
  let isAwaitingMessage = true;
  let cancelHeartbeat = clock.startTimer(sendHeartbeat, HEARTBEAT_INTERVAL_MS);

  const socket = network.openWebSocket(`${account.serverUrl.replace(/^http/, 'ws')}/sync/events`, {
    onOpen: () => socket.send(JSON.stringify({ sessionToken })),
    onMessage: handleMessage,
    onClose: handleDisconnect,
  });

  function handleMessage(text: string): void {
    isAwaitingMessage = false;
    const [, message] = attempt(() => JSON.parse(text) as { type: string });
    if (!isClosed && message?.type === 'changed') {
      onChange();
    }
  }

  // A phone's WebSocket does not notice by itself that the other end has gone.
  function sendHeartbeat(): void {
    if (isAwaitingMessage) {
      handleDisconnect();
      return;
    }
    isAwaitingMessage = true;
    socket.send(JSON.stringify({ type: 'ping' }));
    cancelHeartbeat = clock.startTimer(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  }

  function handleDisconnect(): void {
    if (!isClosed) {
      closeSocket();
      onClose();
    }
  }

  function closeSocket(): void {
    isClosed = true;
    cancelHeartbeat();
    socket.close();
  }

  return closeSocket;
}

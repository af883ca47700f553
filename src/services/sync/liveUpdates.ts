import { openEventSocket } from '../../api/eventSocket';
import type { Session } from '../../domain/account/account';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import { findSession } from '../account/session';
import type { ServiceContext } from '../ServiceContext';
import { canCallServer, subscribeToSyncBlocker } from './syncConditions';

const BASE_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;

interface LiveUpdateListeners {
  /** The server may have changes to pull. */
  onChange: () => void;
  /** The server answers again after the connection was lost. */
  onReconnect: () => void;
}

function keepSocketOpen(
  { platform }: ServiceContext,
  session: Session,
  { onChange, onReconnect }: LiveUpdateListeners,
): Unsubscribe {
  let failureCount = 0;
  let cancelConnection: Unsubscribe;

  function handleChange(): void {
    if (failureCount > 0) {
      failureCount = 0;
      onReconnect();
    }
    onChange();
  }

  function handleClose(): void {
    const delayMs = Math.min(BASE_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    failureCount += 1;
    cancelConnection = platform.clock.startTimer(openSocket, delayMs);
    // The pull finds a revoked session, and is the fallback when a proxy blocks WebSockets.
    onChange();
  }

  function openSocket(): void {
    cancelConnection = openEventSocket(platform, session, {
      onChange: handleChange,
      onClose: handleClose,
    });
  }

  openSocket();
  return () => cancelConnection();
}

/** Holds a WebSocket while the app is in the foreground, signed in and online. */
export function startLiveUpdates(context: ServiceContext, listeners: LiveUpdateListeners): void {
  const { appLifecycle } = context.platform;
  let closeSocket: Unsubscribe | null = null;

  function updateSocket(): void {
    const session = findSession(context);
    if (session !== null && canCallServer(context) && appLifecycle.isInForeground()) {
      closeSocket ??= keepSocketOpen(context, session, listeners);
    } else {
      closeSocket?.();
      closeSocket = null;
    }
  }

  appLifecycle.subscribe(updateSocket);
  subscribeToSyncBlocker(context, updateSocket);
  updateSocket();
}

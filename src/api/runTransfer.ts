import type { TransferRequest } from '../platform/FileTransfer';
import type { Platform } from '../platform/Platform';
import { ApiError } from './ApiError';
import { startRestartableTimer } from './restartableTimer';

const PROGRESS_TIMEOUT_MS = 30_000;

export type TransferControls = Pick<TransferRequest, 'signal' | 'onProgress'>;

/**
 * Runs a file transfer that may take any time, but fails after PROGRESS_TIMEOUT_MS without
 * progress. Rejects with the reason of `signal` when that aborts.
 */
export async function runTransfer<Result>(
  { appLifecycle, clock }: Platform,
  { signal, onProgress }: Partial<TransferControls>,
  transfer: (controls: TransferControls) => Promise<Result>,
): Promise<Result> {
  signal?.throwIfAborted();
  const timeoutController = new AbortController();

  function handleTimeout(): void {
    // A suspended app receives no progress events, although its upload continues.
    if (appLifecycle.isInForeground()) {
      timeoutController.abort();
    }
  }

  const timer = startRestartableTimer(clock, handleTimeout, PROGRESS_TIMEOUT_MS);
  const unsubscribe = appLifecycle.subscribe(timer.restart);
  try {
    return await transfer({
      signal: AbortSignal.any([timeoutController.signal].concat(signal ?? [])),
      onProgress(transferredBytes) {
        timer.restart();
        onProgress?.(transferredBytes);
      },
    });
  } catch (error) {
    signal?.throwIfAborted();
    throw new ApiError('needs_connection', `File transfer failed: ${String(error)}`);
  } finally {
    timer.cancel();
    unsubscribe();
  }
}

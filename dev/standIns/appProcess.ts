import type { Clock } from '../../src/platform/Clock';
import type { Unsubscribe } from '../../src/platform/Unsubscribe';
import type { DeviceState, DeviceStateStore } from './deviceState';

/** One run of the app, from launch until it is killed. */
export interface AppProcess {
  killSignal: AbortSignal;
  kill: () => void;
  /** After a kill, `operation` does not start and the promise never settles. */
  runCall: <Result>(operation: () => Result | Promise<Result>) => Promise<Result>;
  /** Calls `listener` when one of `keys` changes, until the process is killed. */
  watchState: (keys: (keyof DeviceState)[], listener: (state: DeviceState) => void) => Unsubscribe;
  /** A kill cancels the timer. */
  startTimer: Clock['startTimer'];
}

export function createAppProcess(state: DeviceStateStore): AppProcess {
  const killController = new AbortController();
  const killSignal = killController.signal;
  const timerCancellations = new Set<Unsubscribe>();

  return {
    killSignal,
    kill: () => {
      killController.abort();
      timerCancellations.forEach((cancelTimer) => cancelTimer());
    },
    startTimer: (callback, delayMs) => {
      if (killSignal.aborted) {
        return () => undefined;
      }
      const timeoutId = setTimeout(() => {
        cancelTimer();
        callback();
      }, delayMs);
      function cancelTimer(): void {
        clearTimeout(timeoutId);
        timerCancellations.delete(cancelTimer);
      }
      timerCancellations.add(cancelTimer);
      return cancelTimer;
    },
    runCall: async (operation) => {
      if (killSignal.aborted) {
        return createPendingPromise();
      }
      try {
        return await operation();
      } finally {
        if (killSignal.aborted) {
          await createPendingPromise();
        }
      }
    },
    watchState: (keys, listener) =>
      state.subscribe((current, previous) => {
        if (!killSignal.aborted && keys.some((key) => current[key] !== previous[key])) {
          listener(current);
        }
      }),
  };
}

function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}

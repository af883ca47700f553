import type { Clock } from '../platform/Clock';

interface RestartableTimer {
  restart: () => void;
  cancel: () => void;
}

export function startRestartableTimer(
  clock: Clock,
  callback: () => void,
  delayMs: number,
): RestartableTimer {
  let cancelTimer = clock.startTimer(callback, delayMs);
  return {
    restart() {
      cancelTimer();
      cancelTimer = clock.startTimer(callback, delayMs);
    },
    cancel: () => cancelTimer(),
  };
}

import { Mutex } from 'async-mutex';

import type { Logger } from '../../platform/Logger';

/**
 * Returns a function that starts `task` in the background. Any number of calls during a run cause
 * one more run after it.
 */
export function createCoalescedTask(logger: Logger, task: () => Promise<void>): () => void {
  const mutex = new Mutex();
  let isRunWaiting = false;

  return () => {
    if (isRunWaiting) {
      return;
    }
    isRunWaiting = true;
    mutex
      .runExclusive(() => {
        isRunWaiting = false;
        return task();
      })
      .catch((error: unknown) => logger.logWarning('A sync task failed', error));
  };
}

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { v4 as createUuid } from 'uuid';

import type { WakeLock } from '../WakeLock';
import { logger } from './logger';

// On Android both calls reject while there is no activity.
function logFailure(error: unknown): void {
  logger.logWarning('Could not change the wake lock', error);
}

export const wakeLock: WakeLock = {
  acquire() {
    const tag = createUuid();
    activateKeepAwakeAsync(tag).catch(logFailure);
    return () => {
      deactivateKeepAwake(tag).catch(logFailure);
    };
  },
};

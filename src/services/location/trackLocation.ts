import { MAX_POSITION_AGE_MS, type Position } from '../../domain/location/position';
import type { LocationAccess } from '../../platform/LocationProvider';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { ServiceContext } from '../ServiceContext';

// Location services can be switched on from the quick settings, which sends the app no event.
const RETRY_DELAY_MS = 2000;

interface LocationListener {
  onAccess: (access: LocationAccess) => void;
  onPosition: (position: Position) => void;
}

export function canReadPosition(access: LocationAccess | null): boolean {
  return access === 'granted' || access === 'approximate';
}

/** Reports the access and every reading, and restarts a watch that fails. Shows no prompt. */
export function trackLocation(
  { platform: { clock, location, logger } }: ServiceContext,
  { onAccess, onPosition }: LocationListener,
): Unsubscribe {
  let isStopped = false;
  let stopWatch: Unsubscribe | undefined;
  let cancelRetry: Unsubscribe | undefined;

  function releaseResources(): void {
    cancelRetry?.();
    stopWatch?.();
    stopWatch = undefined;
  }

  function scheduleRetry(): void {
    releaseResources();
    if (!isStopped) {
      cancelRetry = clock.startTimer(() => void startWatch().catch(handleError), RETRY_DELAY_MS);
    }
  }

  function handleError(error: unknown): void {
    logger.logWarning('Could not watch the position', error);
    scheduleRetry();
  }

  async function startWatch(): Promise<void> {
    const access = await location.getAccess();
    const lastKnownPosition = canReadPosition(access)
      ? await location.getLastKnownPosition(MAX_POSITION_AGE_MS)
      : null;
    if (isStopped) {
      return;
    }
    onAccess(access);
    if (!canReadPosition(access)) {
      scheduleRetry();
      return;
    }
    if (lastKnownPosition !== null) {
      onPosition(lastKnownPosition);
    }
    stopWatch = await location.watchPosition(onPosition, handleError);
    if (isStopped) {
      releaseResources();
    }
  }

  startWatch().catch(handleError);
  return () => {
    isStopped = true;
    releaseResources();
  };
}

import { useCallback, useEffect, useState } from 'react';

import { getFreshPosition, MAX_POSITION_AGE_MS, type Position } from '../domain/location/position';
import type { LocationAccess } from '../platform/LocationProvider';
import { canReadPosition, trackLocation } from '../services/location/trackLocation';
import { useIsInForeground } from './useIsInForeground';
import { useServiceContext } from './useServiceContext';

export interface PositionState {
  /** Null until it has been read. */
  access: LocationAccess | null;
  /** Null without a reading from the last 2 minutes. It can be inaccurate. */
  position: Position | null;
  /** Shows the system's permission prompt. */
  requestAccess: () => void;
}

/** Follows the phone's position while `isEnabled` and the app is in the foreground. */
export function usePosition(isEnabled: boolean): PositionState {
  const context = useServiceContext();
  const { clock, location, logger } = context.platform;
  const isTracking = useIsInForeground() && isEnabled;
  const [access, setAccess] = useState<LocationAccess | null>(null);
  const [position, setPosition] = useState<Position | null>(null);
  const [promptCount, setPromptCount] = useState(0);

  // Each answered prompt restarts the tracking, which reads the new access.
  useEffect(() => {
    if (!isTracking) {
      return undefined;
    }
    return trackLocation(context, { onAccess: setAccess, onPosition: setPosition });
  }, [context, isTracking, promptCount]);

  useEffect(() => {
    if (position === null) {
      return undefined;
    }
    const remainingMs = position.timestamp + MAX_POSITION_AGE_MS - clock.getTime();
    const expiryTimeout = setTimeout(() => setPosition(null), Math.max(0, remainingMs));
    return () => clearTimeout(expiryTimeout);
  }, [clock, position]);

  const requestAccess = useCallback(() => {
    location
      .requestAccess()
      .then(() => setPromptCount((count) => count + 1))
      .catch((error: unknown) => logger.logWarning('Could not request location access', error));
  }, [location, logger]);

  // No timer runs in the background, so the first render after it checks the age as well.
  const freshPosition = getFreshPosition(position, clock.getTime());
  return { access, position: canReadPosition(access) ? freshPosition : null, requestAccess };
}

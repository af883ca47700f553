import type { Position } from '../domain/location/position';
import type { PermissionStatus } from './PermissionStatus';
import type { Unsubscribe } from './Unsubscribe';

/** `approximate` is a grant without precise location. */
export type LocationAccess = PermissionStatus | 'approximate' | 'servicesDisabled';

/** Foreground location only. */
export interface LocationProvider {
  getAccess: () => Promise<LocationAccess>;
  requestAccess: () => Promise<LocationAccess>;
  getLastKnownPosition: (maxAgeMs: number) => Promise<Position | null>;
  /** An error ends the watch; the caller starts another. */
  watchPosition: (
    onPosition: (position: Position) => void,
    onError: (error: Error) => void,
  ) => Promise<Unsubscribe>;
}

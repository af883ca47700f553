import type { ErrorCode } from '../AppError';

/** Something that sync did to the user's library, stored until the user has been told. */
export interface SyncNotice {
  kind: 'changeUndone' | 'photoRecovered' | 'originalKept';
  /** The server's reason for a `changeUndone`. */
  reason: ErrorCode | null;
  /** The changed folder or photo, or the folder that received recovered photos. */
  name: string | null;
  count: number;
}

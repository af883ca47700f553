import type { Unsubscribe } from './Unsubscribe';

export interface Clock {
  /** Epoch milliseconds. */
  getTime: () => number;
  /** The offset of the device's time zone at `time` (default: now), positive east of Greenwich. */
  getUtcOffsetMinutes: (time?: number) => number;
  /** Calls `callback` once, unless the returned function is called first. */
  startTimer: (callback: () => void, delayMs: number) => Unsubscribe;
}

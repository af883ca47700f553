export interface Clock {
  /** Epoch milliseconds. */
  getTime: () => number;
  /** The device's current offset, positive east of Greenwich. */
  getUtcOffsetMinutes: () => number;
}

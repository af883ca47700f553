export interface Clock {
  /** Epoch milliseconds. */
  getTime: () => number;
  /** The offset of the device's time zone at `time` (default: now), positive east of Greenwich. */
  getUtcOffsetMinutes: (time?: number) => number;
}

/** Writes to the device's own log. Nothing leaves the device. */
export interface Logger {
  /** Records a failure that the app has handled. */
  logWarning: (message: string, cause: unknown) => void;
}

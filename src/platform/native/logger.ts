import type { Logger } from '../Logger';

// React Native forwards the console to os_log and Logcat.
export const logger: Logger = {
  logWarning: (message, cause) => console.warn(message, cause),
};

import type { Unsubscribe } from './Unsubscribe';

export interface Links {
  /** The URL that opened the UI, if any. On Android it stays pending while there is no activity. */
  getInitialUrl: () => Promise<string | null>;
  /** Reports URLs that are opened while the app runs. */
  subscribe: (listener: (url: string) => void) => Unsubscribe;
  /** Opens the app's own page in the system settings. */
  openSystemSettings: () => Promise<void>;
  /** Opens the page with the phone's location switch, where the system allows that. */
  openLocationSettings: () => Promise<void>;
}

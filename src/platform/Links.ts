import type { Unsubscribe } from './Unsubscribe';

export interface Links {
  /** The URL that launched the app, if any. */
  getInitialUrl: () => Promise<string | null>;
  /** Reports URLs that are opened while the app runs. */
  subscribe: (listener: (url: string) => void) => Unsubscribe;
  openSystemSettings: () => Promise<void>;
}

export interface Keystore {
  /** Rejects while the keystore is unavailable, which does not mean that no token is stored. */
  readSessionToken: () => Promise<string | null>;
  writeSessionToken: (sessionToken: string) => Promise<void>;
  deleteSessionToken: () => Promise<void>;
}

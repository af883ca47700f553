export interface ShareSheet {
  /** `paths` are in the cache directory. Resolves also when the user cancels. */
  shareFiles: (paths: string[], mimeType: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}

export interface BuildConfig {
  appVersion: string;
  /** The server that the sign-in screen proposes, or null when the build carries none. */
  defaultServerUrl: string | null;
  /** True in release builds. */
  isHttpsRequired: boolean;
}

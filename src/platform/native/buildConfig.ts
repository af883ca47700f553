import { version } from '../../../package.json';
import type { BuildConfig } from '../BuildConfig';

export const buildConfig: BuildConfig = {
  appVersion: version,
  // The bundler inlines EXPO_PUBLIC_* variables. An empty value counts as unset.
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL || null,
  isHttpsRequired: !__DEV__,
};

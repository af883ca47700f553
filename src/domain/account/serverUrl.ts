import { attempt } from 'es-toolkit';

import { AppError } from '../AppError';

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\//i;
const LOOPBACK_PATTERN = /^(localhost|127\.0\.0\.1)([:/]|$)/i;

/** Returns the origin of a typed or pasted address, which may lack a scheme or have a path. */
export function parseServerUrl(input: string, isHttpsRequired: boolean): string {
  const address = input.trim();
  const defaultScheme = !isHttpsRequired && LOOPBACK_PATTERN.test(address) ? 'http' : 'https';
  const [, url] = attempt(
    () => new URL(SCHEME_PATTERN.test(address) ? address : `${defaultScheme}://${address}`),
  );
  // An e-mail address would otherwise parse as a user name and a host.
  if (url === null || url.username !== '' || !['http:', 'https:'].includes(url.protocol)) {
    throw new AppError('server_url_invalid', 'input is not an HTTP or HTTPS address');
  }
  if (isHttpsRequired && url.protocol === 'http:') {
    throw new AppError('server_url_insecure', `origin=${url.origin} does not use HTTPS`);
  }
  return url.origin;
}

/** Keeps `http://`, so that an unencrypted address is recognizable. */
export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}

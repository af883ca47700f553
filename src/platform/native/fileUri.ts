const FILE_URI_PREFIX = 'file://';

/** Encodes each segment, because export file names can contain `#`, `?` and `%`. */
export function convertPathToUri(path: string): string {
  return FILE_URI_PREFIX + path.split('/').map(encodeURIComponent).join('/');
}

export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_URI_PREFIX.length));
}

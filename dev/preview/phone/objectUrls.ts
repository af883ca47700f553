const objectUrls = new WeakMap<Uint8Array, string>();
const finalizer = new FinalizationRegistry<string>((url) => URL.revokeObjectURL(url));

/** Returns one URL for each array, valid for as long as the array is reachable. */
export function getObjectUrl(bytes: Uint8Array, mimeType?: string): string {
  let url = objectUrls.get(bytes);
  if (url === undefined) {
    url = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
    objectUrls.set(bytes, url);
    finalizer.register(bytes, url);
  }
  return url;
}

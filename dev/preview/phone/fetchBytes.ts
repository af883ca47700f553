export async function fetchBytes(url: string | URL): Promise<Uint8Array> {
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`GET ${url} returned status=${response.status}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

import type { Coordinates } from './position';

const NUMBER = String.raw`(-?\d+(?:\.\d+)?)`;
// The lookahead rejects an address that starts with numbers, such as `q=12,14+Mill+Lane`.
const PAIR = String.raw`${NUMBER},[+ ]*${NUMBER}(?=$|[&#/?,;]|[+ ]*\()`;

// A marker comes before the centre of the view, which can be far from it. The `@lat,lng` of
// Google's place, search and directions URLs is such a centre, so only `/maps/@` is accepted.
const COORDINATE_PATTERNS = [
  `^.*!3d${NUMBER}!4d${NUMBER}`,
  `[?&]mlat=${NUMBER}&mlon=${NUMBER}`,
  `[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${PAIR}`,
  `/maps/(?:place/|search/|@)${PAIR}`,
  `[?&]ll=${PAIR}`,
  `[?&]cp=${NUMBER}~${NUMBER}`,
  String.raw`#map=[\d.]+/${NUMBER}/${NUMBER}`,
  `^geo:(?!.*[?&]q=)${PAIR}`,
].map((pattern) => new RegExp(pattern, 'i'));

export function findMapUrl(text: string): string | null {
  return /(?:https?:\/\/|geo:)\S+/i.exec(text)?.[0] ?? null;
}

/** Returns null for a URL that names only a place, as a short link does. */
export function findUrlCoordinates(url: string): Coordinates | null {
  // Only ASCII escapes matter here, and decodeURIComponent throws on a truncated UTF-8 sequence.
  const decodedUrl = url.replace(/%[2-7][\da-f]/gi, decodeURIComponent);
  for (const pattern of COORDINATE_PATTERNS) {
    const match = pattern.exec(decodedUrl);
    if (match !== null) {
      return { lat: Number(match[1]), lng: Number(match[2]) };
    }
  }
  return null;
}

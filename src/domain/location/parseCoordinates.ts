import { compact, isEqual, uniqWith } from 'es-toolkit';

import { findMapUrl, findUrlCoordinates } from './mapUrl';
import type { Coordinates } from './position';

const MAX_PAIR_LENGTH = 100;
const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE = new RegExp(
  `^([NSEW])? ?([+-])? ?${NUMBER}` +
    `(?: ?°|(?: ?° ?|[ :])${NUMBER}(?: ?'|(?: ?' ?|[ :])${NUMBER}(?: ?")?)?)?` +
    ` ?([NSEW])?$`,
);
const LABELLED_PAIR = /^LAT(?:ITUDE?)?[ .:=]*(.+?)(?:LNG|LON(?:G(?:ITUDE?)?)?)[ .:=]*(.+)$/;
const DECIMAL_COMMA_NUMBER = /^[+-]?\d+,\d+$/;

export type CoordinatesError =
  'unreadable' | 'urlWithoutCoordinates' | 'latitudeOutOfRange' | 'longitudeOutOfRange';

export type CoordinatesResult =
  { coordinates: Coordinates; error: null } | { coordinates: null; error: CoordinatesError };

interface Angle {
  degrees: number;
  /** Null without a hemisphere letter. */
  axis: keyof Coordinates | null;
  /** 1 for degrees, 2 with minutes, 3 with seconds. */
  partCount: number;
  hasDegreeSign: boolean;
}

function normalizeSymbols(input: string): string {
  return input
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .normalize('NFKC')
    .replace(/[\s\p{Cf}()[\]{}<>]+/gu, ' ')
    .trim()
    .toUpperCase()
    .replace(LABELLED_PAIR, '$1$2')
    .replace(/[.,;]$/, '');
}

function getAxis(hemisphere: string): Angle['axis'] {
  if (hemisphere === '') {
    return null;
  }
  return hemisphere === 'N' || hemisphere === 'S' ? 'lat' : 'lng';
}

function parseAngle(text: string): Angle | null {
  const match = ANGLE.exec(text.trim());
  if (match === null) {
    return null;
  }
  const [, prefix = '', sign, degreesText, minutesText, secondsText, suffix = ''] = match;
  const hemisphere = prefix + suffix;
  const parts = compact([degreesText, minutesText, secondsText]).map((part) =>
    Number(part.replace(',', '.')),
  );
  const [degrees = 0, minutes = 0, seconds = 0] = parts;
  const hasInnerFraction = !parts.slice(0, -1).every(Number.isInteger);
  if (hemisphere.length > 1 || hasInnerFraction || minutes >= 60 || seconds > 60) {
    return null;
  }
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  return {
    degrees: isNegative ? -magnitude : magnitude,
    axis: getAxis(hemisphere),
    partCount: parts.length,
    hasDegreeSign: text.includes('°'),
  };
}

function combineAngles(first: Angle, second: Angle): Coordinates | null {
  if (first.partCount !== second.partCount && !(first.hasDegreeSign && second.hasDegreeSign)) {
    return null;
  }
  if (first.axis === 'lng' && second.axis === 'lat') {
    return { lat: second.degrees, lng: first.degrees };
  }
  const isLatitudeFirst =
    (first.axis === 'lat' && second.axis === 'lng') ||
    (first.axis === null && second.axis === null);
  return isLatitudeFirst ? { lat: first.degrees, lng: second.degrees } : null;
}

/**
 * A comma or a space can separate the two angles or belong to one of them, so this tries every
 * split and accepts the text only when exactly one interpretation results.
 */
function parsePair(text: string): Coordinates | null {
  if (text.length > MAX_PAIR_LENGTH || DECIMAL_COMMA_NUMBER.test(text)) {
    return null;
  }
  const interpretations = Array.from(text.matchAll(/[ ,;/]/g)).flatMap(({ index }) => {
    const first = parseAngle(text.slice(0, index));
    const second = parseAngle(text.slice(index + 1));
    return (first && second && combineAngles(first, second)) ?? [];
  });
  const [coordinates = null, ...alternatives] = uniqWith(interpretations, isEqual);
  return alternatives.length === 0 ? coordinates : null;
}

/** Accepts decimal degrees, degrees with minutes and seconds, and map URLs. */
export function parseCoordinates(input: string): CoordinatesResult {
  const url = findMapUrl(input);
  const coordinates = url === null ? parsePair(normalizeSymbols(input)) : findUrlCoordinates(url);
  if (coordinates === null) {
    return { coordinates, error: url === null ? 'unreadable' : 'urlWithoutCoordinates' };
  }
  if (Math.abs(coordinates.lat) > 90) {
    return { coordinates: null, error: 'latitudeOutOfRange' };
  }
  if (Math.abs(coordinates.lng) > 180) {
    return { coordinates: null, error: 'longitudeOutOfRange' };
  }
  return { coordinates, error: null };
}

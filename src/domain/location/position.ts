import { getDistance } from 'geolib';

export const MAX_POSITION_AGE_MS = 2 * 60_000;
const MAX_ACCURATE_RADIUS_M = 100;

export interface Coordinates {
  lat: number;
  lng: number;
}

/** One reading from the location provider. */
export interface Position extends Coordinates {
  /** Null when the provider reports none. */
  accuracyM: number | null;
  timestamp: number;
}

export interface Site extends Coordinates {
  radiusM: number;
}

export function getDistanceM(from: Coordinates, to: Coordinates): number {
  return getDistance(from, to);
}

export function isInsideSite(site: Site, coordinates: Coordinates): boolean {
  return getDistanceM(site, coordinates) <= site.radiusM;
}

/** Returns null for a reading that is too old to say where the phone is. */
export function getFreshPosition(position: Position | null, now: number): Position | null {
  return position !== null && now - position.timestamp <= MAX_POSITION_AGE_MS ? position : null;
}

export function isPositionAccurate({ accuracyM }: Pick<Position, 'accuracyM'>): boolean {
  return accuracyM !== null && accuracyM <= MAX_ACCURATE_RADIUS_M;
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

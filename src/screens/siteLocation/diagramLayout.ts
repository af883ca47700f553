import { sortBy } from 'es-toolkit';
import { getGreatCircleBearing } from 'geolib';

import { type Folder, getSite } from '../../domain/folders/folder';
import type { Size } from '../../domain/geometry';
import { type Coordinates, getDistanceM, type Site } from '../../domain/location/position';

export const PIN_RADIUS = 17;
const SCALE_BAR_LENGTHS_M = [50, 100, 200];
const MAX_SCALE_BAR_LENGTH_M = 500;
/** The site's radius is at most two bars, which leaves a margin around the circle. */
const SCALE_BARS_PER_SHORT_EDGE = 4.4;
/** Leaves room for the label of a point at the edge. */
const EDGE_MARGIN = { x: 56, y: 16 };
const MAX_NEIGHBOR_COUNT = 4;
const MIN_LABELLED_RADIUS = 24;

/** In points from the diagram's centre, which is the site's. North is up. */
export interface DiagramPoint {
  x: number;
  y: number;
}

export interface DiagramLayout {
  site: Site;
  size: Size;
  scaleBarM: number;
  pointsPerMeter: number;
}

export interface Neighbor extends DiagramPoint {
  folder: Folder;
  radius: number;
}

export function getDiagramLayout(site: Site, size: Size): DiagramLayout {
  const scaleBarM =
    SCALE_BAR_LENGTHS_M.find((lengthM) => site.radiusM <= 2 * lengthM) ?? MAX_SCALE_BAR_LENGTH_M;
  const pointsPerMeter =
    Math.min(size.width, size.height) / (SCALE_BARS_PER_SHORT_EDGE * scaleBarM);
  return { site, size, scaleBarM, pointsPerMeter };
}

export function projectCoordinates(
  { site, pointsPerMeter }: DiagramLayout,
  coordinates: Coordinates,
): DiagramPoint {
  const distance = getDistanceM(site, coordinates) * pointsPerMeter;
  const bearing = (getGreatCircleBearing(site, coordinates) * Math.PI) / 180;
  return { x: distance * Math.sin(bearing), y: -distance * Math.cos(bearing) };
}

/** Moves a point that is outside the diagram to its edge, in the same direction. */
export function clampToDiagram(
  { size }: DiagramLayout,
  { x, y }: DiagramPoint,
): DiagramPoint & { isClamped: boolean } {
  const overflow = Math.max(
    1,
    Math.abs(x) / (size.width / 2 - EDGE_MARGIN.x),
    Math.abs(y) / (size.height / 2 - EDGE_MARGIN.y),
  );
  return { x: x / overflow, y: y / overflow, isClamped: overflow > 1 };
}

/** The nearest of the sites of `folders` whose centres are inside the diagram. */
export function listNeighbors(layout: DiagramLayout, folders: Folder[]): Neighbor[] {
  const { width, height } = layout.size;
  const neighbors = folders
    .flatMap((folder) => {
      const site = getSite(folder);
      return site === null
        ? []
        : {
            folder,
            radius: site.radiusM * layout.pointsPerMeter,
            ...projectCoordinates(layout, site),
          };
    })
    .filter(({ x, y }) => Math.abs(x) <= width / 2 && Math.abs(y) <= height / 2);
  return sortBy(neighbors, [({ x, y }) => Math.hypot(x, y)]).slice(0, MAX_NEIGHBOR_COUNT);
}

/** A name on a small circle, or inside the site's own, would not identify its circle. */
export function hasRoomForLabel(
  { site, pointsPerMeter }: DiagramLayout,
  { x, y, radius }: Neighbor,
): boolean {
  return radius >= MIN_LABELLED_RADIUS && Math.hypot(x, y) > site.radiusM * pointsPerMeter;
}

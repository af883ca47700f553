import { clamp } from 'es-toolkit';
import simplify from 'simplify-js';

import type { Point, Size } from '../geometry';
import { MAX_MARKUP_PATH_LENGTH } from './markup';
import { buildMarkupPath, type MarkupTool } from './markupPaths';

// In path units.
const MAX_TAP_DISTANCE = 12;
const TAPPED_SHAPE_SIZE = 140;
const INITIAL_TOLERANCE = 0.75;

const TOLERANCE_GROWTH = 1.3;

/** The stroke that a tap stands for: an arrow to the point, a circle around it, or a dot. */
function expandTap(tool: MarkupTool, { x, y }: Point, bounds: Size): Point[] {
  const offsetPoint = (offsetX: number, offsetY: number): Point => ({
    x: x + offsetX * TAPPED_SHAPE_SIZE,
    y: y + offsetY * TAPPED_SHAPE_SIZE,
  });
  switch (tool) {
    case 'arrow':
      return [offsetPoint(x < bounds.width / 2 ? 1 : -1, y < bounds.height / 2 ? 1 : -1), { x, y }];
    case 'ellipse':
      return [offsetPoint(-0.5, -0.5), offsetPoint(0.5, 0.5)];
    case 'freehand':
      return [-1, 1].map((offsetX) => ({ x: x + offsetX, y }));
  }
}

function buildBoundedPath(tool: MarkupTool, points: Point[], tolerance: number): string {
  const path = buildMarkupPath(tool, simplify(points, tolerance));
  return path.length <= MAX_MARKUP_PATH_LENGTH
    ? path
    : buildBoundedPath(tool, points, tolerance * TOLERANCE_GROWTH);
}

/** The stored path of a finished stroke. `points` and the photo's `bounds` are in path units. */
export function convertStrokeToPath(tool: MarkupTool, points: Point[], bounds: Size): string {
  const [start] = points;
  const isTap =
    start !== undefined &&
    points.every(({ x, y }) => Math.hypot(x - start.x, y - start.y) <= MAX_TAP_DISTANCE);
  const boundedPoints = (isTap ? expandTap(tool, start, bounds) : points).map(({ x, y }) => ({
    x: clamp(x, 0, bounds.width),
    y: clamp(y, 0, bounds.height),
  }));
  return buildBoundedPath(tool, boundedPoints, INITIAL_TOLERANCE);
}

import { scaleSize, type Size } from '../geometry';

export const MARKUP_COLORS = {
  red: '#FF3B30',
  yellow: '#FFD60A',
  green: '#30D158',
  blue: '#0A84FF',
  white: '#FFFFFF',
} as const;

/** The photo's long edge, in the units of `MarkupShape.path`. */
const MARKUP_LONG_EDGE = 1000;

/** In path units. Every path is stroked with round caps and joins, and is not filled. */
export const MARKUP_STROKE_WIDTH = 8;

// The server enforces the same limits.
export const MAX_MARKUP_SHAPE_COUNT = 50;
export const MAX_MARKUP_PATH_LENGTH = 2000;

export type MarkupColor = keyof typeof MARKUP_COLORS;

export interface MarkupShape {
  color: MarkupColor;
  /** SVG path data, in units where the photo's long edge is 1000. */
  path: string;
}

/** The factor from path units to a photo that is drawn at `size`. */
export function getMarkupScale(size: Size): number {
  'worklet';
  return Math.max(size.width, size.height) / MARKUP_LONG_EDGE;
}

/** The photo's size in path units. */
export function getMarkupBounds(size: Size): Size {
  return scaleSize(size, 1 / getMarkupScale(size));
}

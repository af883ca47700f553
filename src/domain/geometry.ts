export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point, Size {}

export function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: width * scale, height: height * scale };
}

/** The largest size with the aspect ratio of `size` that fits inside `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  return scaleSize(size, Math.min(bounds.width / size.width, bounds.height / size.height));
}

/** Scales a pixel size down, never up, to whole pixels. */
export function limitLongEdge(size: Size, maxLongEdge: number): Size {
  const scale = Math.min(1, maxLongEdge / Math.max(size.width, size.height));
  const { width, height } = scaleSize(size, scale);
  return { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };
}

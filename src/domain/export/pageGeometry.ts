import { clamp, sumBy } from 'es-toolkit';

import type { Size } from '../geometry';

const MIN_COLUMN_FRACTION = 0.36;

function getAspectRatio({ width, height }: Size): number {
  return width / height;
}

/** Splits `rowWidth` so that a portrait and a landscape photo side by side are equally high. */
export function getColumnWidths([left, right]: Size[], rowWidth: number): [number, number] {
  if (left === undefined || right === undefined) {
    return [rowWidth / 2, rowWidth / 2];
  }
  const fraction = getAspectRatio(left) / (getAspectRatio(left) + getAspectRatio(right));
  const leftWidth = rowWidth * clamp(fraction, MIN_COLUMN_FRACTION, 1 - MIN_COLUMN_FRACTION);
  return [leftWidth, rowWidth - leftWidth];
}

/** The largest common width at which `photos`, one above the other, fit inside `bounds`. */
export function getStackWidth(photos: Size[], bounds: Size): number {
  const heightPerWidth = sumBy(photos, (photo) => 1 / getAspectRatio(photo));
  return Math.floor(Math.min(bounds.width, bounds.height / heightPerWidth));
}

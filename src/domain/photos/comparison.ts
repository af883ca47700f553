import { millisecondsInDay } from 'date-fns/constants';

import { getCaptureDay } from '../capture/captureTime';
import type { Rect, Size } from '../geometry';
import type { PairSide, PhotoPair } from './pairs';

/** In pixels: the common height of photos side by side, or the common width of stacked ones. */
const MAX_SHARED_EDGE = 2000;
const GAP_RATIO = 0.008;

export type Arrangement = 'sideBySide' | 'stacked';

/** The size of the whole picture and the rectangle of each photo, in pixels. */
export type ComparisonLayout = Size & Record<PairSide, Rect>;

type PairSizes = Record<PairSide, Size>;

function transposeSize({ width, height }: Size): Size {
  return { width: height, height: width };
}

function transposeRect(rect: Rect): Rect {
  return { ...transposeSize(rect), x: rect.y, y: rect.x };
}

function getRowLayout(before: Size, after: Size): ComparisonLayout {
  const height = Math.min(before.height, after.height, MAX_SHARED_EDGE);
  const beforeWidth = Math.round((before.width * height) / before.height);
  const afterWidth = Math.round((after.width * height) / after.height);
  const afterX = beforeWidth + Math.round(height * GAP_RATIO);
  return {
    width: afterX + afterWidth,
    height,
    before: { x: 0, y: 0, width: beforeWidth, height },
    after: { x: afterX, y: 0, width: afterWidth, height },
  };
}

/** Neither photo is cropped or enlarged. */
export function getComparisonLayout(
  { before, after }: PairSizes,
  arrangement: Arrangement,
): ComparisonLayout {
  if (arrangement === 'sideBySide') {
    return getRowLayout(before, after);
  }
  const row = getRowLayout(transposeSize(before), transposeSize(after));
  return {
    ...transposeSize(row),
    before: transposeRect(row.before),
    after: transposeRect(row.after),
  };
}

/** Two landscape photos side by side would be a strip too thin to read on a phone. */
export function selectArrangement({ before, after }: PairSizes): Arrangement {
  return before.width > before.height && after.width > after.height ? 'stacked' : 'sideBySide';
}

/** Counts calendar days where the photos were taken. */
export function countDaysApart({ before, after }: PhotoPair): number {
  return (
    Math.abs(Date.parse(getCaptureDay(after)) - Date.parse(getCaptureDay(before))) /
    millisecondsInDay
  );
}

// These run on the UI thread. An offset is measured from the centre of the pager, on one axis.

/** How far ahead a released swipe is projected at its velocity. */
const PROJECTION_SECONDS = 0.3;
const PAGE_TURN_FRACTION = 0.3;

/** The offset that keeps the point under `focalOffset` still while the scale grows by `factor`. */
export function getZoomedOffset(offset: number, focalOffset: number, factor: number): number {
  'worklet';
  return focalOffset - (focalOffset - offset) * factor;
}

/** How far a photo can move before its edge comes inside the pager's. */
export function getMaxOffset(scaledLength: number, pagerLength: number): number {
  'worklet';
  return Math.max(0, (scaledLength - pagerLength) / 2);
}

/** The scale at which a photo fits above the details panel. */
export function getInsetScale(
  photoHeight: number,
  pagerHeight: number,
  bottomInset: number,
): number {
  'worklet';
  return Math.min(1, Math.max(0, pagerHeight - bottomInset) / photoHeight);
}

/** 1 for the next photo, -1 for the previous one, and 0 when the swipe is abandoned. */
export function getPageStep(translationX: number, velocityX: number, pageWidth: number): number {
  'worklet';
  const projectedX = translationX + velocityX * PROJECTION_SECONDS;
  const isReversed = projectedX * translationX < 0;
  return isReversed || Math.abs(projectedX) < pageWidth * PAGE_TURN_FRACTION
    ? 0
    : -Math.sign(projectedX);
}

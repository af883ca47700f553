/** Between the screen's edge and its content. */
export const GUTTER = 16;
/** Between cards, and between the parts of a row. */
export const GAP = 12;
export const MIN_TARGET_SIZE = 44;
/** The height of the tab bar, the action bar and the camera button. */
export const FLOATING_BAR_HEIGHT = 68;
/** The strip at the left edge in which a swipe goes back on iOS. */
export const SWIPE_BACK_WIDTH = 24;

export const RADII = {
  photo: 10,
  tile: 12,
  field: 14,
  button: 16,
  card: 18,
  bar: 24,
  sheet: 28,
  pill: 999,
};

export const TRANSITION = { duration: 180 };
export const DOUBLE_TAP_INTERVAL_MS = 500;

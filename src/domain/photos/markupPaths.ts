import type { Point } from '../geometry';

// These run on the UI thread while a finger draws. A worklet must stand above its callers.

export const MARKUP_TOOLS = ['arrow', 'ellipse', 'freehand'] as const;
export type MarkupTool = (typeof MARKUP_TOOLS)[number];

const MAX_ARROWHEAD_LENGTH = 48;
const ARROWHEAD_ANGLE = Math.PI / 6;
/** The control point distance with which a cubic curve approximates a quarter of a unit circle. */
const CIRCLE_CONTROL_DISTANCE = 0.5523;

function formatPoint({ x, y }: Point): string {
  'worklet';
  return `${Math.round(x)} ${Math.round(y)}`;
}

function buildArrowPath(tail: Point, tip: Point): string {
  'worklet';
  const shaftAngle = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const shaftLength = Math.hypot(tail.x - tip.x, tail.y - tip.y);
  const headLength = Math.min(MAX_ARROWHEAD_LENGTH, shaftLength / 2);
  const [firstCorner, secondCorner] = [-ARROWHEAD_ANGLE, ARROWHEAD_ANGLE].map((angle) =>
    formatPoint({
      x: tip.x + headLength * Math.cos(shaftAngle + angle),
      y: tip.y + headLength * Math.sin(shaftAngle + angle),
    }),
  );
  const shaft = `M ${formatPoint(tail)} L ${formatPoint(tip)}`;
  return `${shaft} M ${firstCorner} L ${formatPoint(tip)} L ${secondCorner}`;
}

/** `start` and `end` are opposite corners of the ellipse's bounding box. */
function buildEllipsePath(start: Point, end: Point): string {
  'worklet';
  const mapPoint = (unitX: number, unitY: number): string =>
    formatPoint({
      x: (start.x + end.x + unitX * Math.abs(end.x - start.x)) / 2,
      y: (start.y + end.y + unitY * Math.abs(end.y - start.y)) / 2,
    });
  const control = CIRCLE_CONTROL_DISTANCE;
  return [
    `M ${mapPoint(1, 0)}`,
    `C ${mapPoint(1, control)} ${mapPoint(control, 1)} ${mapPoint(0, 1)}`,
    `C ${mapPoint(-control, 1)} ${mapPoint(-1, control)} ${mapPoint(-1, 0)}`,
    `C ${mapPoint(-1, -control)} ${mapPoint(-control, -1)} ${mapPoint(0, -1)}`,
    `C ${mapPoint(control, -1)} ${mapPoint(1, -control)} ${mapPoint(1, 0)}`,
    'Z',
  ].join(' ');
}

/** `points` are the finger's positions, in path units. Without any, the path draws nothing. */
export function buildMarkupPath(tool: MarkupTool, points: Point[]): string {
  'worklet';
  const start = points[0];
  const end = points[points.length - 1];
  if (start === undefined || end === undefined) {
    return 'M 0 0';
  }
  switch (tool) {
    case 'arrow':
      return buildArrowPath(start, end);
    case 'ellipse':
      return buildEllipsePath(start, end);
    case 'freehand':
      return `M ${points.map((point) => formatPoint(point)).join(' L ')}`;
  }
}

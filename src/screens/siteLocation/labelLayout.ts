import type { Size } from '../../domain/geometry';
import type { DiagramPoint } from './diagramLayout';

/** The largest size of a label. */
export const LABEL_SIZE: Size = { width: 104, height: 20 };
const MARKER_LABEL_OFFSET = 32;
/** Also clears a marker, which is taller than a label. */
const MIN_VERTICAL_DISTANCE = 27;

/** Whether a label centred on `point` clears the labels and markers centred on `obstacles`. */
function isLabelClear(point: DiagramPoint, obstacles: DiagramPoint[]): boolean {
  return obstacles.every(
    ({ x, y }) =>
      Math.abs(point.x - x) >= LABEL_SIZE.width || Math.abs(point.y - y) >= MIN_VERTICAL_DISTANCE,
  );
}

/** The nearest point below or above `marker` where a label is inside the diagram and clear. */
export function getMarkerLabelPoint(
  size: Size,
  marker: DiagramPoint,
  obstacles: DiagramPoint[],
): DiagramPoint {
  const candidates = [1, -1, 2, -2]
    .map((step) => ({ x: marker.x, y: marker.y + step * MARKER_LABEL_OFFSET }))
    .filter(({ y }) => Math.abs(y) <= (size.height - LABEL_SIZE.height) / 2);
  return candidates.find((point) => isLabelClear(point, obstacles)) ?? marker;
}

/** Keeps each label that clears `obstacles` and the labels kept before it. */
export function excludeOverlappingLabels<Label extends DiagramPoint>(
  labels: Label[],
  obstacles: DiagramPoint[],
): Label[] {
  const keptLabels: Label[] = [];
  for (const label of labels) {
    if (isLabelClear(label, [...obstacles, ...keptLabels])) {
      keptLabels.push(label);
    }
  }
  return keptLabels;
}

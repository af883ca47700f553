import fc from 'fast-check';

import openApi from '../../../../server/openapi.json';
import { getMarkupBounds, MAX_MARKUP_SHAPE_COUNT } from '../markup';
import { MARKUP_TOOLS } from '../markupPaths';
import { convertStrokeToPath } from '../markupStroke';

const { MarkupShape, PhotoRequest } = openApi.components.schemas;
const PATH_SCHEMA = MarkupShape.properties.path;
const BOUNDS = getMarkupBounds({ width: 3024, height: 4032 });

function convertStroke(tool, ...coordinates) {
  const points = coordinates.map(([x, y]) => ({ x, y }));
  return convertStrokeToPath(tool, points, BOUNDS);
}

it('puts the arrowhead where the finger lifts', () => {
  expect(convertStroke('arrow', [100, 500], [250, 100], [400, 500])).toBe(
    'M 100 500 L 400 500 M 358 524 L 400 500 L 358 476',
  );
});

it('fits an ellipse into the dragged box, whichever corner the drag starts in', () => {
  const expected =
    'M 500 200 C 500 255 410 300 300 300 C 190 300 100 255 100 200 ' +
    'C 100 145 190 100 300 100 C 410 100 500 145 500 200 Z';

  expect(convertStroke('ellipse', [100, 100], [500, 300])).toBe(expected);
  expect(convertStroke('ellipse', [500, 100], [100, 300])).toBe(expected);
});

it('keeps the corners of a freehand line and drops the points between them', () => {
  expect(convertStroke('freehand', [0, 0], [50, 0], [100, 0], [100, 50], [100, 100])).toBe(
    'M 0 0 L 100 0 L 100 100',
  );
});

it("stops a stroke at the photo's edge", () => {
  expect(convertStroke('freehand', [100, 100], [5000, -200])).toBe('M 100 100 L 750 0');
});

it('points an arrow at a tap from the side that has room', () => {
  expect(convertStroke('arrow', [700, 50])).toMatch(/^M 560 190 L 700 50 /);
});

it('keeps both ends of a scribble that is too long to store point by point', () => {
  const spiral = Array.from({ length: 5000 }, (_, index) => [
    375 + (index / 15) * Math.cos(index / 20),
    500 + (index / 15) * Math.sin(index / 20),
  ]);

  const path = convertStroke('freehand', ...spiral, [10, 990]);

  expect(path.length).toBeLessThanOrEqual(PATH_SCHEMA.maxLength);
  expect(path).toMatch(/^M 375 500 .* L 10 990$/);
});

it('converts any stroke to a path that the server accepts', () => {
  const coordinate = fc.double({ min: -2000, max: 2000, noNaN: true });
  const stroke = fc.array(fc.tuple(coordinate, coordinate), {
    minLength: 1,
    maxLength: 600,
    size: 'max',
  });

  fc.assert(
    fc.property(fc.constantFrom(...MARKUP_TOOLS), stroke, (tool, coordinates) => {
      const path = convertStroke(tool, ...coordinates);

      expect(path).toMatch(new RegExp(PATH_SCHEMA.pattern));
      expect(path.length).toBeLessThanOrEqual(PATH_SCHEMA.maxLength);
    }),
  );
});

it('allows as many shapes as the server does', () => {
  expect(MAX_MARKUP_SHAPE_COUNT).toBe(PhotoRequest.properties.markup.maxItems);
});

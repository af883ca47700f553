import { excludeOverlappingLabels, getMarkerLabelPoint } from '../labelLayout';

const SIZE = { width: 358, height: 280 };
const PIN = { x: 0, y: 0 };

it('positions a label below its marker', () => {
  expect(getMarkerLabelPoint(SIZE, { x: 40, y: 50 }, [PIN]).y).toBeGreaterThan(50);
});

it('positions a label above a marker at the bottom edge', () => {
  expect(getMarkerLabelPoint(SIZE, { x: 0, y: 124 }, [PIN]).y).toBeLessThan(124);
});

it('positions a label above a marker that is just north of the pin', () => {
  expect(getMarkerLabelPoint(SIZE, { x: 0, y: -35 }, [PIN]).y).toBeLessThan(-35);
});

it('keeps only the first of two overlapping labels', () => {
  const labels = [
    { x: 110, y: -80 },
    { x: 100, y: -75 },
  ];

  expect(excludeOverlappingLabels(labels, [PIN])).toEqual([labels[0]]);
});

import { buildPhoto } from '../../../../dev/testing/builders';
import { countDaysApart, getComparisonLayout, selectArrangement } from '../comparison';

const PORTRAIT = { width: 3000, height: 4000 };
const LANDSCAPE = { width: 4000, height: 3000 };

describe('getComparisonLayout', () => {
  it('gives photos side by side one height and their own proportions', () => {
    expect(getComparisonLayout({ before: PORTRAIT, after: LANDSCAPE }, 'sideBySide')).toEqual({
      width: 4183,
      height: 2000,
      before: { x: 0, y: 0, width: 1500, height: 2000 },
      after: { x: 1516, y: 0, width: 2667, height: 2000 },
    });
  });

  it('gives stacked photos one width, with the Before photo on top', () => {
    expect(getComparisonLayout({ before: LANDSCAPE, after: PORTRAIT }, 'stacked')).toEqual({
      width: 2000,
      height: 4183,
      before: { x: 0, y: 0, width: 2000, height: 1500 },
      after: { x: 0, y: 1516, width: 2000, height: 2667 },
    });
  });

  it('does not enlarge the smaller photo', () => {
    const sizes = { before: { width: 300, height: 400 }, after: PORTRAIT };

    expect(getComparisonLayout(sizes, 'sideBySide').height).toBe(400);
  });
});

it.each([
  ['sideBySide', PORTRAIT, PORTRAIT],
  ['sideBySide', LANDSCAPE, PORTRAIT],
  ['stacked', LANDSCAPE, LANDSCAPE],
])('selects %s for before=%j and after=%j', (expected, before, after) => {
  expect(selectArrangement({ before, after })).toBe(expected);
});

it('counts the days between two photos by the calendar where they were taken', () => {
  const [before, after] = ['2026-03-10T23:30:00-07:00', '2026-03-11T00:30:00-07:00'].map((time) =>
    buildPhoto({ takenAt: Date.parse(time), utcOffsetMinutes: -420 }),
  );

  expect(countDaysApart({ before, after })).toBe(1);
});

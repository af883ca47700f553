import { buildPhoto } from '../../../../dev/testing/builders';
import { findPairs, selectGuidePhoto } from '../pairs';

describe('findPairs', () => {
  const before = buildPhoto({ tag: 'before' });
  const after = buildPhoto({ tag: 'after', pairedPhotoId: before.id });

  it('pairs an After photo with the Before photo that it names', () => {
    expect(findPairs([before, after])).toEqual([{ before, after }]);
  });

  it('finds no pair when the Before photo is not visible', () => {
    expect(findPairs([after])).toEqual([]);
  });

  it('finds no pair when the Before photo has lost its tag', () => {
    expect(findPairs([{ ...before, tag: 'none' }, after])).toEqual([]);
  });

  it('finds no pair when the After photo has lost its tag', () => {
    expect(findPairs([before, { ...after, tag: 'before' }])).toEqual([]);
  });

  it('gives a Before photo that two After photos name to the older one', () => {
    const newerAfter = buildPhoto({ tag: 'after', pairedPhotoId: before.id });

    expect(findPairs([before, after, newerAfter])).toEqual([{ before, after }]);
  });
});

describe('selectGuidePhoto', () => {
  const [first, second, third] = [1, 2, 3].map((takenAt) => buildPhoto({ takenAt }));

  it('starts with the oldest photo', () => {
    expect(selectGuidePhoto([first, second], null)).toBe(first);
  });

  it('keeps the chosen photo while it is unpaired', () => {
    expect(selectGuidePhoto([first, second, third], second)).toBe(second);
  });

  it('moves forward when the chosen photo has been paired', () => {
    expect(selectGuidePhoto([first, third], second)).toBe(third);
  });

  it('returns to a skipped photo after the last one', () => {
    expect(selectGuidePhoto([first], third)).toBe(first);
  });

  it('returns null when every photo is paired', () => {
    expect(selectGuidePhoto([], third)).toBeNull();
  });
});

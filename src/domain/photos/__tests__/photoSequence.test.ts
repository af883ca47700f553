import { buildPhoto } from '../../../../dev/testing/builders';
import { filterEntries, findEntryIndex } from '../photoSequence';

const [newest, middle, oldest] = [3, 2, 1].map((takenAt) => buildPhoto({ takenAt, tag: 'before' }));

describe('findEntryIndex', () => {
  it('follows a photo when a newer one arrives', () => {
    expect(findEntryIndex([newest, middle, oldest], middle)).toBe(1);
  });

  it('follows a photo that got a new id', () => {
    expect(findEntryIndex([newest, { ...middle, id: 'new' }, oldest], middle)).toBe(1);
  });

  it('selects the next older photo when the photo is gone', () => {
    expect(findEntryIndex([middle, oldest], newest)).toBe(0);
  });

  it('steps back when the oldest photo is gone', () => {
    expect(findEntryIndex([newest, middle], oldest)).toBe(1);
  });
});

describe('filterEntries', () => {
  it('keeps only the viewed ones among the photos with another tag', () => {
    expect(filterEntries([newest, middle], 'after', new Set([middle.id]))).toEqual([middle]);
  });
});

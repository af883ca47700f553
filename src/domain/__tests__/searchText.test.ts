import { getSearchExcerpt } from '../searchText';

it('keeps the start of a note that matches early', () => {
  expect(getSearchExcerpt('Both gate\nvalves seized.', 'valve')).toBe('Both gate valves seized.');
});

it('starts four words before a late match', () => {
  const note = `${'No defect found. '.repeat(20)}Damp patch behind the café door.`;

  expect(getSearchExcerpt(note, 'CAFE')).toBe('…Damp patch behind the café door.');
});

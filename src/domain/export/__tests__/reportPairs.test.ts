import { buildPhoto } from '../../../../dev/testing/builders';
import type { Photo } from '../../photos/photo';
import { findReportPairs } from '../reportPairs';

const buildBefore = (overrides: Partial<Photo> = {}) =>
  buildPhoto({ folderId: 'kitchen', tag: 'before', ...overrides });
const buildAfter = (overrides: Partial<Photo> = {}) => buildBefore({ tag: 'after', ...overrides });

it('pairs the n-th Before with the n-th After', () => {
  const befores = [buildBefore(), buildBefore(), buildBefore()];
  const afters = [buildAfter(), buildAfter()];

  expect(findReportPairs([...befores, ...afters])).toEqual([
    { before: befores[0], after: afters[0] },
    { before: befores[1], after: afters[1] },
  ]);
});

it('makes the explicit pairs first', () => {
  const befores = [buildBefore(), buildBefore()];
  const afters = [buildAfter(), buildAfter({ pairedPhotoId: befores[0].id })];

  expect(findReportPairs([...befores, ...afters])).toEqual([
    { before: befores[0], after: afters[1] },
    { before: befores[1], after: afters[0] },
  ]);
});

it('treats an After whose paired photo is absent as unpaired', () => {
  const before = buildBefore();
  const after = buildAfter({ pairedPhotoId: 'deleted' });

  expect(findReportPairs([before, after])).toEqual([{ before, after }]);
});

it('ignores an explicit pair whose Before has lost its tag', () => {
  const untagged = buildBefore({ tag: 'none' });

  expect(findReportPairs([untagged, buildAfter({ pairedPhotoId: untagged.id })])).toEqual([]);
});

it('uses a Before once when two Afters refer to it', () => {
  const before = buildBefore();
  const afters = [1, 2].map(() => buildAfter({ pairedPhotoId: before.id }));

  expect(findReportPairs([before, ...afters])).toHaveLength(1);
});

it('does not pair by order across folders', () => {
  expect(findReportPairs([buildBefore(), buildAfter({ folderId: 'bathroom' })])).toEqual([]);
});

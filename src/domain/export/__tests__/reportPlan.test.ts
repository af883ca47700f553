import { range } from 'es-toolkit';
import fc from 'fast-check';

import { buildFolder, buildPhoto } from '../../../../dev/testing/builders';
import { buildFolderTree } from '../../folders/folderTree';
import { type Photo, PHOTO_TAGS } from '../../photos/photo';
import { getIds } from '../../records';
import { selectExportContent } from '../exportContent';
import type { PhotosPerPage } from '../exportOptions';
import { findReportPairs } from '../reportPairs';
import { planReport, selectCoverPhoto } from '../reportPlan';

const client = buildFolder({ name: 'Difficult client' });
const block = buildFolder({ name: 'Block A', parentId: client.id });
const flat10 = buildFolder({ name: 'Flat 10', parentId: block.id });
const flat2 = buildFolder({ name: 'Flat 2', parentId: block.id });
const tree = buildFolderTree([client, block, flat10, flat2]);

const arbitraryPhotos = fc
  .array(
    fc.record({
      folderId: fc.constantFrom(block.id, flat2.id, flat10.id),
      tag: fc.constantFrom(...PHOTO_TAGS),
      pairedPhotoId: fc.option(fc.nat(20).map(String)),
    }),
    { maxLength: 30, size: 'max' },
  )
  .map((rows) => rows.map((row, index) => buildPhoto({ ...row, id: String(index) })));

function planPages(photos: Photo[], photosPerPage: PhotosPerPage, pairsPhotos = true) {
  const content = selectExportContent({ tree, photos }, { folderId: block.id }, true);
  return planReport(content, { photosPerPage, pairsPhotos }).photoPages.map((page) => ({
    ...page,
    photos: page.entries.map(({ photo }) => photo),
  }));
}

const buildTaggedPhotos = (...tags: Photo['tag'][]) =>
  tags.map((tag) => buildPhoto({ folderId: block.id, tag }));

it('starts a page for each folder, in natural name order and without the ancestors', () => {
  const photos = [flat10, flat2, block].map(({ id }) => buildPhoto({ folderId: id }));

  expect(planPages(photos, 4).map(({ folderNames }) => folderNames)).toEqual([
    ['Block A'],
    ['Block A', 'Flat 2'],
    ['Block A', 'Flat 10'],
  ]);
});

it('puts unpaired photos after the pairs', () => {
  const [untagged, before, after] = buildTaggedPhotos('none', 'before', 'after');

  expect(planPages([untagged, before, after], 4)[0].photos).toEqual([before, after, untagged]);
});

it('keeps capture order when pairing is off', () => {
  const photos = buildTaggedPhotos('none', 'before', 'before', 'after');

  expect(planPages(photos, 4, false)[0].photos).toEqual(photos);
});

it('places every photo exactly once', () => {
  fc.assert(
    fc.property(arbitraryPhotos, fc.constantFrom(1, 2, 4), (photos, photosPerPage) => {
      const placedPhotos = planPages(photos, photosPerPage).flatMap((page) => page.photos);

      expect(getIds(placedPhotos).sort()).toEqual(getIds(photos).sort());
    }),
  );
});

it('numbers the photos consecutively across folders', () => {
  fc.assert(
    fc.property(arbitraryPhotos, (photos) => {
      const entries = planPages(photos, 4).flatMap((page) => page.entries);

      expect(entries.map(({ photoNumber }) => photoNumber)).toEqual(range(1, photos.length + 1));
    }),
  );
});

it('keeps each pair on one page when a page holds 2 or 4 photos', () => {
  fc.assert(
    fc.property(arbitraryPhotos, fc.constantFrom(2, 4), (photos, photosPerPage) => {
      const pages = planPages(photos, photosPerPage);

      for (const { before, after } of findReportPairs(photos)) {
        expect(pages.find((page) => page.photos.includes(before))?.photos).toContain(after);
      }
    }),
  );
});

it('selects the newest After photo as the cover', () => {
  const photos = buildTaggedPhotos('after', 'after', 'none');

  expect(selectCoverPhoto(photos)).toBe(photos[1]);
});

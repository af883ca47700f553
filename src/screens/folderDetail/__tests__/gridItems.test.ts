import { buildPhoto } from '../../../../dev/testing/builders';
import { listGridItems } from '../gridItems';

const buildPhotoAt = (time, utcOffsetMinutes = 0) =>
  buildPhoto({ takenAt: Date.parse(time), utcOffsetMinutes });

/** A day as its date and a row as its photo count. */
const describeGrid = (photos) =>
  listGridItems(photos, 3).map((item) => (item.type === 'day' ? item.key : item.photos.length));

it('starts a new row for each day', () => {
  const times = ['11T12', '11T11', '11T10', '11T09', '10T17'];
  const photos = times.map((time) => buildPhotoAt(`2026-03-${time}:00Z`));

  expect(describeGrid(photos)).toEqual(['2026-03-11', 3, 1, '2026-03-10', 1]);
});

it('groups a photo under the day where it was taken', () => {
  expect(describeGrid([buildPhotoAt('2026-03-10T23:30-07:00', -420)])).toEqual(['2026-03-10', 1]);
});

it('gives a day one heading when photos from two offsets interleave', () => {
  const photos = [
    buildPhotoAt('2026-03-11T07:00Z'),
    buildPhotoAt('2026-03-11T06:30Z', -420),
    buildPhotoAt('2026-03-11T06:00Z'),
  ];

  expect(describeGrid(photos)).toEqual(['2026-03-11', 2, '2026-03-10', 1]);
});

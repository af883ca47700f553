import { buildPhotoFileName } from '../capture';
import { getWatermarkLines } from '../watermark';

const CAPTURE_TIME = { takenAt: Date.parse('2026-03-10T23:30:07-07:00'), utcOffsetMinutes: -420 };

it('prints the time where the photo was taken', () => {
  expect(getWatermarkLines(CAPTURE_TIME, null)[0]).toBe('2026-03-10 23:30');
});

it('names the file after the same time', () => {
  expect(buildPhotoFileName(CAPTURE_TIME, 'K3ZD')).toBe('JOB_20260310_233007_K3ZD.jpg');
});

it.each([
  [null, 'No GPS'],
  [{ lat: 51.762414, lng: -0.317886, accuracyM: 5 }, '51.76241, -0.31789'],
  [{ lat: 0, lng: 0, accuracyM: 100 }, '0.00000, 0.00000'],
  [{ lat: 1, lng: 2, accuracyM: 399.6 }, '1.00000, 2.00000 ±400 m'],
])('prints the position %j as %s', (position, expected) => {
  expect(getWatermarkLines(CAPTURE_TIME, position)[1]).toBe(expected);
});

import { createI18n } from '../createI18n';
import { getFormatters } from '../formatters';

const NOW = Date.parse('2026-03-20T12:00:00Z');
const BERLIN_OFFSET_MINUTES = 60;

function createFormatters(countryCode = 'GB', language = 'en') {
  const i18n = createI18n({ getLanguageTags: () => [language], getCountryCode: () => countryCode });
  return getFormatters(i18n, {
    getTime: () => NOW,
    getUtcOffsetMinutes: () => BERLIN_OFFSET_MINUTES,
  });
}

it('shows a capture time in the offset where the photo was taken', () => {
  const photo = { takenAt: Date.parse('2026-03-10T23:30:00-07:00'), utcOffsetMinutes: -420 };

  expect(createFormatters().formatDateTime(photo)).toBe('10 Mar 2026, 23:30');
});

it("shows epoch milliseconds in the phone's offset", () => {
  expect(createFormatters().formatDateTime(Date.parse('2026-03-10T23:30:00Z'))).toBe(
    '11 Mar 2026, 00:30',
  );
});

it("follows the region's date order and hour cycle", () => {
  expect(createFormatters('US').formatDateTime(NOW)).toMatch(/^Mar 20, 2026, 01:00\sPM$/);
});

it.each([
  ['2026-03-19T23:30:00Z', 'Today'],
  ['2026-03-19T22:30:00Z', 'Yesterday'],
  ['2026-03-14T12:00:00Z', 'Saturday'],
  ['2026-03-13T12:00:00Z', '13 Mar'],
  ['2026-03-21T12:00:00Z', '21 Mar'],
  ['2025-12-18T12:00:00Z', '18 Dec 2025'],
])('formats %s as the relative day %s', (time, expectedText) => {
  expect(createFormatters().formatRelativeDay(Date.parse(time))).toBe(expectedText);
});

it('gives the year in the heading of a day from another year', () => {
  expect(createFormatters().formatDayHeading(Date.parse('2025-12-18T12:00:00Z'))).toBe(
    '18 December 2025',
  );
});

it.each([
  [0, '0 kB'],
  [1, '1 kB'],
  [999_500, '1 MB'],
  [9_640_000, '9.6 MB'],
  [312_400_000, '312 MB'],
  [999_900_000, '1 GB'],
])('formats %d bytes as %s', (bytes, expectedText) => {
  expect(createFormatters().formatBytes(bytes)).toBe(expectedText);
});

it.each([
  [89.6, '90 m'],
  [999.6, '1 km'],
  [2440, '2.4 km'],
  [1_234_400, '1,234 km'],
])('formats %d m as %s', (distanceM, expectedText) => {
  expect(createFormatters().formatDistance(distanceM)).toBe(expectedText);
});

it("uses the region's decimal separator", () => {
  expect(createFormatters('DE').formatBytes(9_640_000)).toBe('9,6 MB');
});

it("names the month in the app's language", () => {
  expect(createFormatters('US', 'es').formatDayHeading(Date.parse('2025-12-18T12:00:00Z'))).toBe(
    '18 de diciembre de 2025',
  );
});

it('capitalizes a Spanish weekday that starts a heading', () => {
  expect(createFormatters('ES', 'es').formatDayHeading(Date.parse('2026-03-16T12:00:00Z'))).toBe(
    'Lunes, 16 de marzo',
  );
});

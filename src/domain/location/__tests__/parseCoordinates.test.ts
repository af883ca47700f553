import fc from 'fast-check';

import { parseCoordinates } from '../parseCoordinates';
import { formatCoordinates } from '../position';

function parseToText(input) {
  const { coordinates, error } = parseCoordinates(input);
  return error ?? formatCoordinates(coordinates);
}

it.each([
  ['51.45431, -2.58792', '51.45431, -2.58792'],
  ['47,3769123, 8,5417456', '47.37691, 8.54175'],
  ['47,3769123,8,5417456', '47.37691, 8.54175'],
  ['47,3769123 8,5417456', '47.37691, 8.54175'],
  ["N 50° 05,2500', E 14° 25,2600'", '50.08750, 14.42100'],
  [`51°27'15.5"N 2°35'16.5"W`, '51.45431, -2.58792'],
  ['51°27’15.5”N 2°35’16.5”W', '51.45431, -2.58792'],
  ['51º 27′ 15.5″ n, 2º 35′ 16.5″ w', '51.45431, -2.58792'],
  ['51 27 15.5 N 2 35 16.5 W', '51.45431, -2.58792'],
  [`51°30'26" -0°7'39"`, '51.50722, -0.12750'],
  ['33.8688° S, 151.2093° E', '-33.86880, 151.20930'],
  ['2.58792 W, 51.45431 N', '51.45431, -2.58792'],
  ['(51.45431, -2.58792)', '51.45431, -2.58792'],
  ['[51.45431; \u22122.58792]', '51.45431, -2.58792'],
  ['\u200e51.45431\t-2.58792\n', '51.45431, -2.58792'],
  ['Latitude: 51.45431, Longitude: -2.58792', '51.45431, -2.58792'],
  ['0, -0.31789', '0.00000, -0.31789'],
])('parses %j as %s', (input, expected) => {
  expect(parseToText(input)).toBe(expected);
});

it.each([
  'https://www.google.com/maps/@51.45431,-2.58792,17z',
  'https://www.google.com/maps/place/Caf%C3%A9/@51.4,-2.6,13z/data=!4m6!8m2!3d51.45431!4d-2.58792',
  'https://www.google.com/maps/search/51.45431,+-2.58792?entry=tts',
  'https://www.google.com/maps/search/?api=1&query=51.45431%2C-2.58792',
  'Dropped pin https://maps.apple.com/?q=Dropped%20Pin&ll=51.45431,-2.58792',
  'https://maps.apple.com/place?coordinate=51.45431,-2.58792&name=Site',
  'https://www.openstreetmap.org/?mlat=51.45431&mlon=-2.58792#map=12/51.4/-2.6',
  'https://www.openstreetmap.org/#map=19/51.45431/-2.58792',
  'https://www.bing.com/maps?cp=51.45431%7E-2.58792',
  'geo:51.45431,-2.58792;u=35',
  'geo:0,0?q=51.45431,-2.58792(Site)',
])('reads the coordinates in %s', (input) => {
  expect(parseToText(input)).toBe('51.45431, -2.58792');
});

it.each([
  'https://maps.app.goo.gl/x7Kq2',
  'https://www.google.com/maps/dir/Bath/Bristol/@51.41,-2.47,12z',
  'https://maps.apple.com/?q=12,14+Mill+Lane',
  'geo:0,0?q=14+Alder+Road',
])('rejects %s, which does not hold the coordinates of its place', (input) => {
  expect(parseToText(input)).toBe('urlWithoutCoordinates');
});

it.each([
  ['95, 10', 'latitudeOutOfRange'],
  ['5127.258, 235.275', 'latitudeOutOfRange'],
  ['10, -180.5', 'longitudeOutOfRange'],
])('rejects %j with %s', (input, expected) => {
  expect(parseToText(input)).toBe(expected);
});

it.each([
  ['nothing', ''],
  ['an address', '14 Alder Road, BS7 9AB'],
  ['one number', '51.45431'],
  ['one number with a decimal comma', '47,37'],
  ['one angle', `51° 27' N`],
  ['two possible splits', '47,5,8'],
  ['a third number', '51.45431, -2.58792, 17'],
  ['two latitudes', '51.4 N, 2.5 S'],
  ['more than 59 minutes', `51°75'N 2°35'W`],
  ['oversized text', '1 '.repeat(50_000)],
])('rejects %s as unreadable', (_description, input) => {
  expect(parseToText(input)).toBe('unreadable');
});

it('reads back any formatted pair, with decimal points or commas', () => {
  const buildAngle = (limit) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 });

  fc.assert(
    fc.property(
      buildAngle(90),
      buildAngle(180),
      fc.constantFrom('.', ','),
      (lat, lng, separator) => {
        const text = formatCoordinates({ lat: lat / 1e5, lng: lng / 1e5 });
        expect(parseToText(text.replaceAll('.', separator))).toBe(text);
      },
    ),
  );
});

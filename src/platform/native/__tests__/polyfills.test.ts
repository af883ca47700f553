import '../polyfills';

it.each([
  ['ascii', [0x47, 0x50, 0x53], 'GPS'],
  ['utf-16be', [0x00, 0xf1], 'ñ'],
  ['utf-8', [0xc3, 0xb1], 'ñ'],
])('decodes %s', (encoding, bytes, expected) => {
  expect(new TextDecoder(encoding).decode(new Uint8Array(bytes))).toBe(expected);
});

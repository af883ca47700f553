import { parseServerUrl } from '../serverUrl';

it.each([
  ['photos.example.com', 'https://photos.example.com'],
  [' HTTPS://Photos.Example.com/ ', 'https://photos.example.com'],
  ['photos.example.com:8443', 'https://photos.example.com:8443'],
  ['https://photos.example.com/auth/open#token=a', 'https://photos.example.com'],
])('reads %j as %s', (input, expected) => {
  expect(parseServerUrl(input, true)).toBe(expected);
});

it.each(['', 'two words', 'sam@example.com', 'ftp://example.com'])('refuses %j', (input) => {
  expect(() => parseServerUrl(input, false)).toThrow(
    expect.objectContaining({ code: 'server_url_invalid' }),
  );
});

it('refuses HTTP in a release build', () => {
  expect(() => parseServerUrl('http://photos.example.com', true)).toThrow(
    expect.objectContaining({ code: 'server_url_insecure' }),
  );
});

it('assumes HTTP for localhost in a development build', () => {
  expect(parseServerUrl('localhost:8000', false)).toBe('http://localhost:8000');
});

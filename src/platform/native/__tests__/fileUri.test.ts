import { convertPathToUri, convertUriToPath } from '../fileUri';

const PATH = '/cache/Baño #2 100%?.pdf';
const URI = 'file:///cache/Ba%C3%B1o%20%232%20100%25%3F.pdf';

it('encodes the reserved characters of a path', () => {
  expect(convertPathToUri(PATH)).toBe(URI);
});

it('decodes a file URI', () => {
  expect(convertUriToPath(URI)).toBe(PATH);
});

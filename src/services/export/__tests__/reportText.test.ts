import { range } from 'es-toolkit';

import {
  checkPdf,
  findOverlappingWords,
  listPdfImages,
  readPdfInfo,
  readPdfPages,
} from '../../../../dev/testing/readPdf';
import { createExportFixture } from './exportFixture';

const LONG_NOTE = `${'Plaster damaged behind the sink. '.repeat(15)}Last.`;
const LONG_TITLE =
  'WOODWORM AND DAMP SURVEY OF THE WAREHOUSE, WORKSHOP AND SHOWROOM AT WEST MEADOWS';
const NOTE_LINES = range(63).map((index) => `Item ${index}`);
const MIXED_SCRIPTS = 'Baño Łódź Тест 厨房 👍';
const LANDSCAPE = { width: 400, height: 300 };

const removeSpaces = (text: string) => text.replaceAll(' ', '');

describe.each([1, 2, 4] as const)('at %i a page, with the longest texts', (photosPerPage) => {
  let file: Uint8Array;

  beforeAll(async () => {
    const fixture = await createExportFixture({ name: LONG_TITLE }, { languageTag: 'en-US' });
    const details = { uploaderName: LONG_TITLE, lat: -33.86882, lng: -151.20929 };
    await fixture.addPhotos([
      { ...details, takenAt: 1, note: LONG_NOTE },
      { ...details, takenAt: 2, note: NOTE_LINES.join('\n'), ...LANDSCAPE },
      { ...details, takenAt: 3, note: 'W'.repeat(500) },
      { ...details, takenAt: 4, note: LONG_NOTE, ...LANDSCAPE },
    ]);
    ({ file } = await fixture.runExport({ photosPerPage, title: LONG_TITLE }));
  });

  it('passes qpdf --check', () => {
    expect(checkPdf(file)).toContain('No syntax or stream encoding errors');
  });

  it('keeps the planned page count', () => {
    expect(readPdfPages(file)).toHaveLength(1 + 4 / photosPerPage);
  });

  it('overlaps no words', () => {
    expect(findOverlappingWords(file)).toEqual([]);
  });

  it('prints the whole 80-character title', () => {
    expect(removeSpaces(readPdfPages(file)[0])).toContain(removeSpaces(`${LONG_TITLE} Photos`));
  });

  it.each([
    ['of sentences', LONG_NOTE],
    ['of 63 lines', NOTE_LINES.join('·')],
    ['without a space', 'W'.repeat(500)],
  ])('prints the whole note %s', (_description, expectedText) => {
    expect(removeSpaces(readPdfPages(file).join())).toContain(removeSpaces(expectedText));
  });
});

it('keeps Latin and Cyrillic text searchable', async () => {
  const { addPhotos, runExport } = await createExportFixture();
  await addPhotos([{ note: 'Baño\tŁódź\r\nТест' }]);

  expect(readPdfPages((await runExport()).file)[1]).toContain('Baño Łódź Тест');
});

it('embeds a note with CJK and emoji as an image of one line', async () => {
  const { addPhotos, runExport } = await createExportFixture();
  await addPhotos([{ note: MIXED_SCRIPTS }]);

  const [, noteImage] = listPdfImages((await runExport()).file, 2);

  expect(noteImage.width).toBeGreaterThan(6 * noteImage.height);
});

it('writes a valid file with a mixed-script title in its metadata', async () => {
  const { addPhotos, runExport } = await createExportFixture({ name: MIXED_SCRIPTS });
  await addPhotos([{}]);

  const { file } = await runExport();

  expect(checkPdf(file)).toContain('No syntax or stream encoding errors');
  expect(readPdfInfo(file)).toContain(MIXED_SCRIPTS);
});

import { captureTestPhoto } from '../../../../dev/testing/captureTestPhoto';
import {
  listPdfBookmarks,
  listPdfImages,
  readPdfInfo,
  readPdfPages,
  readPdfSource,
} from '../../../../dev/testing/readPdf';
import { chooseLogo, saveBusinessText } from '../../business/businessDetails';
import { createExportFixture } from './exportFixture';

const SITE = { siteLat: 51.45431, siteLng: -2.58792 };

it('summarises the report on its title page', async () => {
  const { addPhotos, runExport } = await createExportFixture(SITE);
  await addPhotos([
    { tag: 'before', takenAt: Date.parse('2027-01-04T08:15Z') },
    { tag: 'after', takenAt: Date.parse('2027-01-08T09:41Z') },
  ]);

  const [titlePage] = readPdfPages((await runExport({ title: 'Completion report' })).file);

  expect(titlePage).toContain(
    'Photos 2 (1 pair) Taken 4 Jan 2027 – 8 Jan 2027 Site 51.45431, -2.58792 Completion report Page 1 of 2',
  );
});

it.each([1, 2, 4] as const)(
  'prints every detail of a photo at %i a page',
  async (photosPerPage) => {
    const { folder, addFolder, addPhotos, runExport } = await createExportFixture();
    const [photo] = await addPhotos([
      {
        folderId: (await addFolder({ parentId: folder.id, name: 'Plumbing' })).id,
        tag: 'before',
        note: 'Corroded joints, slow leak.',
        fileName: 'JOB_20300808_000000_WWWW.jpg',
        takenAt: Date.parse('2026-03-10T23:30:00-07:00'),
        utcOffsetMinutes: -420,
        uploaderName: 'Dana Moss',
        lat: 0,
        lng: -0.31789,
        accuracyM: 400,
      },
    ]);

    const [, photoPage] = readPdfPages((await runExport({ photosPerPage })).file);

    for (const expectedText of [
      'Kitchen Refit / Plumbing Photo 1 Before Corroded joints, slow leak.',
      '10 Mar 2026, 23:30',
      'Dana Moss',
      '0.00000, -0.31789 ±400 m',
      photo.fileName,
      'Page 2 of 2',
    ]) {
      expect(photoPage).toContain(expectedText);
    }
  },
);

it('has no coordinates in its text or its images when they are off', async () => {
  const { device, context, folder, runExport } = await createExportFixture(SITE);
  const photo = await captureTestPhoto(device, context, { folderId: folder.id, watermarked: true });
  expect(Buffer.from(device.readFile(`Documents/${photo.localPath}`)).includes('Exif\0')).toBe(
    true,
  );

  const { file } = await runExport({ includesCoordinates: false });

  expect(readPdfPages(file).join()).not.toMatch(/51\.45|2\.58/);
  expect(readPdfSource(file).includes('Exif\0')).toBe(false);
});

it('draws markup as a vector path', async () => {
  const { addPhotos, runExport } = await createExportFixture();
  await addPhotos([{ markup: [{ color: 'white', path: 'M 10 20 L 300 400' }] }]);

  const source = readPdfSource((await runExport()).file);

  expect(source.includes('1 1 1 SCN\n10 20 m\n300 400 l\nS')).toBe(true);
});

it('lists a photo that cannot be decoded on the title page, and plans the pages without it', async () => {
  const { addPhotos, runExport } = await createExportFixture();
  await addPhotos([{}, {}]);
  await addPhotos([{ fileName: 'damaged.jpg' }], new Uint8Array([1, 2, 3]));

  const [titlePage] = readPdfPages((await runExport({ photosPerPage: 2 })).file);

  expect(titlePage).toMatch(/1 photo was not available .* damaged\.jpg .* Page 1 of 2$/);
});

it('starts with the business details, without an account', async () => {
  const { context, addPhotos, runExport } = await createExportFixture();
  await addPhotos([{}]);
  await saveBusinessText(context, {
    name: 'Reyes Kitchens',
    phone: '0117',
    email: 'a@example.com',
  });

  const [titlePage] = readPdfPages((await runExport()).file);

  expect(titlePage).toMatch(/^Reyes Kitchens 0117 · a@example\.com/);
});

it('shows the logo above the cover photo', async () => {
  const { device, context, sceneBytes, addPhotos, runExport } = await createExportFixture();
  await addPhotos([{}]);
  const logoFile = { name: 'logo.jpg', mimeType: 'image/jpeg', bytes: sceneBytes };
  jest.spyOn(device.systemUi, 'pickImage').mockResolvedValue(logoFile);
  await chooseLogo(context);

  expect(listPdfImages((await runExport()).file, 1)).toHaveLength(2);
});

it.each([
  ['en-US', '(letter)'],
  ['en-CA', '(letter)'],
  ['en-GB', '(A4)'],
])('uses the paper of the region in %s', async (languageTag, expectedPaper) => {
  const { addPhotos, runExport } = await createExportFixture({}, { languageTag });
  await addPhotos([{}]);

  expect(readPdfInfo((await runExport()).file)).toContain(expectedPaper);
});

it.each([
  ['Flat 2/3: snags ', 'Flat 2_3_ snags.pdf'],
  ['   ', 'Kitchen Refit.pdf'],
])('names the file for the title %j', async (title, expectedFileName) => {
  const { addPhotos, runExport } = await createExportFixture();
  await addPhotos([{}]);

  expect((await runExport({ title })).fileName).toBe(expectedFileName);
});

it('refuses a title of 81 characters', async () => {
  const { addPhotos, runExport } = await createExportFixture();
  await addPhotos([{}]);

  await expect(runExport({ title: 'a'.repeat(81) })).rejects.toMatchObject({
    code: 'text_too_long',
  });
});

it("bookmarks each subfolder's first page", async () => {
  const { folder, addFolder, addPhotos, runExport } = await createExportFixture();
  const bathroom = await addFolder({ parentId: folder.id, name: 'Baño' });
  const roof = await addFolder({ parentId: folder.id, name: 'Roof' });
  await addPhotos([
    {},
    { folderId: bathroom.id },
    { folderId: bathroom.id },
    { folderId: roof.id },
  ]);

  const { file } = await runExport({ photosPerPage: 1 });

  expect(listPdfBookmarks(file)).toEqual([
    { title: 'Baño', pageNumber: 3 },
    { title: 'Roof', pageNumber: 5 },
  ]);
});

import { checkZip, listZipEntries, readZipEntry } from '../../../../dev/testing/readZip';
import { createExportFixture } from './exportFixture';

const ZIP = { format: 'zip' } as const;
const UTF8_FLAG = 1 << 11;

it('mirrors the folder tree, with empty subfolders', async () => {
  const { folder, addFolder, addPhotos, runExport } = await createExportFixture();
  const plumbing = await addFolder({ parentId: folder.id, name: 'Plumbing' });
  await addFolder({ parentId: plumbing.id, name: 'Empty' });
  await addPhotos([{ fileName: 'a.jpg' }, { fileName: 'b.jpg', folderId: plumbing.id }]);

  const { file } = await runExport(ZIP);

  expect(listZipEntries(file)).toEqual([
    'Kitchen Refit/',
    'Kitchen Refit/Plumbing/',
    'Kitchen Refit/Plumbing/Empty/',
    'Kitchen Refit/Plumbing/b.jpg',
    'Kitchen Refit/a.jpg',
  ]);
});

it('leaves subfolders out on request', async () => {
  const { folder, addFolder, addPhotos, runExport } = await createExportFixture();
  const plumbing = await addFolder({ parentId: folder.id, name: 'Plumbing' });
  await addPhotos([{ fileName: 'a.jpg' }, { folderId: plumbing.id }]);

  const { file } = await runExport({ ...ZIP, includesSubfolders: false });

  expect(listZipEntries(file)).toEqual(['Kitchen Refit/', 'Kitchen Refit/a.jpg']);
});

it('holds only the selected photos', async () => {
  const { addPhotos, runExport } = await createExportFixture();
  const [, photo] = await addPhotos([{ fileName: 'a.jpg' }, { fileName: 'b.jpg' }]);

  const { file } = await runExport({ ...ZIP, photoIds: [photo.id] });

  expect(listZipEntries(file)).toEqual(['Kitchen Refit/', 'Kitchen Refit/b.jpg']);
});

it('stores the original bytes of a photo with markup', async () => {
  const { sceneBytes, addPhotos, runExport } = await createExportFixture();
  await addPhotos([{ fileName: 'a.jpg', markup: [{ color: 'red', path: 'M 0 0 L 500 500' }] }]);

  const { file } = await runExport(ZIP);

  expect(readZipEntry(file, 'Kitchen Refit/a.jpg').equals(sceneBytes)).toBe(true);
});

it('numbers the second of two files with one name', async () => {
  const { addPhotos, runExport } = await createExportFixture();
  await addPhotos([{ fileName: 'a.jpg' }, { fileName: 'a.jpg' }]);

  expect(listZipEntries((await runExport(ZIP)).file)).toContain('Kitchen Refit/a (2).jpg');
});

it('gives every folder a directory name that Windows accepts', async () => {
  const { folder, addFolder, addPhotos, runExport } = await createExportFixture({ name: 'Job' });
  for (const name of ['A:B', 'A/B', 'CON', 'Acme Inc.', '..']) {
    await addFolder({ parentId: folder.id, name });
  }
  await addPhotos([{ fileName: 'a.jpg' }]);

  const { file } = await runExport(ZIP);

  const expectedNames = ['', 'A_B (2)/', 'A_B/', 'Acme Inc/', '_/', '_CON/', 'a.jpg'];
  expect(checkZip(file)).toContain('No errors detected');
  expect(listZipEntries(file)).toEqual(expectedNames.map((name) => `Job/${name}`));
});

it('stores a non-ASCII name as UTF-8 with flag bit 11', async () => {
  const { addPhotos, runExport } = await createExportFixture({ name: 'Baño' });
  await addPhotos([{}]);

  const header = Buffer.from((await runExport(ZIP)).file);

  expect(header.toString('utf8', 30, 30 + header.readUInt16LE(26))).toBe('Baño/');
  expect(header.readUInt16LE(6) & UTF8_FLAG).toBe(UTF8_FLAG);
});

it('refuses before copying when the free space is less than twice the photos', async () => {
  const { device, addPhotos, runExport } = await createExportFixture();
  await addPhotos([{ bytes: 600e6 }]);
  jest.spyOn(device.platform.files, 'getFreeBytes').mockResolvedValue(1000e6);
  const copyFile = jest.spyOn(device.platform.files, 'copyFile');

  await expect(runExport(ZIP)).rejects.toMatchObject({
    code: 'export_storage_full',
    values: { megabytes: 250 },
  });
  expect(copyFile).not.toHaveBeenCalled();
});

describe('the evidence list', () => {
  const sha256 = 'ab'.repeat(32);

  async function exportRows(folderName: string, photoOverrides: object) {
    const { addPhotos, runExport } = await createExportFixture({ name: folderName });
    await addPhotos([
      { fileName: 'a.jpg', sha256, ...photoOverrides },
      { fileName: 'skipped.jpg', localPath: null, syncState: 'cloudOnly' },
    ]);
    const { file } = await runExport({ ...ZIP, includesEvidenceList: true });
    return readZipEntry(file, 'Evidence list.csv').toString().split('\r\n').slice(1, -1);
  }

  it('has one row with the recorded values for each photo in the archive', async () => {
    const rows = await exportRows('Baño', {
      takenAt: Date.parse('2026-03-10T23:30:00-07:00'),
      utcOffsetMinutes: -420,
      lat: 0,
      lng: -0.31789,
      accuracyM: 4.2,
      uploaderName: 'Dana Moss',
      uploadedAt: Date.parse('2026-03-11T08:00:05Z'),
    });

    expect(rows).toEqual([
      `"Baño/a.jpg","${sha256}","2026-03-10T23:30:00-07:00",0,-0.31789,5,"Dana Moss","2026-03-11T08:00:05+00:00"`,
    ]);
  });

  it('leaves the values that were never recorded empty', async () => {
    expect(await exportRows('Job', {})).toEqual([
      `"Job/a.jpg","${sha256}","2026-03-10T09:00:00+00:00",,,,,`,
    ]);
  });

  it('keeps a folder name and an uploader name that look like formulas as text', async () => {
    const [row] = await exportRows('=1+1', { uploaderName: '@Dana' });

    expect(row).toMatch(/^"'=1\+1\/a\.jpg",.*,"'@Dana",$/);
  });
});

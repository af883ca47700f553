import { checkPdf, listPdfImages, readPdfPages } from '../dev/testing/readPdf';
import { checkZip, listZipEntries, readZipEntry } from '../dev/testing/readZip';
import { expectNoAxeViolations } from './support/accessibility';
import { addPhotos, listOriginalPaths } from './support/camera';
import { getButton } from './support/controls';
import { duplicatePhoto } from './support/database';
import { createExportFile, openExport, pauseResizing } from './support/export';
import { expect, test } from './support/fixtures';
import { createJob, createSubfolder, openFolder, selectPhotos } from './support/folders';
import { closeViewer, createCloudOnlyPhoto } from './support/viewer';

const CAPTURE_NAME_PATTERN = /JOB_\d{8}_\d{6}_\w{4}\.jpg/g;

test('acceptance 5: a ZIP holds both directories and 4 files with their capture names', async ({
  phone,
}) => {
  const { page } = phone;
  await createJob(page, 'Kitchen Refit');
  await createSubfolder(page, 'Plumbing');
  await openFolder(page, 'Plumbing');
  await addPhotos(phone, 4);
  await page.getByRole('link', { name: 'Kitchen Refit' }).click();
  await openExport(page);
  await page.getByRole('radio', { name: 'ZIP of originals' }).click();
  await expect(page.getByRole('switch', { name: /^Include subfolders/ })).toBeChecked();

  const { name, bytes } = await createExportFile(phone, 'ZIP');

  const [rootEntry, subfolderEntry, ...photoEntries] = listZipEntries(bytes);
  expect(name).toBe('Kitchen Refit.zip');
  expect(checkZip(bytes)).toContain('No errors detected');
  expect([rootEntry, subfolderEntry]).toEqual(['Kitchen Refit/', 'Kitchen Refit/Plumbing/']);
  expect(photoEntries.map((entry) => entry.replace(CAPTURE_NAME_PATTERN, ''))).toEqual(
    Array(4).fill('Kitchen Refit/Plumbing/'),
  );
  for (const path of await listOriginalPaths(phone)) {
    const original = await phone.readFile(path);
    expect(photoEntries.some((entry) => readZipEntry(bytes, entry).equals(original))).toBe(true);
  }
});

test('acceptance 6: 6 photos at 2 a page make a title page and 3 pages in the share sheet', async ({
  phone,
}) => {
  const { page } = phone;
  await createJob(page, 'Kitchen Refit');
  await addPhotos(phone, 6);
  await openExport(page);
  await page.getByRole('radio', { name: '2 photos per page' }).click();
  await expect(page.getByText(/^Title page \+ 3 pages/)).toBeVisible();

  const { mimeType, bytes } = await createExportFile(phone, 'PDF');

  const [titlePage, ...photoPages] = readPdfPages(bytes);
  expect(mimeType).toBe('application/pdf');
  expect(checkPdf(bytes)).toContain('No syntax or stream encoding errors');
  expect(titlePage).toContain('Photos 6');
  expect(photoPages.map((text) => text.match(CAPTURE_NAME_PATTERN)?.length)).toEqual([2, 2, 2]);
  expect([2, 3, 4].map((pageNumber) => listPdfImages(bytes, pageNumber).length)).toEqual([2, 2, 2]);
});

test('Export is disabled for an empty folder', async ({ phone: { page } }) => {
  await createJob(page, 'Kitchen Refit');

  await expect(page.getByRole('button', { name: /^Export/ })).toBeDisabled();
});

test('a selection exports only its photos', async ({ phone }) => {
  await createJob(phone.page, 'Kitchen Refit');
  await addPhotos(phone, 2);
  await selectPhotos(phone.page, 1);
  await openExport(phone.page);

  const { bytes } = await createExportFile(phone, 'PDF');

  expect(readPdfPages(bytes).join().match(CAPTURE_NAME_PATTERN)).toHaveLength(1);
});

for (const { photoCount, expectedText, enabled } of [
  { photoCount: 201, expectedText: 'may be too big to e-mail', enabled: true },
  { photoCount: 501, expectedText: 'holds up to 500 photos', enabled: false },
]) {
  test(`a report of ${photoCount} photos says "${expectedText}"`, async ({ phone }) => {
    await createJob(phone.page, 'Kitchen Refit');
    await addPhotos(phone, 1);
    await duplicatePhoto(phone, photoCount - 1);
    await openFolder(phone.page, 'Kitchen Refit');

    await openExport(phone.page);

    await expect(phone.page.getByText(expectedText)).toBeVisible();
    await expect(phone.page.getByRole('button', { name: 'Create PDF' })).toBeEnabled({ enabled });
  });
}

test.describe('on the Export screen', () => {
  test.beforeEach(async ({ phone }) => {
    await createJob(phone.page, 'Kitchen Refit');
    await addPhotos(phone, 1);
    await openExport(phone.page);
  });

  test('the form and the result have no accessibility violation', async ({ phone }) => {
    await expectNoAxeViolations(phone.page);

    await createExportFile(phone, 'PDF');

    await expectNoAxeViolations(phone.page);
  });

  test('Share again and View offer the same report', async ({ phone }) => {
    await phone.page.getByRole('textbox', { name: 'Report title' }).fill('厨房 👍');
    await createExportFile(phone, 'PDF');

    await phone.page.getByRole('button', { name: 'Share again' }).click();
    const [sharedFile] = await phone.receiveSharedFiles();
    await phone.page.getByRole('button', { name: 'View' }).click();

    expect(sharedFile.name).toBe('厨房 👍.pdf');
    await expect
      .poll(async () => (await phone.getRecord('viewedPdfs'))[0]?.name)
      .toBe('厨房 👍.pdf');
  });

  test('turning coordinates off warns that a watermark still shows them', async ({
    phone: { page },
  }) => {
    await page.getByRole('switch', { name: 'Include coordinates' }).click();

    await expect(page.getByText('1 photo still shows coordinates in its watermark.')).toBeVisible();
  });

  test('a full disk is explained, and the export succeeds once there is space', async ({
    phone,
  }) => {
    await phone.setState({ isDiskFull: true });
    await phone.page.getByRole('button', { name: 'Create PDF' }).click();
    await expect(phone.page.getByText(/doesn't have enough free storage/)).toBeVisible();

    await phone.setState({ isDiskFull: false });

    expect((await createExportFile(phone, 'PDF')).name).toBe('Kitchen Refit.pdf');
  });

  test('Cancel returns to the form and shares nothing', async ({ phone }) => {
    const resumeResizing = await pauseResizing(phone.page);
    await phone.page.getByRole('button', { name: 'Create PDF' }).click();
    await expect(phone.page.getByText('Preparing photos · 0 of 1')).toBeVisible();

    await phone.page.getByRole('button', { name: 'Cancel' }).click();
    await resumeResizing();

    // A second export starts only after the first has ended.
    await phone.page.getByRole('radio', { name: 'ZIP of originals' }).click();
    await createExportFile(phone, 'ZIP');
    const sharedFiles = await phone.getRecord('sharedFiles');
    expect(sharedFiles.map(({ name }) => name)).toEqual(['Kitchen Refit.zip']);
  });
});

test('a cloud-only photo that was left out is in the report after "Try again"', async ({
  phone,
}) => {
  const { page } = phone;
  await createCloudOnlyPhoto(phone);
  await phone.setState({ connectionType: 'offline' });
  await closeViewer(page);
  await addPhotos(phone, 1);
  await openExport(page);
  await createExportFile(phone, 'PDF');
  await expect(page.getByRole('heading', { name: '1 photo was left out' })).toBeVisible();

  await phone.setState({ connectionType: 'wifi' });
  await getButton(page, 'Try again').click();

  const [{ bytes }] = await phone.receiveSharedFiles();
  expect(readPdfPages(bytes)[1].match(CAPTURE_NAME_PATTERN)).toHaveLength(2);
});

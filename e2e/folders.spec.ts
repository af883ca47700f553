import { expectNoAxeViolations } from './support/accessibility';
import { addPhotos, closeCamera, openCamera, takePhotos } from './support/camera';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  chooseFolderOption,
  createJob,
  createSubfolder,
  expectOpenFolder,
  getFolderButton,
  getPhotoTiles,
  openFolder,
  returnToJobs,
  selectPhotos,
  submitFolderName,
} from './support/folders';
import type { Phone } from './support/Phone';

async function listImageDirectories(phone: Phone) {
  const imagePaths = (await phone.listFiles()).filter((path) => path.endsWith('.jpg'));
  return imagePaths.map((path) => path.slice(0, path.lastIndexOf('/')));
}

test('acceptance 1: two photos appear in a new folder and nowhere outside the app', async ({
  phone,
}) => {
  const { page } = phone;
  await expect(page.getByText('Create your first job folder')).toBeVisible();
  await createJob(page, 'Kitchen Refit');
  await expect(page.getByText('No photos yet – tap the camera')).toBeVisible();

  await openCamera(page);
  await takePhotos(phone, 2);
  await closeCamera(page);

  await expect(getPhotoTiles(page)).toHaveCount(2);
  expect(await listImageDirectories(phone)).toEqual([
    'Documents/photos',
    'Documents/photos',
    'Documents/thumbnails',
    'Documents/thumbnails',
  ]);
  expect(await phone.getRecord('sharedFiles')).toEqual([]);

  await phone.launchApp();
  await expect(getFolderButton(page, 'Kitchen Refit')).toContainText('2 photos');
});

test('acceptance 4: the After filter shows exactly the two After photos', async ({ phone }) => {
  const { page } = phone;
  await createJob(page, 'Kitchen Refit');
  await openCamera(page);
  await page.getByRole('radio', { name: 'Before' }).click();
  await takePhotos(phone, 3);
  await page.getByRole('radio', { name: 'After' }).click();
  await takePhotos(phone, 2);
  await closeCamera(page);
  await expect(getPhotoTiles(page)).toHaveCount(5);

  await page.getByRole('radio', { name: 'After 2' }).click();

  await expect(getPhotoTiles(page)).toHaveText(['A', 'A']);
});

for (const { difference, existingName, newName } of [
  { difference: 'case', existingName: 'baño', newName: 'BAÑO' },
  { difference: 'Unicode composition', existingName: 'Caf\u00e9', newName: 'Cafe\u0301' },
]) {
  test(`a name that differs from a sibling's only in ${difference} is refused`, async ({
    phone: { page },
  }) => {
    await createJob(page, existingName);
    await returnToJobs(page);

    await page.getByRole('button', { name: 'New folder' }).click();
    await submitFolderName(page, newName);

    await expect(page.getByRole('alert')).toHaveText(
      `There's already a folder called “${existingName}” here.`,
    );
    await expect(page.getByRole('textbox')).toHaveValue(newName);
  });
}

test('the fifth level says why it takes no subfolder', async ({ phone: { page } }) => {
  await createJob(page, 'Level 1');
  for (const name of ['Level 2', 'Level 3', 'Level 4', 'Level 5']) {
    await createSubfolder(page, name);
    await openFolder(page, name);
  }

  await page.getByRole('button', { name: 'Folder options' }).click();

  const option = page.getByRole('button', { name: 'New subfolder' });
  await expect(option).toBeDisabled();
  await expect(option).toContainText('Folders can only go 5 levels deep.');
});

test('a renamed folder has its new name in the list', async ({ phone: { page } }) => {
  await createJob(page, 'Kitchen');

  await chooseFolderOption(page, 'Rename');
  await submitFolderName(page, '  Kitchen   Refit ');
  await returnToJobs(page);

  await expect(getFolderButton(page, 'Kitchen Refit')).toBeVisible();
});

test('a typed name is discarded only after a question', async ({ phone: { page } }) => {
  await createJob(page, 'Kitchen');
  await chooseFolderOption(page, 'Rename');
  await page.getByRole('textbox').fill('Kitchen Refit');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await expectOpenFolder(page, 'Kitchen');
});

test("a moved folder's breadcrumb leads to its new parent", async ({ phone: { page } }) => {
  await createJob(page, 'Acme Ltd');
  await returnToJobs(page);
  await createJob(page, 'Roof');

  await chooseFolderOption(page, 'Move');
  await expect(page.getByRole('radio', { name: 'Roof' })).toBeDisabled();
  await page.getByRole('radio', { name: 'Acme Ltd' }).click();
  await page.getByRole('link', { name: 'Acme Ltd' }).click();

  await expectOpenFolder(page, 'Acme Ltd');
  await expect(getFolderButton(page, 'Roof')).toBeVisible();
});

test("deleting a job deletes its subfolders' photos", async ({ phone }) => {
  const { page } = phone;
  await createJob(page, 'Kitchen Refit');
  await createSubfolder(page, 'Plumbing');
  await openFolder(page, 'Plumbing');
  await addPhotos(phone, 1);
  await page.getByRole('link', { name: 'Kitchen Refit' }).click();

  await chooseFolderOption(page, 'Delete');
  await expect(page.getByRole('dialog')).toContainText('It holds 1 photo');
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Create your first job folder')).toBeVisible();
  await expect.poll(() => listImageDirectories(phone)).toEqual([]);
});

test.describe('multi-select', () => {
  test.beforeEach(async ({ phone }) => {
    await createJob(phone.page, 'Kitchen Refit');
    await addPhotos(phone, 3);
  });

  test('a long press and Select all tag every photo', async ({ phone: { page } }) => {
    await getPhotoTiles(page).first().hover();
    await page.mouse.down();
    await expect(page.getByRole('heading', { name: '1 selected' })).toBeVisible();
    await page.mouse.up();

    await page.getByRole('button', { name: 'Select all' }).click();
    await getButton(page, 'Tag').click();
    await page.getByRole('button', { name: 'Before' }).click();

    await expect(getPhotoTiles(page)).toHaveText(['B', 'B', 'B']);
  });

  test('photos move into a folder created in the picker', async ({ phone: { page } }) => {
    await selectPhotos(page, 2);

    await page.getByRole('button', { name: 'Move' }).click();
    await page.getByRole('button', { name: 'New job folder' }).click();
    await submitFolderName(page, 'Bathroom');

    await expect(getPhotoTiles(page)).toHaveCount(1);
    await returnToJobs(page);
    await expect(getFolderButton(page, 'Bathroom')).toContainText('2 photos');
  });

  test('only the selected photos are deleted', async ({ phone }) => {
    const { page } = phone;
    await selectPhotos(page, 2);

    await page.getByRole('button', { name: 'Delete' }).click();
    await page.getByRole('button', { name: 'Delete for good' }).click();

    await expect(getPhotoTiles(page)).toHaveCount(1);
    expect(await listImageDirectories(phone)).toEqual(['Documents/photos', 'Documents/thumbnails']);
  });
});

test('the folder screens and their sheets have no accessibility violations', async ({
  samplePhone: { page },
}) => {
  await page.getByRole('button', { name: 'Subfolders of Kitchen Refit' }).click();
  await expectNoAxeViolations(page);

  await openFolder(page, 'Kitchen Refit');
  await expectNoAxeViolations(page);

  await selectPhotos(page, 1);
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('dialog').waitFor();
  await expectNoAxeViolations(page);
});

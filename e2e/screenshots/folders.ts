import { createEmail } from '../support/account';
import { closeCamera, listOriginalPaths, openCamera, takePhotos } from '../support/camera';
import { expect, test } from '../support/fixtures';
import {
  chooseFolderOption,
  createJob,
  createSubfolder,
  getPhotoTiles,
  openFolder,
  returnToJobs,
  selectPhotos,
  submitFolderName,
} from '../support/folders';
import { NARROW_VIEWPORT, saveScreenshots } from '../support/screenshots';

const LONG_NAME = 'St Bartholomew’s Primary School, east wing roof and gutter replacement';
const UPLOAD_TIMEOUT_MS = 120_000;

test('first job', async ({ phone }) => {
  const { page } = phone;
  await page.getByText('Create your first job folder').waitFor();
  await saveScreenshots(phone, 'folder-list-empty');

  await page.getByRole('button', { name: 'New job folder' }).click();
  await submitFolderName(page, ' ');
  await page.getByRole('alert').waitFor();
  await saveScreenshots(phone, 'folder-name-error');

  await submitFolderName(page, 'Kitchen Refit');
  await page.getByText('No photos yet – tap the camera').waitFor();
  await saveScreenshots(phone, 'folder-detail-empty');
});

test('folder list', async ({ samplePhone }) => {
  const { page } = samplePhone;
  await page.getByRole('button', { name: 'Subfolders of Kitchen Refit' }).click();
  await page.getByText("You're on site").waitFor();
  await saveScreenshots(samplePhone, 'folder-list');

  await page.getByRole('searchbox').fill('fence');
  await page.getByRole('heading', { name: 'Notes' }).waitFor();
  await saveScreenshots(samplePhone, 'folder-search');

  await page.getByRole('searchbox').fill('chimney');
  await page.getByText('Nothing matches').waitFor();
  await saveScreenshots(samplePhone, 'folder-search-empty');

  await page.getByRole('button', { name: 'Clear search' }).click();
  await openFolder(page, 'Mill Lane fence');
  await chooseFolderOption(page, 'Archive');
  await page.getByText('Archived on this phone').waitFor();
  await saveScreenshots(samplePhone, 'folder-detail-archived');

  await returnToJobs(page);
  await page.getByRole('button', { name: 'Archived (1)' }).click();
  await expect(page.getByRole('alert')).toBeHidden();
  await saveScreenshots(samplePhone, 'folder-list-archive');
});

test('folder detail', async ({ samplePhone }) => {
  const { page } = samplePhone;
  await openFolder(page, 'Kitchen Refit');
  await getPhotoTiles(page).first().waitFor();
  await saveScreenshots(samplePhone, 'folder-detail');

  await page.getByRole('button', { name: 'Folder options' }).click();
  await saveScreenshots(samplePhone, 'folder-options');

  await page.getByRole('button', { name: 'Delete' }).click();
  await saveScreenshots(samplePhone, 'folder-delete');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await selectPhotos(page, 3);
  await saveScreenshots(samplePhone, 'folder-selection');

  await page.getByRole('button', { name: 'Delete' }).click();
  await saveScreenshots(samplePhone, 'folder-selection-delete');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Move' }).click();
  await saveScreenshots(samplePhone, 'folder-picker');

  await page.getByRole('searchbox').fill('harbour bath');
  await saveScreenshots(samplePhone, 'folder-picker-search');

  await page.getByRole('radio', { name: 'Bathroom' }).click();
  await page.getByText('3 photos moved to “Bathroom”').waitFor();
  await page.getByRole('radio', { name: 'After 0' }).click();
  await expect(page.getByRole('alert')).toBeHidden();
  await saveScreenshots(samplePhone, 'folder-detail-filter-empty');

  await page.getByRole('button', { name: 'Show all photos' }).click();
  await selectPhotos(page, 2);
  await page.getByRole('button', { name: 'Tag' }).click();
  await saveScreenshots(samplePhone, 'folder-selection-tag');
});

test('small phone', async ({ samplePhone }) => {
  const { page } = samplePhone;
  await page.setViewportSize(NARROW_VIEWPORT);
  await createJob(page, LONG_NAME);
  await createSubfolder(page, LONG_NAME);
  await saveScreenshots(samplePhone, 'folder-detail-long-name-320');

  await returnToJobs(page);
  await saveScreenshots(samplePhone, 'folder-list-320');

  await openFolder(page, 'Kitchen Refit');
  await saveScreenshots(samplePhone, 'folder-detail-320');

  await chooseFolderOption(page, 'Delete');
  await saveScreenshots(samplePhone, 'folder-delete-320');
});

test('signed in', async ({ samplePhone }) => {
  const { page } = samplePhone;
  await openFolder(page, 'Kitchen Refit');
  await samplePhone.signIn(createEmail(), 'Sam Reyes');
  await expect(page.getByRole('button', { name: /by Sam Reyes(, has a note)?$/ })).toHaveCount(8, {
    timeout: UPLOAD_TIMEOUT_MS,
  });
  await selectPhotos(page, 2);
  await page.getByRole('button', { name: 'Delete' }).click();
  await saveScreenshots(samplePhone, 'folder-selection-delete-synced');

  const originalCount = (await listOriginalPaths(samplePhone)).length;
  await page.getByRole('button', { name: 'Delete from device' }).click();
  await expect.poll(() => listOriginalPaths(samplePhone)).toHaveLength(originalCount - 2);
  await samplePhone.setState({ connectionType: 'offline' });
  await openCamera(page);
  await takePhotos(samplePhone, 1);
  await closeCamera(page);
  await saveScreenshots(samplePhone, 'folder-detail-signed-in');

  await returnToJobs(page);
  await saveScreenshots(samplePhone, 'folder-list-pending');
});

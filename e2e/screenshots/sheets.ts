import { getButton, openTab, pressSheetButton } from '../support/controls';
import { test } from '../support/fixtures';
import {
  chooseFolderOption,
  createJob,
  JOB_NAME,
  openSiteLocation,
  returnToJobs,
} from '../support/folders';
import { saveScreenshots } from '../support/screenshots';

test('folder sheets', async ({ phone }) => {
  const { page } = phone;
  await createJob(page, 'Mill Lane fence');
  await returnToJobs(page);
  await createJob(page, JOB_NAME);
  await chooseFolderOption(page, 'Rename');
  await page.getByRole('textbox', { name: 'Folder name' }).fill('Kitchen and utility');
  await saveScreenshots(phone, 'folder-rename');

  await page.mouse.click(20, 200);
  await getButton(page, 'Discard').waitFor();
  await saveScreenshots(phone, 'folder-rename-discard');

  await pressSheetButton(page, 'Discard');
  await chooseFolderOption(page, 'Move');
  await saveScreenshots(phone, 'folder-move');

  await page.getByRole('searchbox').fill('chimney');
  await page.getByText('No folder has that name').waitFor();
  await saveScreenshots(phone, 'folder-picker-search-empty');

  await pressSheetButton(page, 'Close');
  await chooseFolderOption(page, 'Delete');
  await saveScreenshots(phone, 'folder-delete-empty');
});

test('site removal', async ({ phone }) => {
  const { page } = phone;
  await createJob(page, JOB_NAME);
  await openSiteLocation(page);
  await getButton(page, 'Use my current position').click();
  await getButton(page, 'Save site').click();
  await openSiteLocation(page);
  await getButton(page, 'Remove site').click();
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await saveScreenshots(phone, 'site-location-remove');
});

test('settings sheets', async ({ samplePhone: phone }) => {
  const { page } = phone;
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Default tag/ }).click();
  await saveScreenshots(phone, 'settings-default-tag');

  await pressSheetButton(page, 'Close');
  await getButton(page, 'Free up space').click();
  await saveScreenshots(phone, 'settings-free-up-space-signed-out');
});

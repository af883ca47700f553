import { createEmail } from '../support/account';
import { fillBusinessDetails, openBusinessDetails, pickLogo } from '../support/businessDetails';
import { addPhotos } from '../support/camera';
import { getButton } from '../support/controls';
import { duplicatePhoto, executeSql } from '../support/database';
import { createExportFile, openExport, pauseResizing } from '../support/export';
import { expect, test } from '../support/fixtures';
import { createJob, getPhotoTiles, openFolder } from '../support/folders';
import { NARROW_VIEWPORT, saveScreenshots } from '../support/screenshots';

test('export', async ({ samplePhone: phone }) => {
  const { page } = phone;
  await openFolder(page, 'Kitchen Refit');
  await openExport(page);
  await saveScreenshots(phone, 'export-pdf');

  await page.getByRole('switch', { name: 'Include coordinates' }).click();
  await phone.setState({ isDiskFull: true });
  await page.getByRole('button', { name: 'Create PDF' }).click();
  await page.getByText(/enough free storage/).waitFor();
  await page.getByText(/in their watermarks/).scrollIntoViewIfNeeded();
  await saveScreenshots(phone, 'export-storage-full');
  await phone.setState({ isDiskFull: false });

  const resumeResizing = await pauseResizing(page);
  await page.getByRole('button', { name: 'Create PDF' }).click();
  await saveScreenshots(phone, 'export-progress');
  await getButton(page, 'Back').click();
  await saveScreenshots(phone, 'export-stop');
  await resumeResizing();
  await phone.receiveSharedFiles();
  await saveScreenshots(phone, 'export-result');

  await page.getByRole('button', { name: 'Change options' }).click();
  await page.getByRole('radio', { name: 'ZIP of originals' }).click();
  await page.getByRole('switch', { name: /^Add evidence list/ }).click();
  await saveScreenshots(phone, 'export-zip');
});

test('export with cloud-only photos, on a small phone', async ({
  phone: firstPhone,
  openPhone,
}) => {
  const email = createEmail();
  const name = 'Harbour View Apartments, Block C, Flat 12 – bathroom and kitchen refurbishment';
  await firstPhone.signIn(email, 'Sam Reyes');
  await createJob(firstPhone.page, name);
  await addPhotos(firstPhone, 2);
  const phone = await openPhone('second', { cameraScene: 'kitchen-after' });
  await phone.signIn(email, 'Sam Reyes');
  await openFolder(phone.page, name);
  await addPhotos(phone, 1);
  await expect(getPhotoTiles(phone.page)).toHaveCount(3);
  await phone.page.setViewportSize(NARROW_VIEWPORT);
  await openExport(phone.page);
  await phone.page.getByText(/will be downloaded first/).scrollIntoViewIfNeeded();
  await saveScreenshots(phone, 'export-cloud-only');

  await phone.setState({ connectionType: 'offline' });
  await saveScreenshots(phone, 'export-offline');
  await createExportFile(phone, 'PDF');
  await saveScreenshots(phone, 'export-skipped');
});

test('export limits', async ({ phone }) => {
  await createJob(phone.page, 'Kitchen Refit');
  await addPhotos(phone, 1);
  for (const name of ['export-large', 'export-too-large']) {
    await duplicatePhoto(phone, 259);
    await openFolder(phone.page, 'Kitchen Refit');
    await openExport(phone.page);
    await saveScreenshots(phone, name);
  }

  for (const [name, statement] of [
    ['export-empty', 'DELETE FROM photos'],
    ['export-owner-only', "UPDATE folders SET owner_id = 'another-user'"],
  ]) {
    await phone.launchApp();
    await openFolder(phone.page, 'Kitchen Refit');
    await addPhotos(phone, 1);
    await openExport(phone.page);
    await openBusinessDetails(phone.page);
    await executeSql(phone, [statement]);
    // Only a commit of the app's own makes the Export screen read the changed rows.
    await phone.page.getByRole('textbox', { name: 'Business name' }).fill(name);
    await getButton(phone.page, 'Save').click();
    await phone.page.getByRole('button', { name: 'Back to folder' }).waitFor();
    await expect(phone.page.getByRole('alert')).toBeHidden();
    await saveScreenshots(phone, name);
  }
});

test('business details', async ({ phone }) => {
  const { page } = phone;
  await createJob(page, 'Kitchen Refit');
  await addPhotos(phone, 1);
  await openExport(page);
  await openBusinessDetails(page);
  await saveScreenshots(phone, 'business-empty');

  await pickLogo(page);
  await page.getByRole('img', { name: 'Your logo' }).waitFor();
  await fillBusinessDetails(page);
  await saveScreenshots(phone, 'business-filled');

  await pickLogo(page, 'package.json');
  await page.getByRole('textbox', { name: 'E-mail' }).fill('sam@example');
  await getButton(page, 'Save').click();
  await page.setViewportSize({ ...NARROW_VIEWPORT, height: 844 });
  await saveScreenshots(phone, 'business-errors');
});

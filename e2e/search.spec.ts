import { getActiveFolderButton, openCamera } from './support/camera';
import { expect, test } from './support/fixtures';
import {
  chooseFolderOption,
  createJob,
  createSubfolder,
  expectOpenFolder,
  getFolderButton,
  openFolder,
  returnToJobs,
} from './support/folders';

test('search opens a subfolder by part of its name, without accents', async ({
  phone: { page },
}) => {
  await createJob(page, 'Casa Ruiz');
  await createSubfolder(page, 'Baño principal');
  await returnToJobs(page);

  await page.getByRole('searchbox').fill('BANO PRI');
  const result = getFolderButton(page, 'Baño principal');
  await expect(result).toContainText('Casa Ruiz');
  await result.click();

  await expectOpenFolder(page, 'Baño principal');
});

test('search opens a photo by part of its note', async ({ samplePhone: { page } }) => {
  await page.getByRole('searchbox').fill('pressure TEST');

  await page.getByRole('button', { name: 'New lever valves fitted' }).click();

  await expect(page.getByText('2 of 8')).toBeVisible();
});

test("the camera's picker finds a subfolder of another job", async ({ samplePhone: { page } }) => {
  await openCamera(page);
  await getActiveFolderButton(page).click();

  await page.getByRole('searchbox').fill('bath');
  await expect(page.getByRole('radio')).toHaveCount(1);
  await page.getByRole('radio').click();

  await expect(getActiveFolderButton(page)).toHaveText(/^Bathroom.*Harbour View/);
});

test("one tap on the on-site card opens that job's camera", async ({ samplePhone: { page } }) => {
  await page.getByRole('button', { name: "You're on site" }).click();

  await expect(getActiveFolderButton(page)).toHaveText('Auto: Kitchen Refit');
});

test('the on-site card goes when the user leaves the site', async ({ samplePhone }) => {
  const card = samplePhone.page.getByText("You're on site");
  await expect(card).toBeVisible();

  await samplePhone.setState({ coordinates: { lat: 52, lng: -1 } });

  await expect(card).toBeHidden();
});

test('an archived job leaves the list and auto-folder', async ({ samplePhone: { page } }) => {
  await openFolder(page, 'Kitchen Refit');

  await chooseFolderOption(page, 'Archive');
  await returnToJobs(page);

  await expect(page.getByRole('button', { name: 'Archived (1)' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Kitchen Refit' })).toHaveCount(0);
  await openCamera(page);
  await expect(page.getByText("from this job's site")).toBeVisible();
  await expect(getActiveFolderButton(page)).toHaveText('14 Alder Road – deck');
});

test('an archived job is found by search and restored', async ({ phone }) => {
  const { page } = phone;
  await createJob(page, 'Mill Lane fence');
  await chooseFolderOption(page, 'Archive');
  await expect(page.getByText('Archived on this phone')).toBeVisible();
  await phone.launchApp();

  await page.getByRole('searchbox').fill('fence');
  await expect(getFolderButton(page, 'Mill Lane fence')).toContainText('Archived');
  await openFolder(page, 'Mill Lane fence');
  await page.getByRole('button', { name: 'Restore' }).click();
  await returnToJobs(page);
  await page.getByRole('button', { name: 'Clear search' }).click();

  await expect(page.getByRole('heading', { name: 'Most recent first' })).toBeVisible();
  await expect(getFolderButton(page, 'Mill Lane fence')).toBeVisible();
});

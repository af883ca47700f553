import type { Page } from '@playwright/test';

import { listPdfImages, readPdfPages } from '../dev/testing/readPdf';
import { expectNoAxeViolations } from './support/accessibility';
import { createEmail } from './support/account';
import { fillBusinessDetails, openBusinessDetails, pickLogo } from './support/businessDetails';
import { addPhotos } from './support/camera';
import { getButton, openTab } from './support/controls';
import { createExportFile, openExport } from './support/export';
import { expect, test } from './support/fixtures';
import { createJob } from './support/folders';

async function openFromSettings(page: Page) {
  await openTab(page, 'Settings');
  await openBusinessDetails(page);
}

/** Ends on the folder list. */
async function saveBusinessDetails(page: Page) {
  await pickLogo(page);
  await expect(page.getByRole('img', { name: 'Your logo' })).toBeVisible();
  await fillBusinessDetails(page);
  await getButton(page, 'Save').click();
  await openTab(page, 'Jobs');
}

test.beforeEach(({ phone }) => openFromSettings(phone.page));

test('a report starts with the details and the logo, without an account', async ({ phone }) => {
  await saveBusinessDetails(phone.page);
  await createJob(phone.page, 'Kitchen Refit');
  await addPhotos(phone, 1);
  await openExport(phone.page);

  const { bytes } = await createExportFile(phone, 'PDF');

  expect(readPdfPages(bytes)[0]).toMatch(/^Reyes Kitchens 0117 496 0123 · sam@example\.com/);
  expect(listPdfImages(bytes, 1)).toHaveLength(2);
});

test('a share page shows the name and the logo that were saved before sign-in', async ({
  phone,
  page: browserPage,
}) => {
  const { page } = phone;
  await saveBusinessDetails(page);
  await phone.signIn(createEmail(), 'Sam Reyes');
  await createJob(page, 'Kitchen Refit');
  await page.getByRole('button', { name: 'Share link' }).click();
  await page.getByRole('button', { name: 'Create link' }).click();
  await page.getByRole('button', { name: /^Copy/ }).click();

  await expect(async () => {
    await browserPage.goto((await phone.getRecord('copiedTexts'))[0]);
    expect(await browserPage.getByRole('img', { name: /logo/i }).count()).toBe(1);
  }).toPass();
  await expect(browserPage.getByText('Reyes Kitchens', { exact: true })).toBeVisible();
});

test('a new phone gets the details back', async ({ phone, openPhone }) => {
  const email = createEmail();
  await phone.signIn(email, 'Sam Reyes');
  const lastRequest = phone.page.waitForResponse((response) =>
    Boolean(response.request().postData()?.includes('businessEmail')),
  );
  await saveBusinessDetails(phone.page);
  await lastRequest;

  const newPhone = await openPhone('new');
  await newPhone.signIn(email, 'Sam Reyes');
  await openFromSettings(newPhone.page);

  await expect(newPhone.page.getByRole('textbox', { name: 'Phone' })).toHaveValue('0117 496 0123');
  await expect(newPhone.page.getByRole('img', { name: 'Your logo' })).toBeVisible();
});

test('a file that is no image is refused with a reason', async ({ phone: { page } }) => {
  await pickLogo(page, 'package.json');

  await expect(page.getByText(/damaged or isn't a picture/)).toBeVisible();
});

test('an invalid address is explained beside its field', async ({ phone: { page } }) => {
  await page.getByRole('textbox', { name: 'E-mail' }).fill('sam@example');

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText('e-mail address');
  await expectNoAxeViolations(page);
});

test('leaving with unsaved text asks first', async ({ phone: { page } }) => {
  await fillBusinessDetails(page);

  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

import { devices, type Locator, type Page } from '@playwright/test';

import { expectNoAxeViolations } from './support/accessibility';
import { signInNewUser } from './support/account';
import { createJobWithPhotos } from './support/camera';
import { getButton, getRadio, pressSheetButton } from './support/controls';
import { SERVER_URL } from './support/environment';
import { expect, test as baseTest } from './support/fixtures';
import { JOB_NAME, openFolder, returnToJobs } from './support/folders';
import type { Phone } from './support/Phone';
import { PHOTO_FILE_URL, QUOTA_REFUSAL, waitForBackup } from './support/sync';
import { createLink, openNewTeam } from './support/team';

/** `desktopPage` shares no storage with the phones. */
const test = baseTest.extend<{ desktopPage: Page }>({
  desktopPage: async ({ browser }, provide) => {
    const context = await browser.newContext(devices['Desktop Chrome']);
    await provide(await context.newPage());
    await context.close();
  },
});

function getSharedPhotos(page: Page): Locator {
  return page.getByRole('list', { name: 'Photos' }).getByRole('link');
}

/** Resolves to the URL of a 7-day link. */
async function shareJobWithTwoPhotos(phone: Phone) {
  await signInNewUser(phone);
  await createJobWithPhotos(phone, ['Before', 'kitchen-before'], ['After', 'kitchen-after']);
  await returnToJobs(phone.page);
  await waitForBackup(phone.page);
  await openFolder(phone.page, JOB_NAME);
  await getButton(phone.page, 'Share link').click();
  await getRadio(phone.page, '7 days').click();
  return createLink(phone);
}

async function revokeLink(page: Page) {
  await getButton(page, 'Revoke').click();
  await pressSheetButton(page, 'Revoke');
  await expect(page.getByText('Link revoked')).toBeVisible();
}

async function expectAccessibleInBothSchemes(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectNoAxeViolations(page);
  }
}

test('acceptance 10: a link shows the photos in a browser until it is revoked', async ({
  phone,
  desktopPage,
}) => {
  const url = await shareJobWithTwoPhotos(phone);
  await expect(phone.page.getByText('Expires in 7 days')).toBeVisible();

  await desktopPage.goto(url);
  const images = getSharedPhotos(desktopPage).getByRole('img');
  await expect(desktopPage.getByRole('heading', { name: JOB_NAME })).toBeVisible();
  await expect(images).toHaveCount(2);
  await expect(images.first()).toHaveJSProperty('naturalHeight', 400);

  await revokeLink(phone.page);
  const response = await desktopPage.reload();
  expect(response?.status()).toBe(410);
  await expect(desktopPage.getByRole('heading')).toHaveText('This link is no longer available');
});

test('the lightbox works by keyboard', async ({ phone, desktopPage: page }) => {
  await page.goto(await shareJobWithTwoPhotos(phone));
  const tiles = getSharedPhotos(page);
  const firstName = (await tiles.first().getByRole('img').getAttribute('alt')) ?? '';
  const secondName = (await tiles.last().getByRole('img').getAttribute('alt')) ?? '';
  const shownPhoto = page.getByRole('dialog').getByRole('img', { name: /^JOB_/ });

  await tiles.first().press('Enter');
  await expect(shownPhoto).toHaveAccessibleName(firstName);

  await page.keyboard.press('ArrowRight');
  await expect(shownPhoto).toHaveAccessibleName(secondName);

  await page.keyboard.press('ArrowLeft');
  await expect(shownPhoto).toHaveAccessibleName(firstName);

  await page.keyboard.press('Escape');
  await expect(shownPhoto).toBeHidden();
  await expect(tiles.first()).toBeFocused();
});

test('the links screen and the pages under a link pass axe', async ({
  phone,
  desktopPage: page,
}) => {
  await page.goto(await shareJobWithTwoPhotos(phone));
  await expectNoAxeViolations(phone.page);
  await expectAccessibleInBothSchemes(page);

  await getSharedPhotos(page).first().click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessibleInBothSchemes(page);

  await revokeLink(phone.page);
  await page.reload();
  await expectAccessibleInBothSchemes(page);
});

test("the server's home page passes axe", async ({ desktopPage: page }) => {
  await page.goto(SERVER_URL);

  await expect(page.getByText(SERVER_URL)).toBeVisible();
  await expectAccessibleInBothSchemes(page);
});

test('the page of a link without photos passes axe', async ({ phone, desktopPage: page }) => {
  await openNewTeam(phone);

  await page.goto(await createLink(phone));

  await expectAccessibleInBothSchemes(page);
});

test('"Send" hands the link to the share sheet', async ({ phone }) => {
  const { page } = phone;
  await openNewTeam(phone);
  await getRadio(page, 'Never expires').click();
  const url = await createLink(phone);

  await page.getByRole('group', { name: 'Never expires' }).getByText('Send').click();

  await expect.poll(() => phone.getRecord('sharedTexts')).toEqual([url]);
});

test('the links section counts the photos that are not uploaded', async ({ phone }) => {
  const { page } = phone;
  await signInNewUser(phone);
  await page.route(PHOTO_FILE_URL, (route) => route.fulfill(QUOTA_REFUSAL));
  await createJobWithPhotos(phone, 'None');

  await getButton(page, 'Share link').click();

  await expect(page.getByText("1 photo isn't uploaded yet")).toBeVisible();
});

import type { Page } from '@playwright/test';

import { waitForMail } from '../../dev/devServerClient';
import { createEmail } from '../support/account';
import { fillBusinessDetails, openBusinessDetails, pickLogo } from '../support/businessDetails';
import { getButton, openTab, pressSheetButton } from '../support/controls';
import { SERVER_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { JOB_NAME, openFolder } from '../support/folders';
import { saveStableScreenshot } from '../support/screenshots';
import { waitForBackup } from '../support/sync';
import { createLink, openNewTeam, sendInvites } from '../support/team';

const DESKTOP_VIEWPORT = { width: 1280, height: 860 };

async function savePageScreenshots(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveStableScreenshot(page, `screenshots/${name}-${colorScheme}.png`);
  }
}

test('share page', async ({ samplePhone: phone, page }) => {
  await phone.signIn(createEmail(), 'Sam Reyes');
  await openTab(phone.page, 'Settings');
  await openBusinessDetails(phone.page);
  await fillBusinessDetails(phone.page);
  await pickLogo(phone.page);
  await phone.page.getByRole('img', { name: 'Your logo' }).waitFor();
  await getButton(phone.page, 'Save').click();
  await waitForBackup(phone.page);
  await openFolder(phone.page, JOB_NAME);
  await getButton(phone.page, 'Share link').click();
  const url = await createLink(phone);
  const afterPhotoTile = page.getByRole('listitem').filter({ hasText: 'After' }).first();

  await page.goto(url);
  await savePageScreenshots(page, 'share-page');
  await afterPhotoTile.click();
  await page.getByRole('dialog').waitFor();
  await savePageScreenshots(page, 'share-page-lightbox');

  await page.setViewportSize(DESKTOP_VIEWPORT);
  await savePageScreenshots(page, 'share-page-lightbox-desktop');
  await page.goto(url);
  await savePageScreenshots(page, 'share-page-desktop');
});

test('empty and revoked links', async ({ phone, page }) => {
  await openNewTeam(phone);
  await page.goto(await createLink(phone));
  await savePageScreenshots(page, 'share-page-empty');

  await getButton(phone.page, 'Revoke').click();
  await pressSheetButton(phone.page, 'Revoke');
  await phone.page.getByText('Link revoked').waitFor();
  await page.reload();
  await savePageScreenshots(page, 'share-page-unavailable');
});

test('mails and the pages that they link to', async ({ phone, page }) => {
  const email = createEmail('dana');
  await openNewTeam(phone);

  await page.goto(SERVER_URL);
  await savePageScreenshots(page, 'server-home');
  await page.goto(`${SERVER_URL}/auth/open#token=${'a'.repeat(43)}`);
  await savePageScreenshots(page, 'server-open-app');

  // A mail needs a loopback origin to load its logo, and no CSP to keep its inline styles.
  await page.goto(`${SERVER_URL}/health`);
  await sendInvites(phone.page, email);
  await page.setContent((await waitForMail(SERVER_URL, email)).html);
  await savePageScreenshots(page, 'mail-invite');

  await page.request.post(`${SERVER_URL}/auth/request`, { data: { email } });
  await page.setContent((await waitForMail(SERVER_URL, email, 2)).html);
  await savePageScreenshots(page, 'mail-sign-in');
});

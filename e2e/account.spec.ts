import { getSignInDeepLink } from '../dev/devServerClient';
import { expectNoAxeViolations } from './support/accessibility';
import {
  createEmail,
  openAccount,
  requestMail,
  signInNewUser,
  signInWithRevokedSession,
  submitName,
  verifyEmail,
} from './support/account';
import { addPhotos, listOriginalPaths } from './support/camera';
import { getButton, openTab, pressSheetButton } from './support/controls';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { getActivityRows, waitForBackup } from './support/sync';

async function openAccountWithPhoto(phone: Phone) {
  await signInNewUser(phone);
  await addPhotos(phone, 1);
  await waitForBackup(phone.page);
  await openAccount(phone.page);
}

test('a changed name shows in Settings', async ({ phone }) => {
  const { page } = phone;
  await signInNewUser(phone);
  await openAccount(page);

  await page.getByRole('button', { name: /^Your name/ }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Dana Reyes');
  await pressSheetButton(page, 'Save');
  await getButton(page, 'Back').click();

  await expect(page.getByRole('button', { name: /^Dana Reyes/ })).toBeVisible();
});

test('signing out keeps the photos', async ({ phone }) => {
  const { page } = phone;
  await openAccountWithPhoto(phone);
  await expectNoAxeViolations(page);

  await getButton(page, 'Sign out').click();
  await pressSheetButton(page, 'Sign out');

  await expect(page.getByRole('button', { name: /^Sign in/ })).toBeVisible();
  expect(await listOriginalPaths(phone)).toHaveLength(1);
});

test("deletion shows the server's counts and keeps the phone's photos", async ({ phone }) => {
  const { page } = phone;
  await openAccountWithPhoto(phone);

  await getButton(page, 'Delete account').click();
  await expect(page.getByText('The server deletes 1 folder and 1 photo')).toBeVisible();
  await pressSheetButton(page, 'Delete account');

  await expect(page.getByText('Account deleted')).toBeVisible();
  await expect(page.getByText(/B only on this phone/)).toBeVisible();
  expect(await listOriginalPaths(phone)).toHaveLength(1);
});

test('deletion is disabled while the counts cannot be read', async ({ phone }) => {
  const { page } = phone;
  await signInNewUser(phone);
  await openAccount(page);
  await expect(page.getByText('0 photos in 0 folders')).toBeVisible();
  await phone.setState({ connectionType: 'offline' });

  await getButton(page, 'Delete account').click();

  await expect(page.getByRole('dialog').getByText('Needs connection')).toBeVisible();
  await expect(getButton(page, 'Delete account')).toBeDisabled();
});

test('after an account switch, photos upload only on "Back up"', async ({ phone }) => {
  const { page } = phone;
  await openAccountWithPhoto(phone);

  await getButton(page, 'Switch account or server').click();
  await verifyEmail(page, createEmail());
  await pressSheetButton(page, 'Switch account');
  await submitName(page, 'Sam Reyes');
  await openTab(page, 'Sync');
  await expect(page.getByText('1 photo is only on this phone')).toBeVisible();

  await getButton(page, 'Back up').click();
  await pressSheetButton(page, 'Back up');
  await expect(getActivityRows(page, 'Done')).toHaveCount(1);
});

test('a link that launches the app still asks before an account switch', async ({ phone }) => {
  const { page } = phone;
  await signInNewUser(phone);
  await openAccount(page);
  await getButton(page, 'Switch account or server').click();
  const mail = await requestMail(page, createEmail());

  await phone.launchApp({ initialUrl: getSignInDeepLink(mail) ?? '' });

  await expect(page.getByRole('dialog', { name: 'Switch to this account?' })).toBeVisible();
});

test('a declined account switch keeps the session', async ({ phone }) => {
  const { page } = phone;
  const email = await signInNewUser(phone);
  await openAccount(page);
  await getButton(page, 'Switch account or server').click();
  await verifyEmail(page, createEmail());

  await pressSheetButton(page, 'Cancel');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('button', { name: email })).toBeVisible();
});

test('a 401 shows the count not backed up, and signing in uploads them', async ({ phone }) => {
  const { page } = phone;
  const email = createEmail();
  await signInWithRevokedSession(phone, email);
  await addPhotos(phone, 2);

  await phone.setState({ connectionType: 'wifi' });
  await expect(page.getByText("2 photos aren't backed up.")).toBeVisible();

  await getButton(page, 'Sign in').click();
  await verifyEmail(page, email);
  await openTab(page, 'Sync');
  await expect(getActivityRows(page, 'Done')).toHaveCount(2);
});

test('continuing without an account dismisses the 401 banner', async ({ phone }) => {
  const { page } = phone;
  await signInWithRevokedSession(phone, createEmail());
  await phone.setState({ connectionType: 'wifi' });

  await getButton(page, 'Sign in').click();
  await getButton(page, 'Continue without an account').click();

  await expect(page.getByRole('heading', { name: 'Jobs' })).toBeVisible();
  await expect(page.getByText("You've been signed out")).toHaveCount(0);
});

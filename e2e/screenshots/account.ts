import { getSignInDeepLink } from '../../dev/devServerClient';
import {
  createEmail,
  openAccount,
  openSignIn,
  requestMail,
  signInWithRevokedSession,
  submitEmail,
  submitName,
  verifyEmail,
} from '../support/account';
import { addPhotos } from '../support/camera';
import { getButton, getRadio, openTab, pressSheetButton } from '../support/controls';
import { test } from '../support/fixtures';
import { saveNarrowScreenshot, saveScreenshots } from '../support/screenshots';
import { PHOTO_FILE_URL, QUOTA_REFUSAL, waitForBackup } from '../support/sync';

test('sign-in', async ({ phone }) => {
  const { page } = phone;
  await openSignIn(page);
  await saveScreenshots(phone, 'sign-in');
  await saveNarrowScreenshot(phone, 'sign-in');

  await page.getByRole('button', { name: /^Server:/ }).click();
  await submitEmail(page, 'sam@example');
  await saveScreenshots(phone, 'sign-in-server-and-error');

  await phone.setState({ connectionType: 'offline' });
  await submitEmail(page, 'sam@example.com');
  await saveScreenshots(phone, 'sign-in-offline');

  await phone.setState({ connectionType: 'wifi' });
  const mail = await requestMail(page, createEmail());
  await saveScreenshots(phone, 'sign-in-code');

  await phone.openUrl(`jobroll://sign-in?token=${'a'.repeat(43)}`);
  await page.getByText('This link has expired').waitFor();
  await saveScreenshots(phone, 'sign-in-expired-link');
  await saveNarrowScreenshot(phone, 'sign-in-expired-link');

  await page.route('**/auth/verify', async (route) => {
    await page.screenshot({ path: 'screenshots/sign-in-verifying.png' });
    await route.continue();
  });
  await phone.openUrl(getSignInDeepLink(mail) ?? '');
  await page.getByText("What's your name?").waitFor();
  await saveScreenshots(phone, 'sign-in-name');
});

test('settings and account', async ({ samplePhone: phone }) => {
  const { page } = phone;
  await openTab(page, 'Settings');
  await saveScreenshots(phone, 'settings-signed-out');

  await phone.signIn(createEmail(), 'Sam Reyes');
  await waitForBackup(page);
  await page.route(PHOTO_FILE_URL, (route) => route.fulfill(QUOTA_REFUSAL));
  await addPhotos(phone, 2);
  await openTab(page, 'Settings');
  await saveScreenshots(phone, 'settings');
  await saveNarrowScreenshot(phone, 'settings');

  await getButton(page, 'Free up space').click();
  await getRadio(page, 'Any age').click();
  await saveScreenshots(phone, 'settings-free-up-space');

  await pressSheetButton(page, 'Cancel');
  await getButton(page, 'Privacy').click();
  await saveScreenshots(phone, 'settings-privacy');

  await pressSheetButton(page, 'Done');
  await openAccount(page);
  await page.getByText(/ used$/).waitFor();
  await saveScreenshots(phone, 'account');

  await page.getByRole('button', { name: /^Your name/ }).click();
  await saveScreenshots(phone, 'account-name');

  await pressSheetButton(page, 'Cancel');
  await getButton(page, 'Sign out').click();
  await saveScreenshots(phone, 'account-sign-out');

  await pressSheetButton(page, 'Cancel');
  await page.getByRole('button', { name: /^Sign out other phones/ }).click();
  await saveScreenshots(phone, 'account-sign-out-others');

  await pressSheetButton(page, 'Cancel');
  await getButton(page, 'Delete account').click();
  await page.getByText('The server deletes').waitFor();
  await saveScreenshots(phone, 'account-delete');

  await pressSheetButton(page, 'Cancel');
  await getButton(page, 'Switch account or server').click();
  await verifyEmail(page, createEmail('lee'));
  await page.getByRole('dialog', { name: 'Switch to this account?' }).waitFor();
  await saveScreenshots(phone, 'account-switch');
});

test('expired session', async ({ phone }) => {
  const { page } = phone;
  await signInWithRevokedSession(phone, createEmail());
  await addPhotos(phone, 2);
  await phone.setState({ connectionType: 'wifi' });
  await page.getByText("2 photos aren't backed up").waitFor();
  await saveScreenshots(phone, 'folder-list-session-expired');

  await getButton(page, 'Sign in').click();
  await verifyEmail(page, createEmail('lee'));
  await pressSheetButton(page, 'Switch account');
  await submitName(page, 'Lee Park');
  await openTab(page, 'Sync');
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await saveScreenshots(phone, 'sync-local-photos');

  await page.getByRole('checkbox', { name: '0 Failed' }).click();
  await saveScreenshots(phone, 'sync-filter-empty');

  await getButton(page, 'Back up').click();
  await saveScreenshots(phone, 'sync-back-up');
});

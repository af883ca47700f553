import type { Page } from '@playwright/test';

import { getSignInCode, getSignInDeepLink, waitForMail } from '../dev/devServerClient';
import { expectNoAxeViolations } from './support/accessibility';
import {
  createEmail,
  openSignIn,
  requestMail,
  submitCode,
  submitEmail,
  submitName,
  verifyEmail,
} from './support/account';
import { getButton } from './support/controls';
import { SERVER_URL } from './support/environment';
import { expect, test } from './support/fixtures';

const NAME_HEADING = { name: "What's your name?" };

async function requestDeepLink(page: Page, email: string) {
  return getSignInDeepLink(await requestMail(page, email)) ?? '';
}

test('a first sign-in by code asks for a name and ends on the folder list', async ({ phone }) => {
  const { page } = phone;
  const email = createEmail();
  await openSignIn(page);
  await expectNoAxeViolations(page);

  await verifyEmail(page, email);
  await submitName(page, 'Sam Reyes');

  await expect(page.getByText(`Signed in as ${email}`)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Jobs' })).toBeVisible();
});

test("the mail's web page signs in the running app", async ({ phone, page: browserPage }) => {
  const { page } = phone;
  await getButton(page, 'Invited to a job? Sign in').click();
  const mail = await requestMail(page, createEmail());
  await getButton(page, 'Close').click();
  await browserPage.goto(/http\S+/.exec(mail.text)?.[0] ?? '');
  await expectNoAxeViolations(browserPage);

  const appLink = browserPage.getByRole('link', { name: 'Open Jobroll' });
  await phone.openUrl((await appLink.getAttribute('href')) ?? '');

  await expect(page.getByRole('heading', NAME_HEADING)).toBeVisible();
});

test('a link that launches the app signs in', async ({ phone }) => {
  const { page } = phone;
  await openSignIn(page);
  const initialUrl = await requestDeepLink(page, createEmail());

  await phone.launchApp({ initialUrl });

  await expect(page.getByRole('heading', NAME_HEADING)).toBeVisible();
});

test('after an invalid link, a new mail signs in', async ({ phone }) => {
  const { page } = phone;
  const email = createEmail();
  await openSignIn(page);
  await requestMail(page, email);
  await phone.openUrl(`jobroll://sign-in?token=${'a'.repeat(43)}`);
  await expect(page.getByText('This link has expired or has been used.')).toBeVisible();
  await expectNoAxeViolations(page);

  await getButton(page, 'Send a new e-mail').click();
  await expect(page.getByText('New e-mail sent')).toBeVisible();
  await submitCode(page, getSignInCode(await waitForMail(SERVER_URL, email, 2)));

  await expect(page.getByRole('heading', NAME_HEADING)).toBeVisible();
});

test('a link for another address is refused', async ({ phone }) => {
  const { page } = phone;
  const email = createEmail();
  await openSignIn(page);
  const foreignLink = await requestDeepLink(page, createEmail('stranger'));
  await getButton(page, 'Use another address').click();
  await requestMail(page, email);

  await phone.openUrl(foreignLink);

  await expect(page.getByText(`another account. Use the one sent to ${email}.`)).toBeVisible();
});

test('a link that this phone did not request is refused', async ({ phone }) => {
  await phone.launchApp({ initialUrl: 'jobroll://sign-in?token=unrequested' });

  await expect(phone.page.getByText("This link wasn't asked for on this phone.")).toBeVisible();
});

test('an incomplete or wrong code is explained', async ({ phone }) => {
  const { page } = phone;
  await openSignIn(page);
  await requestMail(page, createEmail());

  await submitCode(page, '2222');
  await expect(page.getByRole('alert')).toHaveText('The code has 8 letters and numbers.');

  await submitCode(page, '2222-2222');
  await expect(page.getByRole('alert')).toContainText('That code is wrong or has expired.');
});

test('a mistyped server address can be corrected', async ({ phone }) => {
  const { page } = phone;
  const serverField = page.getByRole('textbox', { name: 'Server address' });
  await openSignIn(page);
  await page.getByRole('button', { name: /^Server:/ }).click();
  await serverField.fill('sam@example.com');
  await submitEmail(page, createEmail());
  await expect(page.getByRole('alert')).toContainText("Enter the server's address");

  await serverField.fill(` ${new URL(SERVER_URL).host}/ `);
  await submitEmail(page, createEmail());

  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
});

test('offline, sign-in shows "Needs connection" and keeps the address', async ({ phone }) => {
  const { page } = phone;
  await phone.setState({ connectionType: 'offline' });
  await openSignIn(page);

  await submitEmail(page, 'sam@example.com');

  await expect(page.getByText('Needs connection')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue('sam@example.com');
});

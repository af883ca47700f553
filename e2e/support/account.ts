import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { getSignInCode, listMails, type Mail, waitForMail } from '../../dev/devServerClient';
import { getButton, openTab } from './controls';
import { SERVER_URL } from './environment';
import type { Phone } from './Phone';

/** Tests share the server, so each address is unique. */
export function createEmail(name = 'sam'): string {
  return `${name}.${randomUUID().slice(0, 6)}@example.com`;
}

export async function openSignIn(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Sign in/ }).click();
}

export async function openAccount(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: '@example.com' }).click();
}

export async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await getButton(page, 'E-mail me a sign-in link').click();
}

/** Starts on the sign-in screen and ends on "Check your e-mail". */
export async function requestMail(page: Page, email: string): Promise<Mail> {
  const previousMails = await listMails(SERVER_URL, email);
  await submitEmail(page, email);
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  return waitForMail(SERVER_URL, email, previousMails.length + 1);
}

export async function submitCode(page: Page, code: string | null): Promise<void> {
  await page.getByRole('textbox', { name: 'Code' }).fill(code ?? '');
  await getButton(page, 'Sign in').click();
}

export async function verifyEmail(page: Page, email: string): Promise<void> {
  await submitCode(page, getSignInCode(await requestMail(page, email)));
}

export async function submitName(page: Page, name: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await getButton(page, 'Continue').click();
}

/** Signs in, then ends the session on the server. The phone is left offline and does not know. */
export async function signInWithRevokedSession(phone: Phone, email: string): Promise<void> {
  const pullRequest = phone.page.waitForRequest(`${SERVER_URL}/sync*`);
  await phone.signIn(email, 'Sam Reyes');
  const { authorization = '' } = (await pullRequest).headers();
  await phone.setState({ connectionType: 'offline' });
  await phone.page.request.delete(`${SERVER_URL}/auth/session`, {
    headers: { authorization },
    failOnStatusCode: true,
  });
}

/** Resolves to the account's address. */
export async function signInNewUser(phone: Phone): Promise<string> {
  const email = createEmail();
  await phone.signIn(email, 'Dana Moss');
  return email;
}

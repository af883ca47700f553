import { expect, type Locator, type Page } from '@playwright/test';

import { createEmail } from './account';
import { getButton, pressSheetButton } from './controls';
import { createJob, getFolderButton, JOB_NAME } from './folders';
import type { Phone } from './Phone';

export function getInviteField(page: Page): Locator {
  return page.getByRole('textbox', { name: 'E-mail addresses to invite' });
}

export function getInviteCard(page: Page): Locator {
  return page.getByRole('group', { name: `Invite to ${JOB_NAME}` });
}

/** Signs in as Sam Reyes, and ends on the "Team and share" screen of a new job. */
export async function openNewTeam(owner: Phone): Promise<void> {
  await owner.signIn(createEmail(), 'Sam Reyes');
  await createJob(owner.page, JOB_NAME);
  await getButton(owner.page, 'Invite').click();
}

export async function sendInvites(page: Page, input: string): Promise<void> {
  await getInviteField(page).fill(input);
  await getButton(page, 'Invite').click();
}

/** Signs `crew` in as Dana Moss, and resolves to that address when the invite has arrived. */
export async function inviteCrew(owner: Phone, crew: Phone): Promise<string> {
  const email = createEmail('dana');
  await crew.signIn(email, 'Dana Moss');
  await sendInvites(owner.page, email);
  await expect(getInviteCard(crew.page)).toBeVisible();
  return email;
}

export async function acceptInvite(page: Page): Promise<void> {
  await getButton(page, 'Accept').click();
  await expect(getFolderButton(page, JOB_NAME)).toBeVisible();
}

/** Leaves `owner` on "Team and share" and `crew` on the folder list. */
export async function createSharedJob(owner: Phone, crew: Phone): Promise<void> {
  await openNewTeam(owner);
  await inviteCrew(owner, crew);
  await acceptInvite(crew.page);
}

export async function removeCrew(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Dana Moss/ }).click();
  await pressSheetButton(page, 'Remove from this folder');
  await pressSheetButton(page, 'Remove');
  await expect(page.getByText('Dana Moss was removed')).toBeVisible();
}

/** Starts on "Team and share" with no links, and resolves to the copied URL. */
export async function createLink(phone: Phone): Promise<string> {
  await getButton(phone.page, 'Create link').click();
  await getButton(phone.page, 'Copy').click();
  const [url = ''] = await phone.getRecord('copiedTexts');
  return url;
}

import { expect, type Locator, type Page } from '@playwright/test';

import { signInNewUser } from './account';
import { createJobWithPhotos, listOriginalPaths } from './camera';
import { getButton } from './controls';
import { getPhotoTiles } from './folders';
import type { Phone } from './Phone';

/** The viewer's current photo, or both photos in Compare. */
export function getShownPhoto(page: Page): Locator {
  return page.getByRole('img', { name: /^(Before|After|Untagged) photo,/ });
}

export function getMarkupCanvas(page: Page): Locator {
  return page.getByRole('img', { name: /^Photo with/ });
}

/** `index` counts from the open folder's newest photo. */
export async function openPhoto(page: Page, index = 0): Promise<void> {
  await getPhotoTiles(page).nth(index).click();
  await expect(getShownPhoto(page)).toBeVisible();
}

export async function closeViewer(page: Page): Promise<void> {
  await getButton(page, 'Back').click();
  await expect(page.getByText('Mark up')).toHaveCount(0);
}

export async function deleteShownPhoto(page: Page, scopeName: string): Promise<void> {
  await getButton(page, 'Delete').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio', { name: new RegExp(`^${scopeName}`) }).click();
  await sheet.getByRole('button').last().click();
  await expect(sheet).toBeHidden();
}

/** Ends in the viewer, on a photo that was just deleted from the device. */
export async function createCloudOnlyPhoto(phone: Phone): Promise<void> {
  await signInNewUser(phone);
  await createJobWithPhotos(phone, ['After', 'pipes-after']);
  await openPhoto(phone.page);
  await expect(phone.page.getByText('Synced')).toBeVisible();
  await deleteShownPhoto(phone.page, 'This device only');
  await expect.poll(() => listOriginalPaths(phone)).toEqual([]);
}

/** Starts in the viewer and ends in Compare. */
export async function pairWithCandidate(page: Page, index = 0): Promise<void> {
  await getButton(page, 'Compare').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: / photo,/ })
    .nth(index)
    .click();
  await expect(page.getByRole('slider')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
}

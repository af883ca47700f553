import { expect, type Locator, type Page } from '@playwright/test';

import type { Phone } from './Phone';

export function getShutter(page: Page): Locator {
  return page.getByRole('button', { name: 'Take photo', exact: true });
}

/** The camera's header, which names the active folder. */
export function getActiveFolderButton(page: Page): Locator {
  return page.getByRole('button', { name: /Change folder$/ });
}

export async function openCamera(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Open camera' }).click();
  await expect(getActiveFolderButton(page)).toBeVisible();
}

export async function closeCamera(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Close camera' }).click();
  await expect(page.getByTestId('camera-preview')).toHaveCount(0);
}

export async function listOriginalPaths(phone: Phone): Promise<string[]> {
  return (await phone.listFiles()).filter((path) => path.startsWith('Documents/photos/'));
}

/** Starts in the open camera, and resolves when the photos are saved. */
export async function takePhotos(phone: Phone, photoCount: number): Promise<void> {
  const expectedCount = (await listOriginalPaths(phone)).length + photoCount;
  for (let index = 0; index < photoCount; index += 1) {
    await getShutter(phone.page).click();
  }
  await expect.poll(() => listOriginalPaths(phone)).toHaveLength(expectedCount);
  await expect(phone.page.getByRole('progressbar', { name: /^Saving/ })).toHaveCount(0);
}

/** Starts in the open folder. */
export async function openSiteLocation(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Site', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Site location' })).toBeVisible();
}

import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './controls';

export const JOB_NAME = 'Kitchen Refit';

/** The tiles of the open folder's grid, newest first. */
export function getPhotoTiles(page: Page): Locator {
  return page.getByRole('button', { name: /^(Before|After|Untagged) photo,/ });
}

/** A folder's row in the list or the search results, or its card in the open folder. */
export function getFolderButton(page: Page, name: string): Locator {
  return page
    .getByRole('button')
    .filter({ has: page.getByText(name, { exact: true }), hasNotText: "You're on site" });
}

export async function expectOpenFolder(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function openFolder(page: Page, name: string): Promise<void> {
  await getFolderButton(page, name).click();
  await expectOpenFolder(page, name);
}

export async function submitFolderName(page: Page, name: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Folder name' }).fill(name);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^(Create|Save)$/ })
    .click();
}

/** Starts on the folder list and ends in the new folder. */
export async function createJob(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'New folder' }).click();
  await submitFolderName(page, name);
  await expectOpenFolder(page, name);
}

/** Stays in the open folder. */
export async function createSubfolder(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'New subfolder' }).click();
  await submitFolderName(page, name);
  await expect(getFolderButton(page, name)).toBeVisible();
}

export async function returnToJobs(page: Page): Promise<void> {
  await page.getByRole('link', { name: 'Jobs' }).click();
  await expect(page.getByRole('heading', { name: 'Jobs' })).toBeVisible();
}

export async function chooseFolderOption(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Folder options' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Selects the open folder's newest photos. */
export async function selectPhotos(page: Page, photoCount: number): Promise<void> {
  await page.getByRole('button', { name: 'Select photos' }).click();
  for (let index = 0; index < photoCount; index += 1) {
    await page.getByRole('checkbox').nth(index).check();
  }
}

/** Starts in the open folder. */
export async function openSiteLocation(page: Page): Promise<void> {
  await getButton(page, 'Site').click();
  await expect(page.getByRole('heading', { name: 'Site location' })).toBeVisible();
}

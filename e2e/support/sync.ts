import { expect, type Locator, type Page } from '@playwright/test';

import { openTab } from './account';
import { closeCamera, openCamera, takePhotos } from './camera';
import type { Phone } from './Phone';

/** The reply that makes an upload fail without a retry. */
export const QUOTA_REFUSAL = { status: 413, json: { code: 'quota_exceeded', detail: 'quota' } };

/** The photo rows of Sync activity that contain `text`. */
export function getActivityRows(page: Page, text: string): Locator {
  return page.getByRole('group', { name: /^JOB_/ }).filter({ hasText: text });
}

/** Ends on the screen where it starts. */
export async function addPhotos(phone: Phone, photoCount: number): Promise<void> {
  await openCamera(phone.page);
  // One at a time, so that each photo's processing has the whole timeout.
  for (let index = 0; index < photoCount; index += 1) {
    await takePhotos(phone, 1);
  }
  await closeCamera(phone.page);
}

/** Starts on any tab and ends on the folder list. */
export async function waitForBackup(page: Page): Promise<void> {
  await openTab(page, 'Sync');
  await expect(page.getByText('Everything is backed up')).toBeVisible();
  await openTab(page, 'Jobs');
}

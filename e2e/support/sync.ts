import { expect, type Locator, type Page } from '@playwright/test';

import { openTab } from './controls';

export const PHOTO_FILE_URL = '**/photos/*/file*';

/** The reply that makes an upload fail without a retry. */
export const QUOTA_REFUSAL = { status: 413, json: { code: 'quota_exceeded', detail: 'quota' } };

/** The photo rows of Sync activity that contain `text`. */
export function getActivityRows(page: Page, text: string): Locator {
  return page.getByRole('group', { name: /^JOB_/ }).filter({ hasText: text });
}

/** Starts on any tab and ends on the folder list. */
export async function waitForBackup(page: Page): Promise<void> {
  await openTab(page, 'Sync');
  await expect(page.getByText('Everything is backed up')).toBeVisible();
  await openTab(page, 'Jobs');
}

import type { Page } from '@playwright/test';

import { createJobWithPhotos } from './support/camera';
import { getButton } from './support/controls';
import { duplicatePhoto, executeSql } from './support/database';
import { expect, test } from './support/fixtures';
import { getPhotoTiles, JOB_NAME, openFolder } from './support/folders';
import { closeViewer } from './support/viewer';

// More than one page of the grid's query.
const COPY_COUNT = 130;

function getOldestTile(page: Page) {
  return page.getByRole('button', { name: /^Before photo,/ });
}

async function scrollToOldestTile(page: Page) {
  await getPhotoTiles(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(getOldestTile(page)).toBeInViewport({ ratio: 1, timeout: 1000 });
  }).toPass();
}

test.beforeEach(async ({ phone }) => {
  await createJobWithPhotos(phone, ['None', 'pipes-before']);
  await duplicatePhoto(phone, COPY_COUNT);
  await phone.page.getByText('1 job · 131 photos').waitFor();
  await executeSql(phone, [
    `UPDATE photos SET tag = 'before', taken_at = taken_at - 1000
      WHERE id = (SELECT min(id) FROM photos)`,
  ]);
  await openFolder(phone.page, JOB_NAME);
  await scrollToOldestTile(phone.page);
});

test('a long folder keeps its scroll position under the viewer', async ({ phone: { page } }) => {
  await getOldestTile(page).click();
  await expect(page.getByText('131 of 131')).toBeVisible();

  await closeViewer(page);

  await expect(getOldestTile(page)).toBeInViewport();
});

test('the grid follows the viewer to the last photo shown', async ({ phone: { page } }) => {
  await getOldestTile(page).click();
  for (let position = 130; position >= 105; position -= 1) {
    await getButton(page, 'Previous photo').click();
    await expect(page.getByText(`${position} of 131`)).toBeVisible();
  }
  await page.getByRole('radio', { name: 'After', exact: true }).click();

  await closeViewer(page);

  await expect(page.getByRole('button', { name: /^After photo,/ })).toBeInViewport();
});

test('starting a selection moves no photo', async ({ phone: { page } }) => {
  await page.mouse.wheel(0, -300);
  await expect(getOldestTile(page)).not.toBeInViewport();

  await getButton(page, 'Select photos').click();

  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /^Before photo,/ })).not.toBeInViewport();
});

import { readFileSync } from 'node:fs';

import { hasWatermarkText } from '../dev/testing/jpegPixels';
import { loadSkia } from '../dev/testing/wasmModules';
import { expectNoAxeViolations } from './support/accessibility';
import {
  closeCamera,
  getActiveFolderButton,
  listOriginalPaths,
  openCamera,
  takePhotos,
} from './support/camera';
import { getRadio } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  createJob,
  getPhotoTiles,
  openFolder,
  openSiteLocation,
  returnToJobs,
} from './support/folders';
import type { Phone } from './support/Phone';

/** Takes a photo at 23:30 local time, and resolves to a function that checks its watermark. */
async function takeWatermarkedPhoto(phone: Phone) {
  await phone.setState({
    cameraScene: 'deck-after',
    fixedTime: Date.parse('2026-03-10T23:30:00-07:00'),
    utcOffsetMinutes: -420,
  });
  await takePhotos(phone, 1);
  const [photoPath] = await listOriginalPaths(phone);
  const jpegs = {
    photoBytes: await phone.readFile(photoPath),
    sceneBytes: new Uint8Array(readFileSync('dev/scenes/deck-after.jpg')),
  };
  const skia = await loadSkia();
  return (...lines: string[]) => hasWatermarkText(skia, jpegs, lines);
}

test('acceptance 2: the camera picks the folder whose site the user is at', async ({ phone }) => {
  const { page } = phone;
  await createJob(page, 'Kitchen Refit');
  await openSiteLocation(page);
  await page.getByRole('button', { name: 'Use my current position' }).click();
  await page.getByRole('button', { name: 'Save site' }).click();
  await expect(page.getByText('On site · 150 m')).toBeVisible();
  await returnToJobs(page);
  await createJob(page, 'Mill Lane fence');
  await openCamera(page);
  await expect(getActiveFolderButton(page)).toHaveText('Mill Lane fence');
  await takePhotos(phone, 1);
  await closeCamera(page);
  await returnToJobs(page);

  await openCamera(page);

  await expect(getActiveFolderButton(page)).toHaveText('Auto: Kitchen Refit');
});

test('acceptance 3: the date, time and coordinates are in the saved pixels', async ({ phone }) => {
  await openCamera(phone.page);

  const hasText = await takeWatermarkedPhoto(phone);

  expect(hasText('2026-03-10 23:30', '51.45431, -2.58792')).toBe(true);
  expect(hasText('2026-03-11 23:30', '51.45431, -2.58792')).toBe(false);
  expect(hasText('2026-03-10 23:38', '51.45431, -2.58792')).toBe(false);
  expect(hasText('2026-03-10 23:30', '51.45431, -2.58793')).toBe(false);
});

test('acceptance 11: with location denied, a banner explains the "No GPS" on the photo', async ({
  openPhone,
}) => {
  const phone = await openPhone('fresh', { locationAccess: 'blocked' });
  await openCamera(phone.page);

  const hasText = await takeWatermarkedPhoto(phone);

  await expect(phone.page.getByRole('status').filter({ hasText: 'Location is off' })).toContainText(
    'Photos say “No GPS”',
  );
  expect(hasText('2026-03-10 23:30', 'No GPS')).toBe(true);
  expect(hasText('2026-03-10 23:30', 'No GAS')).toBe(false);
});

test('a tagged photo is still in its folder after a restart', async ({ phone }) => {
  const { page } = phone;
  await createJob(page, 'Kitchen Refit');
  await openCamera(page);
  await getRadio(page, 'Before').click();
  await takePhotos(phone, 1);

  await phone.launchApp();
  await openFolder(page, 'Kitchen Refit');

  await expect(getPhotoTiles(page)).toHaveAccessibleName(/^Before photo/);
});

test('a tap on the viewfinder focuses on that point', async ({ phone }) => {
  await openCamera(phone.page);

  await phone.page.getByTestId('viewfinder').click({ position: { x: 120, y: 200 } });

  await expect.poll(() => phone.getRecord('focusPoints')).toEqual([{ x: 120, y: 200 }]);
});

test('the site location and camera screens have no accessibility violations', async ({
  phone: { page },
}) => {
  await createJob(page, 'Kitchen Refit');
  await openSiteLocation(page);
  await page.getByRole('button', { name: 'Use my current position' }).click();
  await expectNoAxeViolations(page);

  await page.getByRole('button', { name: 'Save site' }).click();
  await openCamera(page);
  await expectNoAxeViolations(page);
});

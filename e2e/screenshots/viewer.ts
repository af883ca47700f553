import type { Page } from '@playwright/test';
import { writeFile } from 'node:fs/promises';

import { createJobWithPhotos, openCamera } from '../support/camera';
import { getButton, getRadio } from '../support/controls';
import { executeSql } from '../support/database';
import { test } from '../support/fixtures';
import { JOB_NAME, openFolder, selectPhotos } from '../support/folders';
import { buildLine, dragFingers } from '../support/gestures';
import type { Phone } from '../support/Phone';
import { NARROW_VIEWPORT, saveStableScreenshot } from '../support/screenshots';
import { PHOTO_FILE_URL } from '../support/sync';
import {
  closeViewer,
  createCloudOnlyPhoto,
  deleteShownPhoto,
  getMarkupCanvas,
  openPhoto,
} from '../support/viewer';

// These screens look the same in both colour schemes, so they are saved in two sizes instead.
const VIEWPORTS = [{ width: 390, height: 844 }, NARROW_VIEWPORT];

function saveScreenshot(page: Page, name: string) {
  return saveStableScreenshot(page, `screenshots/${name}-${page.viewportSize()?.width}.png`);
}

async function saveViewerAndMarkup({ page }: Phone) {
  await openFolder(page, JOB_NAME);
  await openPhoto(page, 1);
  await saveScreenshot(page, 'viewer');

  await getButton(page, 'Hide details').click();
  await saveScreenshot(page, 'viewer-full-screen');
  await getButton(page, 'Zoom in').click();
  await saveScreenshot(page, 'viewer-zoomed');
  await getButton(page, 'Show details').click();

  await page.getByRole('button', { name: 'Edit note' }).click();
  await saveScreenshot(page, 'viewer-note');
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Mark up').click();
  await dragFingers(getMarkupCanvas(page), buildLine([0.6, 0.12], [0.3, 0.3]));
  await getRadio(page, 'Circle').click();
  await getRadio(page, 'Yellow').click();
  await dragFingers(getMarkupCanvas(page), buildLine([0.33, 0.48], [0.85, 0.82]));
  await saveScreenshot(page, 'markup');
  await getButton(page, 'Close').click();
  await saveScreenshot(page, 'markup-discard');
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Send').waitFor();
  await saveScreenshot(page, 'viewer-markup');
}

async function saveCompareAndGuide(phone: Phone) {
  const { page } = phone;
  await openFolder(page, JOB_NAME);
  await openPhoto(page);
  await getButton(page, 'Compare').click();
  const candidate = page.getByRole('dialog').getByRole('button', { name: 'Before photo' }).last();
  await candidate.waitFor();
  await saveScreenshot(page, 'compare-pair');

  await candidate.click();
  await page.getByRole('slider').waitFor();
  await saveScreenshot(page, 'compare-slider');
  await getRadio(page, 'Side by side').click();
  await saveScreenshot(page, 'compare-side-by-side');
  await getRadio(page, 'Stacked').click();
  await saveScreenshot(page, 'compare-stacked');

  await getRadio(page, 'Slider').click();
  await getButton(page, 'Send as one picture').click();
  const [picture] = await phone.receiveSharedFiles();
  await writeFile('screenshots/compare-sent-picture.jpg', picture.bytes);

  await getButton(page, 'Close').click();
  await closeViewer(page);
  await phone.setState({ cameraScene: 'room-after' });
  await openCamera(page);
  await page.getByRole('switch', { name: 'Before guide' }).click();
  await page.getByText('Before 1 of 1').waitFor();
  await saveScreenshot(page, 'camera-before-guide');
}

async function saveCloudStates(phone: Phone) {
  const { page } = phone;
  await createCloudOnlyPhoto(phone);
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await saveScreenshot(page, 'viewer-cloud-only');

  await phone.setState({ connectionType: 'offline' });
  await getButton(page, 'Download').click();
  await getButton(page, 'Try again').waitFor();
  await saveScreenshot(page, 'viewer-offline');
  await getButton(page, 'Send').click();
  await page.getByText('Nothing was sent').waitFor();
  await saveScreenshot(page, 'send-failed');
  await getButton(page, 'Cancel').click();

  // A request that is never answered keeps the download running.
  await page.route(PHOTO_FILE_URL, () => undefined);
  await phone.setState({ connectionType: 'wifi' });
  await page.getByRole('progressbar').waitFor();
  await saveScreenshot(page, 'viewer-downloading');
  await getButton(page, 'Send').click();
  await page.getByText('Getting ready to send').waitFor();
  await saveScreenshot(page, 'send-progress');
  await getButton(page, 'Cancel').click();
  await closeViewer(page);
  await page.unroute(PHOTO_FILE_URL);

  await openPhoto(page);
  await page.getByText('Synced').waitFor();
  await saveScreenshot(page, 'viewer-synced');
  await getButton(page, 'Compare').click();
  await page.getByText('No Before photo to pair').waitFor();
  await saveScreenshot(page, 'compare-pair-empty');
  await getButton(page, 'Close').click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });

  await deleteShownPhoto(page, 'Cloud only');
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await saveScreenshot(page, 'viewer-local');
  await closeViewer(page);
  await selectPhotos(page, 1);
  await saveScreenshot(page, 'selection-back-up');
}

test('missing original', async ({ phone }) => {
  const { page } = phone;
  await createJobWithPhotos(phone, 'After');
  await executeSql(phone, ["UPDATE photos SET local_path = 'photos/missing.jpg'"]);
  await phone.launchApp();
  await openFolder(page, JOB_NAME);
  await openPhoto(page);
  await page.getByText("Can't open the full photo").waitFor();
  await saveScreenshot(page, 'viewer-unreadable');
});

for (const viewport of VIEWPORTS) {
  test.describe(`width ${viewport.width}`, () => {
    test.use({ viewport });
    test('viewer and markup', ({ samplePhone }) => saveViewerAndMarkup(samplePhone));
    test('compare and the Before guide', ({ samplePhone }) => saveCompareAndGuide(samplePhone));
    test('cloud states', ({ phone }) => saveCloudStates(phone));
  });
}

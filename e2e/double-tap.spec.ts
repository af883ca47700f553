import type { Locator } from '@playwright/test';

import { createJobWithPhotos } from './support/camera';
import { getButton } from './support/controls';
import { openExport } from './support/export';
import { expect, test } from './support/fixtures';
import { getPhotoTiles, selectPhotos } from './support/folders';

const FRAME_DURATION_MS = 16;

/** Taps `control`, then the same point once `nextControl` is there, on a paused clock. */
async function doubleTap(control: Locator, nextControl: Locator) {
  const { clock, mouse } = control.page();
  const box = await control.boundingBox();
  await clock.install();
  await clock.pauseAt(Date.now() + 60_000);

  await mouse.click(box.x + box.width / 2, box.y + box.height / 3);
  await expect(async () => {
    await clock.runFor(FRAME_DURATION_MS);
    await expect(nextControl).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass({ intervals: [0] });
  await mouse.click(box.x + box.width / 2, box.y + box.height / 3);

  await clock.resume();
}

// Without its animation, a sheet is under the finger at once.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.beforeEach(({ phone }) => createJobWithPhotos(phone, ['None', 'pipes-after']));

test('a double tap on Delete does not confirm the deletion', async ({ phone: { page } }) => {
  await selectPhotos(page, 1);

  await doubleTap(getButton(page, 'Delete'), getButton(page, 'Delete for good'));

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Close').click();
  await expect(getPhotoTiles(page)).toHaveCount(1);
});

test('a double tap on Create PDF does not cancel the export', async ({ phone }) => {
  await openExport(phone.page);

  await doubleTap(getButton(phone.page, 'Create PDF'), getButton(phone.page, 'Cancel'));

  expect(await phone.receiveSharedFiles()).toHaveLength(1);
});

import { createSolidJpeg, decodePixels, hasColorAt } from '../dev/testing/jpegPixels';
import { loadSkia } from '../dev/testing/wasmModules';
import { expectNoAxeViolations } from './support/accessibility';
import { createJobWithPhotos, openCamera, takePhotos } from './support/camera';
import { getButton, getRadio } from './support/controls';
import { expect, test } from './support/fixtures';
import { JOB_NAME, openFolder } from './support/folders';
import { buildLine, dragFingers } from './support/gestures';
import type { Phone } from './support/Phone';
import { deleteShownPhoto, getShownPhoto, openPhoto, pairWithCandidate } from './support/viewer';

/** Ends in Compare, opened from the After photo. */
async function createPair(phone: Phone) {
  await createJobWithPhotos(phone, 'Before', 'After');
  await openPhoto(phone.page);
  await pairWithCandidate(phone.page);
}

test('the Before guide pairs each shot and moves to the next Before photo', async ({ phone }) => {
  const { page } = phone;
  await createJobWithPhotos(phone, 'Before', 'Before');
  await openCamera(page);

  await page.getByRole('switch', { name: 'Before guide' }).click();
  await expect(page.getByText('Before 1 of 2')).toBeVisible();
  await expect(page.getByTestId('before-guide')).toBeVisible();
  await expectNoAxeViolations(page);
  await takePhotos(phone, 1);
  await expect(page.getByText('Before 1 of 1')).toBeVisible();
  await takePhotos(phone, 1);
  await expect(page.getByText('No Before photos left to match')).toBeVisible();

  await phone.launchApp();
  await openFolder(page, JOB_NAME);
  await openPhoto(page);
  await getButton(page, 'Compare').click();
  await expect(page.getByRole('slider')).toBeVisible();
});

test('the slider follows a drag', async ({ phone }) => {
  await createPair(phone);
  const slider = phone.page.getByRole('slider');

  await dragFingers(slider, buildLine([0.5, 0.5], [0.8, 0.5]));

  await expect(slider).toHaveAttribute('aria-valuenow', '80');
  await expectNoAxeViolations(phone.page);
});

test('pairing two untagged photos tags them', async ({ phone }) => {
  const { page } = phone;
  await createJobWithPhotos(phone, 'None', 'None');
  await openPhoto(page, 1);

  await getButton(page, 'Compare').click();
  await getButton(page, 'This is the Before').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Untagged photo' }).click();
  await getButton(page, 'Close').click();

  await expect(getShownPhoto(page)).toHaveAccessibleName(/^Before/);
  await getButton(page, 'Previous photo').click();
  await expect(getShownPhoto(page)).toHaveAccessibleName(/^After/);
});

test('an unpaired Before photo can be picked again', async ({ phone }) => {
  const { page } = phone;
  await createPair(phone);

  await getButton(page, 'Unpair').click();
  await getButton(page, 'Compare').click();

  await expect(
    page.getByRole('dialog').getByRole('button', { name: 'Before photo' }),
  ).toBeVisible();
});

test('a photo whose other half is deleted is unpaired', async ({ phone }) => {
  const { page } = phone;
  await createPair(phone);
  await getButton(page, 'Close').click();

  await deleteShownPhoto(page, 'Both');
  await expect(getShownPhoto(page)).toHaveAccessibleName(/^Before/);
  await getButton(page, 'Compare').click();

  await expect(page.getByText('No After photo to pair')).toBeVisible();
});

test('"Send as one picture" shares both photos in the chosen layout', async ({ phone }) => {
  const { page } = phone;
  const skia = await loadSkia();
  const [red, blue] = ['red', 'blue'].map((color) =>
    createSolidJpeg(skia, { width: 600, height: 800 }, color),
  );
  await createJobWithPhotos(phone, ['Before', red], ['After', blue]);
  await openPhoto(page);
  await pairWithCandidate(page);

  await getRadio(page, 'Stacked').click();
  await getButton(page, 'Send as one picture').click();

  const [file] = await phone.receiveSharedFiles();
  const pixels = decodePixels(skia, file.bytes);
  expect(file.name).toMatch(/^JOB_.*_before-after\.jpg$/);
  expect([pixels.width, pixels.height]).toEqual([600, 1605]);
  expect(hasColorAt(pixels, { x: 0.5, y: 0.25 }, '#FF0000')).toBe(true);
  expect(hasColorAt(pixels, { x: 0.5, y: 0.75 }, '#0000FF')).toBe(true);
});

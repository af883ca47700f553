import { decodePixels, hasColorAt } from '../dev/testing/jpegPixels';
import { loadSkia } from '../dev/testing/wasmModules';
import { MARKUP_COLORS } from '../src/domain/photos/markup';
import { expectNoAxeViolations } from './support/accessibility';
import { createJobWithPhotos, listOriginalPaths } from './support/camera';
import { getButton, getRadio } from './support/controls';
import { expect, test } from './support/fixtures';
import { JOB_NAME, openFolder } from './support/folders';
import { buildLine, dragFingers } from './support/gestures';
import { getMarkupCanvas, getShownPhoto, openPhoto } from './support/viewer';

test.beforeEach(async ({ phone }) => {
  await createJobWithPhotos(phone, ['Before', 'pipes-before']);
  await openPhoto(phone.page);
  await getButton(phone.page, 'Mark up').click();
});

test('the sent copy has each shape where it was drawn, and the original has none', async ({
  phone,
}) => {
  const { page } = phone;
  const [originalPath] = await listOriginalPaths(phone);
  const originalBytes = Buffer.from(await phone.readFile(originalPath));

  await dragFingers(getMarkupCanvas(page), buildLine([0.1, 0.1], [0.7, 0.1]));
  await getRadio(page, 'Circle').click();
  await getRadio(page, 'Blue').click();
  await dragFingers(getMarkupCanvas(page), buildLine([0.2, 0.3], [0.8, 0.5]));
  await getRadio(page, 'Draw').click();
  await getRadio(page, 'Green').click();
  await dragFingers(getMarkupCanvas(page), [
    ...buildLine([0.2, 0.6], [0.8, 0.6]),
    ...buildLine([0.8, 0.6], [0.8, 0.8]),
  ]);
  await getButton(page, 'Save').click();
  await getButton(page, 'Send').click();

  const [file] = await phone.receiveSharedFiles();
  const pixels = decodePixels(await loadSkia(), file.bytes);
  expect(hasColorAt(pixels, { x: 0.11, y: 0.1 }, MARKUP_COLORS.red)).toBe(true);
  expect(hasColorAt(pixels, { x: 0.5, y: 0.3 }, MARKUP_COLORS.blue)).toBe(true);
  expect(hasColorAt(pixels, { x: 0.5, y: 0.4 }, MARKUP_COLORS.blue)).toBe(false);
  expect(hasColorAt(pixels, { x: 0.8, y: 0.7 }, MARKUP_COLORS.green)).toBe(true);
  expect(originalBytes.equals(await phone.readFile(originalPath))).toBe(true);
});

test('saved markup shows in the viewer after a restart', async ({ phone }) => {
  const { page } = phone;
  await getMarkupCanvas(page).tap();
  await expectNoAxeViolations(page);
  await getButton(page, 'Save').click();
  await expect(getShownPhoto(page)).toBeVisible();

  await phone.launchApp();
  await openFolder(page, JOB_NAME);
  await openPhoto(page);

  await expect(getShownPhoto(page).locator('path')).toHaveAttribute('stroke', MARKUP_COLORS.red);
});

test('Undo takes back "Clear all", then one shape at a time', async ({ phone: { page } }) => {
  await dragFingers(getMarkupCanvas(page), buildLine([0.1, 0.1], [0.5, 0.5]));
  await dragFingers(getMarkupCanvas(page), buildLine([0.9, 0.1], [0.5, 0.5]));
  await getButton(page, 'Clear all').click();
  await expect(getMarkupCanvas(page)).toHaveAccessibleName('Photo with 0 marks');

  await getButton(page, 'Undo').click();
  await expect(getMarkupCanvas(page)).toHaveAccessibleName('Photo with 2 marks');
  await getButton(page, 'Undo').click();
  await expect(getMarkupCanvas(page)).toHaveAccessibleName('Photo with 1 mark');
});

test('leaving with unsaved markup asks first', async ({ phone: { page } }) => {
  await getMarkupCanvas(page).tap();

  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();
  await expect(getMarkupCanvas(page)).toHaveAccessibleName('Photo with 1 mark');

  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await expect(getShownPhoto(page)).toBeVisible();
  await expect(getShownPhoto(page).locator('path')).toHaveCount(0);
});

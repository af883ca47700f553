import type { Page } from '@playwright/test';

import { expectNoAxeViolations } from './support/accessibility';
import { signInNewUser } from './support/account';
import { createJobWithPhotos, listOriginalPaths, openCamera, takePhotos } from './support/camera';
import { getButton, getRadio } from './support/controls';
import { expect, test } from './support/fixtures';
import {
  createSubfolder,
  getFolderButton,
  getPhotoTiles,
  JOB_NAME,
  openFolder,
  selectPhotos,
} from './support/folders';
import { buildLine, dragFingers } from './support/gestures';
import {
  closeViewer,
  createCloudOnlyPhoto,
  deleteShownPhoto,
  getShownPhoto,
  openPhoto,
} from './support/viewer';

const SCREEN_WIDTH = 390;

function getPhotoWidth(page: Page) {
  return getShownPhoto(page).evaluate((photo) => Math.round(photo.getBoundingClientRect().width));
}

test('the camera opens its last shot, with the time where it was taken', async ({ phone }) => {
  const { page } = phone;
  await phone.setState({
    fixedTime: Date.parse('2026-03-10T23:30:00-07:00'),
    utcOffsetMinutes: -420,
  });
  await openCamera(page);
  await takePhotos(phone, 1);
  await phone.setState({ utcOffsetMinutes: 0 });

  await getButton(page, 'Open the last photo').click();

  await expect(page.getByText('10 Mar 2026, 23:30 · UTC-07:00')).toBeVisible();
  await expect(page.getByText('51.45431, -2.58792 · ±6 m')).toBeVisible();
  await expect(page.getByText('On this phone', { exact: true })).toBeVisible();
  await expectNoAxeViolations(page);
});

test('a swipe and the buttons step through the folder', async ({ phone }) => {
  const { page } = phone;
  await createJobWithPhotos(phone, 'Before', 'After');
  await openPhoto(page);

  await dragFingers(getShownPhoto(page), buildLine([0.9, 0.3], [0.1, 0.3]));
  await expect(page.getByText('2 of 2')).toBeVisible();
  await expect(getShownPhoto(page)).toHaveAccessibleName(/^Before/);
  await expect(getShownPhoto(page)).toBeInViewport({ ratio: 0.99 });

  await getButton(page, 'Previous photo').click();
  await expect(getShownPhoto(page)).toHaveAccessibleName(/^After/);
});

test('a pinch zooms in, and a double tap returns to the whole photo', async ({ phone }) => {
  const { page } = phone;
  await createJobWithPhotos(phone, 'None');
  await openPhoto(page);

  const fingerPaths = [buildLine([0.4, 0.3], [0, 0.3]), buildLine([0.6, 0.3], [1, 0.3])];
  await dragFingers(getShownPhoto(page), ...fingerPaths);
  await expect.poll(() => getPhotoWidth(page)).toBeGreaterThan(2 * SCREEN_WIDTH);
  await expect(getButton(page, 'Delete')).toBeHidden();

  await page.mouse.dblclick(200, 400);
  await expect(getButton(page, 'Zoom in')).toBeVisible();
  await expect.poll(() => getPhotoWidth(page)).toBe(SCREEN_WIDTH);
});

test('a tap hides the details, and another brings them back', async ({ phone }) => {
  const { page } = phone;
  await createJobWithPhotos(phone, 'None');
  await openPhoto(page);

  await getShownPhoto(page).tap();
  await expect.poll(() => getPhotoWidth(page)).toBe(SCREEN_WIDTH);
  await expect(getButton(page, 'Delete')).toBeHidden();

  await getShownPhoto(page).tap();
  await expect(getButton(page, 'Delete')).toBeInViewport({ ratio: 1 });
});

test('a note survives a restart, and search opens its photo', async ({ phone }) => {
  const { page } = phone;
  await createJobWithPhotos(phone, 'Before', 'After');
  await openPhoto(page, 1);
  await getButton(page, 'Add a note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Both valves seized');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit note: Both valves seized')).toBeVisible();

  await phone.launchApp();
  await page.getByRole('searchbox').fill('seized');
  await page.getByRole('button', { name: 'Both valves seized' }).click();

  await expect(getShownPhoto(page)).toHaveAccessibleName(/^Before/);
});

test('a photo that is retagged out of the filter stays until the viewer closes', async ({
  phone,
}) => {
  const { page } = phone;
  await createJobWithPhotos(phone, 'Before');
  await getRadio(page, 'Before 1').click();
  await openPhoto(page);

  await getRadio(page, 'After').click();
  await expect(getShownPhoto(page)).toHaveAccessibleName(/^After/);

  await closeViewer(page);
  await expect(page.getByText('No Before photos')).toBeVisible();
});

test('deleting a photo shows the next one', async ({ phone }) => {
  await createJobWithPhotos(phone, 'Before', 'After');
  await openPhoto(phone.page);

  await deleteShownPhoto(phone.page, 'Both');

  await expect(getShownPhoto(phone.page)).toHaveAccessibleName(/^Before/);
  await expect(getShownPhoto(phone.page)).toBeInViewport({ ratio: 0.99 });
  expect(await listOriginalPaths(phone)).toHaveLength(1);
});

test('moving the only photo returns to its folder', async ({ phone }) => {
  const { page } = phone;
  await createJobWithPhotos(phone, 'None');
  await createSubfolder(page, 'Plumbing');
  await openPhoto(page);

  await getButton(page, 'Move').click();
  await page.getByRole('radio', { name: 'Plumbing' }).click();

  await expect(getFolderButton(page, 'Plumbing')).toContainText('1 photo');
});

test('a photo that another phone deletes gives way to the next', async ({ phone, openPhone }) => {
  const email = await signInNewUser(phone);
  await createJobWithPhotos(phone, 'Before', 'After');
  await openPhoto(phone.page);
  await expect(phone.page.getByText(/^Dana Moss · \d/)).toBeVisible();
  const otherPhone = await openPhone('other');
  await otherPhone.signIn(email, 'Dana Moss');
  await openFolder(otherPhone.page, JOB_NAME);
  await expect(getPhotoTiles(otherPhone.page)).toHaveCount(2);
  await openPhoto(otherPhone.page);

  await deleteShownPhoto(otherPhone.page, 'Both');

  await expect(getShownPhoto(phone.page)).toHaveAccessibleName(/^Before/);
});

test('acceptance 8: a photo deleted from the device downloads when it is opened', async ({
  phone,
}) => {
  const { page } = phone;
  await createCloudOnlyPhoto(phone);
  await expect(getButton(page, 'Download')).toBeVisible();
  await closeViewer(page);
  await expect(getPhotoTiles(page)).toHaveAccessibleName(/cloud only$/);

  await openPhoto(page);

  await expect(page.getByText('Synced')).toBeVisible();
  expect(await listOriginalPaths(phone)).toHaveLength(1);
});

test('a download that failed offline resumes with the connection', async ({ phone }) => {
  const { page } = phone;
  await createCloudOnlyPhoto(phone);
  await phone.setState({ connectionType: 'offline' });
  await getButton(page, 'Download').click();
  await expect(page.getByText('Needs connection.')).toBeVisible();

  await phone.setState({ connectionType: 'wifi' });

  await expect(page.getByText('Synced')).toBeVisible();
});

test('"Back up" uploads a photo that was deleted from the cloud', async ({ phone }) => {
  const { page } = phone;
  await signInNewUser(phone);
  await createJobWithPhotos(phone, 'Before', 'After');
  await openPhoto(page);
  await expect(page.getByText('Synced')).toBeVisible();
  await deleteShownPhoto(page, 'Cloud only');

  await getButton(page, 'Back up').click();

  await expect(page.getByText('Synced')).toBeVisible();
  await expect(getShownPhoto(page)).toHaveAccessibleName(/^After/);
});

test('a selection backs up those of its photos that are only on the phone', async ({ phone }) => {
  const { page } = phone;
  await signInNewUser(phone);
  await createJobWithPhotos(phone, 'Before', 'After');
  await openPhoto(page);
  await expect(page.getByText('Synced')).toBeVisible();
  await deleteShownPhoto(page, 'Cloud only');
  await closeViewer(page);
  await selectPhotos(page, 2);

  await getButton(page, 'Back up 1 photo').click();

  await expect(getPhotoTiles(page).first()).toHaveAccessibleName(/by Dana Moss$/);
});

test('a selection is sent as the original files under their capture names', async ({ phone }) => {
  await createJobWithPhotos(phone, 'Before', 'After');
  await selectPhotos(phone.page, 2);

  await getButton(phone.page, 'Send').click();

  const files = await phone.receiveSharedFiles();
  const captureName = expect.stringMatching(/^JOB_\d{8}_\d{6}_\w{4}\.jpg$/);
  expect(files.map(({ name }) => name)).toEqual([captureName, captureName]);
  for (const path of await listOriginalPaths(phone)) {
    const original = Buffer.from(await phone.readFile(path));
    expect(files.some(({ bytes }) => original.equals(bytes))).toBe(true);
  }
});

test('Send explains a cloud-only photo offline, and downloads it on retry', async ({ phone }) => {
  await createCloudOnlyPhoto(phone);
  await phone.setState({ connectionType: 'offline' });

  await getButton(phone.page, 'Send').click();
  const sheet = phone.page.getByRole('dialog', { name: 'Nothing was sent' });
  await expect(sheet).toContainText('Needs connection');

  await phone.setState({ connectionType: 'wifi' });
  await sheet.getByRole('button', { name: 'Try again' }).click();
  expect(await phone.receiveSharedFiles()).toHaveLength(1);
});

import { closeCamera, getActiveFolderButton, getShutter, openCamera } from '../support/camera';
import { getButton, getRadio } from '../support/controls';
import { test } from '../support/fixtures';
import { createJob } from '../support/folders';
import { NARROW_VIEWPORT, saveScreenshots } from '../support/screenshots';

test('camera with jobs', async ({ samplePhone: phone }) => {
  const { page } = phone;
  await openCamera(page);
  await getRadio(page, 'Before').click();
  await saveScreenshots(phone, 'camera');

  await page.getByRole('button', { name: 'Flash: Off' }).click();
  await saveScreenshots(phone, 'camera-flash');
  await page.getByRole('radio', { name: 'Torch' }).click();

  await phone.setState({
    cameraScene: 'fence-after',
    coordinates: { lat: 51.45579, lng: -2.58455 },
  });
  await page.getByText('Now saving to').waitFor();
  await saveScreenshots(phone, 'camera-folder-changed');

  await phone.setState({ coordinates: { lat: 51.48, lng: -2.62 }, accuracyM: 20 });
  await page.getByText('Now saving to').waitFor({ state: 'hidden' });
  await saveScreenshots(phone, 'camera-far-from-site');

  await getActiveFolderButton(page).click();
  await page.getByText('New job here').waitFor();
  await saveScreenshots(phone, 'camera-picker');
});

test('camera permissions', async ({ openPhone }) => {
  const phone = await openPhone('fresh', {
    cameraPermission: 'denied',
    cameraScene: 'fence-after',
  });
  const { page } = phone;
  await page.getByRole('button', { name: 'Open camera' }).click();
  await page.getByRole('button', { name: 'Allow camera' }).hover();
  await saveScreenshots(phone, 'camera-permission');

  await phone.setPermissions({ cameraPermission: 'blocked' });
  await page.getByText('Camera access is off').waitFor();
  await saveScreenshots(phone, 'camera-denied');

  await phone.setPermissions({ cameraPermission: 'granted', locationAccess: 'blocked' });
  await page.getByText('Location is off').waitFor();
  await saveScreenshots(phone, 'camera-location-off');

  await phone.setState({ isCameraAvailable: false });
  await page.getByText("The camera didn't start").waitFor();
  await saveScreenshots(phone, 'camera-error');
});

test('camera failures', async ({ phone }) => {
  const { page } = phone;
  await openCamera(page);
  await phone.setState({ cameraScene: Uint8Array.of(0xff, 0xd8, 0) });
  await getShutter(page).click();
  await page.getByRole('button', { name: 'Delete' }).waitFor();
  await phone.setState({ cameraScene: 'pipes-before', isDiskFull: true });
  await getShutter(page).click();
  await page.getByText("That photo wasn't saved").waitFor();
  await saveScreenshots(phone, 'camera-failures');
});

test('a shot that cannot be processed', async ({ phone }) => {
  const { page } = phone;
  await page.evaluate(() => {
    window.previewDevice.platform.imageProcessor.runSkiaTask = () =>
      Promise.reject(new Error('Out of memory'));
  });
  await openCamera(page);
  await getShutter(page).click();
  await getButton(page, 'Delete').waitFor();
  await saveScreenshots(phone, 'camera-unsaved-shot');

  await closeCamera(page);
  await saveScreenshots(phone, 'folder-list-unsaved-shot');

  await getButton(page, 'Delete').click();
  await saveScreenshots(phone, 'folder-list-unsaved-shot-delete');
});

test('camera on a small phone', async ({ openPhone }) => {
  const phone = await openPhone('fresh', { locationAccess: 'approximate' });
  await phone.page.setViewportSize(NARROW_VIEWPORT);
  await createJob(phone.page, 'Harbour View Apartments, Block C, second-floor bathroom');
  await openCamera(phone.page);
  await getShutter(phone.page).hover();
  await saveScreenshots(phone, 'camera-small');
});

import { expectNoAxeViolations } from './support/accessibility';
import { signInNewUser } from './support/account';
import { addPhotos, listOriginalPaths, openCamera } from './support/camera';
import { getButton, getRadio, openTab, pressSheetButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { waitForBackup } from './support/sync';

test('the four settings survive a restart', async ({ phone }) => {
  const { page } = phone;
  const autoFolderSwitch = page.getByRole('switch', { name: 'Pick folder by location' });
  const watermarkSwitch = page.getByRole('switch', { name: 'Watermark by default' });
  const wifiSwitch = page.getByRole('switch', { name: 'Upload on Wi-Fi only' });
  await openTab(page, 'Settings');
  await autoFolderSwitch.click();
  await watermarkSwitch.click();
  await wifiSwitch.click();
  await getButton(page, 'Default tag None').click();
  await getRadio(page, 'Before').click();
  await expect(getButton(page, 'Default tag Before')).toBeVisible();

  await phone.launchApp();
  await openTab(page, 'Settings');

  await expect(autoFolderSwitch).not.toBeChecked();
  await expect(watermarkSwitch).not.toBeChecked();
  await expect(wifiSwitch).toBeChecked();
  await expect(getButton(page, 'Default tag Before')).toBeVisible();
});

test('the camera starts with the default tag', async ({ phone }) => {
  const { page } = phone;
  await openTab(page, 'Settings');
  await getButton(page, 'Default tag None').click();
  await getRadio(page, 'After').click();
  await expect(getButton(page, 'Default tag After')).toBeVisible();

  await openCamera(page);

  await expect(getRadio(page, 'After')).toBeChecked();
});

test('"Free up space" removes only the photos that are backed up', async ({ phone }) => {
  const { page } = phone;
  await signInNewUser(phone);
  await addPhotos(phone, 1);
  await waitForBackup(page);
  const [backedUpPath] = await listOriginalPaths(phone);
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Upload on Wi-Fi only' }).click();
  await phone.setState({ connectionType: 'cellular' });
  await addPhotos(phone, 1);
  const expectedPaths = (await listOriginalPaths(phone)).filter((path) => path !== backedUpPath);
  await expectNoAxeViolations(page);

  await getButton(page, 'Free up space').click();
  await getRadio(page, 'Any age').click();
  await pressSheetButton(page, 'Remove from phone');

  await expect(page.getByText(/^Freed \d/)).toBeVisible();
  await expect.poll(() => listOriginalPaths(phone)).toEqual(expectedPaths);
});

import { readFile } from 'node:fs/promises';

import { expectNoAxeViolations } from './support/accessibility';
import { createEmail } from './support/account';
import { SERVER_URL } from './support/environment';
import { expect, test } from './support/fixtures';

function writeCacheFile(page) {
  return page.evaluate(async () => {
    const { files } = window.previewDevice.platform;
    const path = `${files.cacheDirectory}/note.txt`;
    await files.writeFile(path, new TextEncoder().encode('content'));
    return path;
  });
}

test('the sample jobs are created once', async ({ samplePhone }) => {
  const expectedPaths = await samplePhone.listFiles();

  await samplePhone.launchApp();

  await expect(samplePhone.page.getByText('Mill Lane fence')).toBeVisible();
  expect(await samplePhone.listFiles()).toEqual(expectedPaths);
});

test('each device name has its own storage', async ({ phone, openPhone }) => {
  await writeCacheFile(phone.page);

  const otherPhone = await openPhone('other');

  expect(await otherPhone.listFiles()).toEqual([]);
});

test('a second tab takes a device over', async ({ openPhone }) => {
  const firstTab = await openPhone('shared');

  await openPhone('shared');

  await expect(firstTab.page.getByText('This device is open in another tab')).toBeVisible();
});

test('the answer to a permission prompt survives a relaunch', async ({ openPhone }) => {
  const phone = await openPhone('prompted', { locationAccess: 'undetermined' });
  const { page } = phone;
  await page.evaluate(() => void window.previewDevice.platform.location.requestAccess());

  await page.getByRole('button', { name: 'Approximate only' }).click();
  await phone.launchApp();

  const access = await page.evaluate(() => window.previewDevice.platform.location.getAccess());
  expect(access).toBe('approximate');
});

test('the share sheet offers the file as a download', async ({ phone }) => {
  const { page } = phone;
  await page.evaluate(
    (path) => {
      window.previewDevice.platform.shareSheet.shareFiles([path], 'text/plain');
    },
    await writeCacheFile(page),
  );

  const downloadStart = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Download' }).click();

  const download = await downloadStart;
  expect(await readFile(await download.path(), 'utf8')).toBe('content');
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1440, height: 900 } });

  test.beforeEach(async ({ page }) => {
    await page.goto('/?device=panel');
    await page.frameLocator('iframe').getByRole('tab', { name: 'Jobs' }).waitFor();
  });

  test('the panel is accessible', async ({ page }) => {
    await expectNoAxeViolations(page);
  });

  test('the device state survives a reload', async ({ page }) => {
    await page.getByLabel('Connection').selectOption('Airplane mode');

    const relaunch = page.waitForEvent('framenavigated');
    await page.getByRole('button', { name: 'Restart app' }).click();
    await relaunch;
    await page.reload();

    await expect(page.getByLabel('Connection')).toHaveValue('offline');
  });

  test('a reset erases the files and the state', async ({ page }) => {
    const [phoneFrame] = page.mainFrame().childFrames();
    await writeCacheFile(phoneFrame);
    await page.getByLabel('Disk full').check();
    page.once('dialog', (dialog) => dialog.accept());

    await page.getByRole('button', { name: 'Reset device' }).click();

    await expect(page.getByLabel('Disk full')).not.toBeChecked();
    expect(await phoneFrame.evaluate(() => window.previewDevice.listFiles())).toEqual([]);
  });

  test('the mailbox offers to open a sign-in link', async ({ page, request }) => {
    const email = createEmail();

    await request.post(`${SERVER_URL}/auth/request`, { data: { email } });

    const mail = page.getByRole('listitem').filter({ hasText: email });
    await expect(mail.getByRole('button', { name: 'Open link on this phone' })).toBeVisible();
  });
});

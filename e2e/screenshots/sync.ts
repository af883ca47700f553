import { signInNewUser } from '../support/account';
import { addPhotos } from '../support/camera';
import { openTab } from '../support/controls';
import { SERVER_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { saveNarrowScreenshot, saveScreenshots } from '../support/screenshots';
import { PHOTO_FILE_URL, QUOTA_REFUSAL } from '../support/sync';

const COMPLETED_UPLOAD_COUNT = 15;

test('uploads', async ({ samplePhone: phone }) => {
  const { page } = phone;
  await openTab(page, 'Sync');
  await saveScreenshots(phone, 'sync-signed-out');

  // The first upload is refused, and those after COMPLETED_UPLOAD_COUNT get no reply.
  let requestCount = 0;
  await page.route(PHOTO_FILE_URL, async (route) => {
    requestCount += 1;
    if (requestCount === 1) {
      await route.fulfill(QUOTA_REFUSAL);
    } else if (requestCount <= 1 + COMPLETED_UPLOAD_COUNT) {
      await route.continue();
    }
  });
  await signInNewUser(phone);
  await page.getByRole('checkbox', { name: `${COMPLETED_UPLOAD_COUNT} Done` }).waitFor();
  await saveScreenshots(phone, 'sync-uploading');
  await saveNarrowScreenshot(phone, 'sync-uploading');

  await phone.setState({ connectionType: 'offline' });
  await page.getByRole('checkbox', { name: '0 Uploading' }).waitFor();
  await saveScreenshots(phone, 'sync-offline');
});

test('idle and waiting', async ({ phone }) => {
  const { page } = phone;
  await signInNewUser(phone);
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Upload on Wi-Fi only' }).click();
  await openTab(page, 'Sync');
  await page.getByText('No recent activity').waitFor();
  await saveScreenshots(phone, 'sync-empty');

  await phone.setState({ connectionType: 'cellular' });
  await addPhotos(phone, 2);
  await saveScreenshots(phone, 'sync-waiting-for-wifi');
  await saveNarrowScreenshot(phone, 'sync-waiting-for-wifi');

  await phone.setState({ connectionType: 'wifi' });
  await page.getByText('Everything is backed up').waitFor();
  await saveScreenshots(phone, 'sync-backed-up');

  await page.route(`${SERVER_URL}/**`, (route) => route.abort());
  await addPhotos(phone, 1);
  await page.getByText('Waiting to try again').waitFor();
  await saveScreenshots(phone, 'sync-retrying');

  await phone.setState({ isInForeground: false });
  await phone.setState({ isInForeground: true });
  await page.getByText("The server isn't answering").waitFor();
  await saveScreenshots(phone, 'sync-server-unavailable');
});

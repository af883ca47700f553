import { expectNoAxeViolations } from './support/accessibility';
import { signInNewUser } from './support/account';
import { addPhotos } from './support/camera';
import { getButton, openTab } from './support/controls';
import { expect, test } from './support/fixtures';
import { createJob, getPhotoTiles, JOB_NAME, openFolder } from './support/folders';
import { getActivityRows, PHOTO_FILE_URL, QUOTA_REFUSAL, waitForBackup } from './support/sync';

test('acceptance 7: photos taken offline are queued with previews, then done', async ({
  phone,
}) => {
  const { page } = phone;
  await signInNewUser(phone);
  await phone.setState({ connectionType: 'offline' });

  await addPhotos(phone, 3);
  await openTab(page, 'Sync');
  await expect(getActivityRows(page, 'Queued').getByRole('img', { name: 'Preview' })).toHaveCount(
    3,
  );
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expectNoAxeViolations(page);

  await phone.setState({ connectionType: 'wifi' });
  await expect(getActivityRows(page, 'Done')).toHaveCount(3);
  await expect(page.getByText('Everything is backed up')).toBeVisible();
});

test("a second device shows the first one's changes live", async ({ phone, openPhone }) => {
  const secondPhone = await openPhone('second');
  await secondPhone.signIn(await signInNewUser(phone), 'Dana Moss');

  await createJob(phone.page, JOB_NAME);
  await openFolder(secondPhone.page, JOB_NAME);
  await addPhotos(phone, 1);

  await expect(getPhotoTiles(secondPhone.page)).toHaveCount(1);
});

test('signed out, Sync shows "Sign in to use"', async ({ phone }) => {
  await openTab(phone.page, 'Sync');

  await expect(phone.page.getByRole('heading', { name: 'Sign in to use' })).toBeVisible();
});

test('with "Wi-Fi only", an upload waits on cellular', async ({ phone }) => {
  const { page } = phone;
  await signInNewUser(phone);
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Upload on Wi-Fi only' }).click();
  await phone.setState({ connectionType: 'cellular' });

  await addPhotos(phone, 1);
  await openTab(page, 'Sync');
  await expect(page.getByText('Waiting for Wi-Fi')).toBeVisible();

  await phone.setState({ connectionType: 'wifi' });
  await expect(getActivityRows(page, 'Done')).toHaveCount(1);
});

test('turning off "Wi-Fi only" in Sync starts a waiting upload', async ({ phone }) => {
  const { page } = phone;
  await signInNewUser(phone);
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Upload on Wi-Fi only' }).click();
  await phone.setState({ connectionType: 'cellular' });
  await addPhotos(phone, 1);
  await openTab(page, 'Sync');

  await getButton(page, 'Turn off “Wi-Fi only”').click();

  await expect(getActivityRows(page, 'Done')).toHaveCount(1);
});

test('failed uploads show the reason, and are retried singly or all at once', async ({ phone }) => {
  const { page } = phone;
  const failedRows = getActivityRows(page, 'cloud storage is full. Still safe on this phone.');
  await signInNewUser(phone);
  await page.route(PHOTO_FILE_URL, (route) => route.fulfill(QUOTA_REFUSAL));
  await openTab(page, 'Sync');
  await addPhotos(phone, 3);
  await expect(failedRows).toHaveCount(3);
  await page.unroute(PHOTO_FILE_URL);

  await getButton(page, 'Retry').first().click();
  await expect(getActivityRows(page, 'Done')).toHaveCount(1);
  await expect(failedRows).toHaveCount(2);

  await getButton(page, 'Retry all').click();
  await expect(getActivityRows(page, 'Done')).toHaveCount(3);
});

test('pressing a count lists only that state', async ({ phone }) => {
  const { page } = phone;
  await signInNewUser(phone);
  await addPhotos(phone, 1);
  await waitForBackup(page);
  await phone.setState({ connectionType: 'offline' });
  await addPhotos(phone, 1);
  await openTab(page, 'Sync');

  await page.getByRole('checkbox', { name: '1 Queued' }).click();

  await expect(getActivityRows(page, 'Unsorted')).toHaveText([/Queued/]);
});

import { test } from '../support/fixtures';
import { createJob, openFolder, openSiteLocation } from '../support/folders';
import { NARROW_VIEWPORT, saveScreenshots } from '../support/screenshots';

test('a saved site', async ({ samplePhone: phone }) => {
  const { page } = phone;
  await phone.setState({ coordinates: { lat: 51.45377, lng: -2.58889 } });
  await openFolder(page, 'Kitchen Refit');
  await openSiteLocation(page);
  await saveScreenshots(phone, 'site-location');

  await phone.setState({ coordinates: { lat: 51.3, lng: -2.3 } });
  await page.getByRole('slider').click();
  await page.setViewportSize(NARROW_VIEWPORT);
  await saveScreenshots(phone, 'site-location-small');
});

test('a new site', async ({ openPhone }) => {
  const phone = await openPhone('fresh', { accuracyM: 400 });
  const { page } = phone;
  await createJob(page, 'Kitchen Refit');
  await openSiteLocation(page);
  await saveScreenshots(phone, 'site-location-empty');

  await page.getByRole('button', { name: 'Use my current position' }).click();
  await saveScreenshots(phone, 'site-location-weak-signal');

  await phone.setPermissions({ locationAccess: 'blocked' });
  await page.getByText('Location is off').waitFor();
  await saveScreenshots(phone, 'site-location-denied');

  await page.getByRole('textbox').fill('95, 10');
  await saveScreenshots(phone, 'site-location-error');
});

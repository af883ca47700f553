import { zipObject } from 'es-toolkit';
import { createHash } from 'node:crypto';

import { listZipEntries, readZipEntry } from '../dev/testing/readZip';
import { createEmail } from './support/account';
import { addPhotos } from './support/camera';
import { createExportFile, openExport } from './support/export';
import { expect, test } from './support/fixtures';
import { createJob, getPhotoTiles, openFolder } from './support/folders';

const TIMESTAMP = String.raw`\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d`;

test('the evidence list describes a photo that was downloaded for the ZIP', async ({
  openPhone,
}) => {
  const email = createEmail();
  const sitePhone = await openPhone('site', { utcOffsetMinutes: -420 });
  await sitePhone.signIn(email, '=Sam Reyes');
  await createJob(sitePhone.page, 'Kitchen Refit');
  await addPhotos(sitePhone, 1);
  const officePhone = await openPhone('office');
  const { page } = officePhone;
  await officePhone.signIn(email, '=Sam Reyes');
  await openFolder(page, 'Kitchen Refit');
  await expect(getPhotoTiles(page)).toHaveCount(1);
  await openExport(page);
  await expect(page.getByText('1 cloud-only photo will be downloaded first.')).toBeVisible();
  await page.getByRole('radio', { name: 'ZIP of originals' }).click();
  await page.getByRole('switch', { name: /^Add evidence list/, checked: false }).click();

  const { bytes } = await createExportFile(officePhone, 'ZIP');

  const [photoEntry] = listZipEntries(bytes).filter((name) => name.endsWith('.jpg'));
  const lines = readZipEntry(bytes, 'Evidence list.csv').toString().trim().split('\r\n');
  const [columns, ...rows] = lines.map((line) => line.replaceAll('"', '').split(','));
  expect(rows.map((row) => zipObject(columns, row))).toEqual([
    {
      File: photoEntry,
      'SHA-256': createHash('sha256').update(readZipEntry(bytes, photoEntry)).digest('hex'),
      'Taken (phone clock)': expect.stringMatching(`^${TIMESTAMP}-07:00$`),
      Latitude: '51.45431',
      Longitude: '-2.58792',
      'Accuracy (m)': '6',
      Uploader: "'=Sam Reyes",
      'Received (server clock)': expect.stringMatching(`^${TIMESTAMP}\\+00:00$`),
    },
  ]);
});

import { expect, type Page } from '@playwright/test';

import type { NamedFile } from '../../dev/standIns/deviceRecords';
import { closeCamera, openCamera, takePhotos } from './camera';
import type { Phone } from './Phone';

/** Starts and ends in the open folder. */
export async function addPhotos(phone: Phone, photoCount: number): Promise<void> {
  await openCamera(phone.page);
  await takePhotos(phone, photoCount);
  await closeCamera(phone.page);
}

/** Starts in the open folder or its selection. */
export async function openExport(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Export', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Export' })).toBeVisible();
}

/** Starts on the Export screen, and resolves to the file that the share sheet offers. */
export async function createExportFile(phone: Phone, format: 'PDF' | 'ZIP'): Promise<NamedFile> {
  await phone.page.getByRole('button', { name: `Create ${format}` }).click();
  const [file] = await phone.receiveSharedFiles();
  return file;
}

export async function openBusinessDetails(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Business details/ }).click();
  await expect(page.getByRole('heading', { name: 'Business details' })).toBeVisible();
}

export async function fillBusinessDetails(page: Page): Promise<void> {
  await page.getByRole('textbox', { name: 'Business name' }).fill('Reyes Kitchens');
  await page.getByRole('textbox', { name: 'Phone' }).fill('0117 496 0123');
  await page.getByRole('textbox', { name: 'E-mail' }).fill('sam@example.com');
}

export async function pickLogo(
  page: Page,
  filePath = 'server/src/jobroll/pages/static/logo.png',
): Promise<void> {
  await page.getByRole('button', { name: /^(Add|Change) logo$/ }).click();
  await page.getByLabel('Image file').setInputFiles(filePath);
}

/** Holds a report in its "preparing" stage until the returned function is called. */
export async function pauseResizing(page: Page): Promise<() => Promise<void>> {
  const gate = await page.evaluateHandle(() => {
    const { imageProcessor } = window.previewDevice.platform;
    const { resizeJpeg } = imageProcessor;
    const { promise, resolve } = Promise.withResolvers();
    imageProcessor.resizeJpeg = (request) => promise.then(() => resizeJpeg(request));
    return { open: () => resolve(null) };
  });
  return () => gate.evaluate(({ open }) => open());
}

/** The screens show the change after the app's next commit or launch. */
export async function executeSql(phone: Phone, statements: string[]): Promise<void> {
  await phone.page.evaluate(async (sqlStatements) => {
    for (const statement of ['begin', ...sqlStatements, 'commit']) {
      await window.previewDevice.platform.sqlConnection.execute(statement, []);
    }
  }, statements);
}

/** Adds copies of one photo's row, which share its files, then restarts the app. */
export async function duplicatePhoto(phone: Phone, copyCount: number): Promise<void> {
  const statements = [
    `CREATE TEMP TABLE copies AS SELECT photo.* FROM (SELECT * FROM photos LIMIT 1) AS photo,
      json_each('${JSON.stringify(Array(copyCount))}')`,
    'UPDATE copies SET id = hex(randomblob(16))',
    'INSERT INTO photos SELECT * FROM copies',
  ];
  await executeSql(phone, statements);
  await phone.launchApp();
}

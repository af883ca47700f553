import { expect, type Page } from '@playwright/test';

import type { NamedFile } from '../../dev/standIns/deviceRecords';
import { getButton } from './controls';
import type { Phone } from './Phone';

/** Starts in the open folder or its selection. */
export async function openExport(page: Page): Promise<void> {
  await getButton(page, 'Export').click();
  await expect(page.getByRole('heading', { name: 'Export' })).toBeVisible();
}

/** Starts on the Export screen, and resolves to the file that the share sheet offers. */
export async function createExportFile(phone: Phone, format: 'PDF' | 'ZIP'): Promise<NamedFile> {
  await phone.page.getByRole('button', { name: `Create ${format}` }).click();
  const [file] = await phone.receiveSharedFiles();
  return file;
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

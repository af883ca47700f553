import { readPdfPages } from '../dev/testing/readPdf';
import { addPhotos } from './support/camera';
import { getButton, openTab } from './support/controls';
import { expect, test } from './support/fixtures';
import { createJob, openFolder, returnToJobs } from './support/folders';

test('choosing Español changes the screens and the PDF report without a restart', async ({
  phone,
}) => {
  const { page } = phone;
  await phone.setState({ fixedTime: Date.parse('2026-03-10T09:00:00Z') });
  await createJob(page, 'Baño de Muñoz');
  await addPhotos(phone, 1);
  await returnToJobs(page);
  await openTab(page, 'Settings');

  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await page.getByRole('tab', { name: 'Trabajos' }).click();
  await expect(page.getByText('1 foto · Hoy')).toBeVisible();
  await openFolder(page, 'Baño de Muñoz');
  await getButton(page, 'Exportar').click();
  await page.getByRole('button', { name: 'Crear PDF' }).click();

  const [report] = await phone.receiveSharedFiles();
  const [titlePage, photoPage] = readPdfPages(report.bytes);
  expect(titlePage).toContain('Baño de Muñoz');
  expect(photoPage).toContain('Ubicación');
  expect(photoPage).toContain('Página 2 de 2');
});

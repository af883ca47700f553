import { SAMPLE_DEVICE_NAME } from '../../dev/preview/launchParameters';
import { createEmail } from '../support/account';
import { getButton } from '../support/controls';
import { test } from '../support/fixtures';
import { expectOpenFolder, getFolderButton } from '../support/folders';
import { saveStableScreenshot } from '../support/screenshots';

const SPANISH_PHONE = { languageTag: 'es-ES' };

// Spanish is longer than English, so these use the narrowest supported phone.
test.use({ viewport: { width: 320, height: 693 } });

function saveScreenshot(page, name) {
  return saveStableScreenshot(page, `screenshots/spanish-${name}.png`);
}

function pressButton(page, name) {
  return getButton(page, name).first().click();
}

async function openSampleJob(page) {
  await getFolderButton(page, 'Kitchen Refit').filter({ hasNotText: 'Estás en' }).click();
  await expectOpenFolder(page, 'Kitchen Refit');
}

test('first launch in Spanish', async ({ openPhone }) => {
  const { page } = await openPhone('fresh', { ...SPANISH_PHONE, locationAccess: 'blocked' });
  await page.getByText('Crea tu primera carpeta de trabajo').waitFor();
  await saveScreenshot(page, 'first-launch');

  await pressButton(page, 'Abrir la cámara');
  await pressButton(page, /^Flash:/);
  await saveScreenshot(page, 'camera');
  await pressButton(page, 'Cerrar la cámara');

  await page.getByRole('tab', { name: 'Ajustes' }).click();
  await saveScreenshot(page, 'settings');
  await pressButton(page, /^Idioma/);
  await saveScreenshot(page, 'language');
  await page.getByRole('radio', { name: 'Español' }).click();

  await pressButton(page, /^Iniciar sesión/);
  await saveScreenshot(page, 'sign-in');
});

test('a job in Spanish', async ({ openPhone }) => {
  const { page } = await openPhone(SAMPLE_DEVICE_NAME, SPANISH_PHONE);
  await page.getByText('Estás en').waitFor();
  await saveScreenshot(page, 'jobs');
  await openSampleJob(page);
  await saveScreenshot(page, 'folder');

  for (const [buttonName, name] of [
    ['Exportar', 'export'],
    ['Sitio', 'site'],
  ]) {
    await pressButton(page, buttonName);
    await saveScreenshot(page, name);
    await pressButton(page, 'Atrás');
  }

  await pressButton(page, 'Seleccionar fotos');
  await page.getByRole('checkbox').first().check();
  await saveScreenshot(page, 'selection');
  await pressButton(page, 'Eliminar');
  await saveScreenshot(page, 'delete');
});

test('a photo in Spanish', async ({ openPhone }) => {
  const { page } = await openPhone(SAMPLE_DEVICE_NAME, SPANISH_PHONE);
  await openSampleJob(page);
  await pressButton(page, /^Foto de después/);
  await saveScreenshot(page, 'viewer');

  await pressButton(page, 'Marcar');
  await saveScreenshot(page, 'markup');
});

test('an account in Spanish', async ({ openPhone }) => {
  const phone = await openPhone(SAMPLE_DEVICE_NAME, SPANISH_PHONE);
  const { page } = phone;
  await phone.signIn(createEmail(), 'Lucía Muñoz');
  await page.getByRole('tab', { name: /^Respaldo/ }).click();
  await saveScreenshot(page, 'sync');

  await page.getByRole('tab', { name: 'Trabajos' }).click();
  await openSampleJob(page);
  await pressButton(page, 'Invitar');
  await page.getByText('Propietario', { exact: true }).waitFor();
  await saveScreenshot(page, 'team');
});

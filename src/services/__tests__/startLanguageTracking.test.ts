import { captureTestPhoto } from '../../../dev/testing/captureTestPhoto';
import { createTestDevice } from '../../../dev/testing/createTestDevice';
import { createAnonymousClient } from '../account/session';
import { listFolderSummaries } from '../library/readLibrary';
import { startApp } from '../startApp';

async function startPhone(languageTag) {
  const device = createTestDevice({ languageTag });
  return { device, context: await startApp(device.platform) };
}

it("starts in the phone's language", async () => {
  const { context } = await startPhone('es-MX');

  expect(context.i18n.t('common.cancel')).toBe('Cancelar');
});

it("combines a chosen language with the phone's region", async () => {
  const { context } = await startPhone('en-US');

  await context.settingsStore.saveSettings({ language: 'es' });

  expect(context.i18n.language).toBe('es-US');
});

it('keeps a chosen language after a restart', async () => {
  const { device, context } = await startPhone('es-ES');
  await context.settingsStore.saveSettings({ language: 'en' });

  const { i18n } = await startApp(device.relaunchApp());

  expect(i18n.t('common.cancel')).toBe('Cancel');
});

it("follows a change of the phone's language on returning to the foreground", async () => {
  const { device, context } = await startPhone('en-US');
  device.state.setState({ isInForeground: false });

  device.state.setState({ languageTag: 'es-US', isInForeground: true });

  expect(context.i18n.language).toBe('es-US');
});

it('sends the chosen language in Accept-Language', async () => {
  const { context } = await startPhone('en-US');

  await context.settingsStore.saveSettings({ language: 'es' });

  expect(createAnonymousClient(context, 'https://photos.example.com').headers).toEqual({
    'Accept-Language': 'es-US',
  });
});

it('names a new default folder in the current language', async () => {
  const { device, context } = await startPhone('es-ES');

  await captureTestPhoto(device, context);

  expect(await listFolderSummaries(context)).toMatchObject([{ name: 'Sin clasificar' }]);
});

it('reuses a default folder that was created in another language', async () => {
  const { device, context } = await startPhone('en-US');
  await captureTestPhoto(device, context);
  await context.settingsStore.saveSettings({ language: 'es' });

  await captureTestPhoto(device, context);

  expect(await listFolderSummaries(context)).toMatchObject([{ name: 'Unsorted', photoCount: 2 }]);
});

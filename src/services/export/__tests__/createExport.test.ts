import { createServiceContext } from '../../ServiceContext';
import { startApp } from '../../startApp';
import type { ExportProgress } from '../ExportRun';
import { viewReport } from '../shareExport';
import { createExportFixture } from './exportFixture';

const CLOUD_ONLY = { syncState: 'cloudOnly', localPath: null } as const;

describe.each(['pdf', 'zip'] as const)('a %s export', (format) => {
  it.each(['preparing', 'writing'])('leaves no file when cancelled while %s', async (stage) => {
    const { addPhotos, runExport, listCacheFiles } = await createExportFixture();
    await addPhotos([{}, {}, {}]);
    const controller = new AbortController();
    const onProgress = (progress: ExportProgress) => progress.stage === stage && controller.abort();

    const result = runExport({ format, signal: controller.signal, onProgress });

    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
    expect(listCacheFiles()).toEqual([]);
  });

  it.each(['preparing', 'writing'])(
    'leaves no file when the disk fills while %s',
    async (stage) => {
      const { device, addPhotos, runExport, listCacheFiles } = await createExportFixture();
      await addPhotos([{}, {}, {}]);
      const onProgress = (progress: ExportProgress) =>
        progress.stage === stage && device.state.setState({ isDiskFull: true });

      await expect(runExport({ format, onProgress })).rejects.toMatchObject({
        code: 'export_storage_full',
      });
      expect(listCacheFiles()).toEqual([]);
    },
  );

  it('skips and lists a cloud-only photo while signed out', async () => {
    const { addPhotos, runExport } = await createExportFixture();
    const [, photo] = await addPhotos([{}, CLOUD_ONLY]);

    expect(await runExport({ format })).toMatchObject({
      photoCount: 1,
      skippedPhotos: [{ photo: { id: photo.id }, reason: 'notDownloaded' }],
    });
  });

  it('skips and lists a photo whose file is missing', async () => {
    const { device, addPhotos, runExport } = await createExportFixture();
    const { files } = device.platform;
    const [, photo] = await addPhotos([{}, {}]);
    await files.deletePath(`${files.documentDirectory}/${photo.localPath}`);

    expect((await runExport({ format })).skippedPhotos).toMatchObject([
      { photo: { id: photo.id }, reason: 'unreadable' },
    ]);
  });
});

it('fails when every photo is skipped', async () => {
  const { addPhotos, runExport } = await createExportFixture();
  await addPhotos([CLOUD_ONLY]);

  await expect(runExport()).rejects.toMatchObject({ code: 'export_photos_unavailable' });
});

it('refuses an empty folder', async () => {
  const { runExport } = await createExportFixture();

  await expect(runExport()).rejects.toMatchObject({ code: 'export_empty' });
});

it('refuses a folder that another person owns', async () => {
  const { addPhotos, runExport } = await createExportFixture({ ownerId: 'another-user' });
  await addPhotos([{}]);

  await expect(runExport()).rejects.toMatchObject({ code: 'owner_required' });
});

it('remembers the options over a restart', async () => {
  const { device, addPhotos, runExport } = await createExportFixture();
  await addPhotos([{}]);
  const options = { format: 'zip', includesSubfolders: false, photosPerPage: 4 } as const;
  await runExport(options);

  const { settingsStore } = await createServiceContext(device.relaunchApp());

  expect(settingsStore.getState().exportOptions).toMatchObject(options);
});

it('shares a report when no installed app can view it', async () => {
  const { device, context, addPhotos, runExport } = await createExportFixture();
  await addPhotos([{}]);
  jest.spyOn(device.systemUi, 'viewPdf').mockResolvedValue('unsupported');

  await viewReport(context, await runExport());

  expect(device.records.sharedFiles.map(({ name }) => name)).toEqual(['Kitchen Refit.pdf']);
});

describe('a later launch', () => {
  it.each([
    { ageMinutes: 5, expectedFileCount: 1 },
    { ageMinutes: 61, expectedFileCount: 0 },
  ])('keeps $expectedFileCount of an export that is $ageMinutes minutes old', async (testCase) => {
    const { device, addPhotos, runExport, listCacheFiles } = await createExportFixture();
    await addPhotos([{}]);
    await runExport({ format: 'zip' });
    device.state.setState({ clockOffsetMs: testCase.ageMinutes * 60_000 });

    await startApp(device.relaunchApp());

    expect(listCacheFiles()).toHaveLength(testCase.expectedFileCount);
  });

  it('deletes the working files of an export that was killed', async () => {
    const { device, addPhotos, runExport, listCacheFiles } = await createExportFixture();
    await addPhotos([{}, {}]);
    await new Promise((resolve) => {
      const onProgress = ({ completedCount }: ExportProgress) =>
        completedCount === 1 && resolve(device.killApp());
      void runExport({ format: 'zip', onProgress });
    });
    expect(listCacheFiles()).toHaveLength(1);

    await startApp(device.relaunchApp());

    expect(listCacheFiles()).toEqual([]);
  });
});

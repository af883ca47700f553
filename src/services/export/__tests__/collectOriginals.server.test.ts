import { listZipEntries, readZipEntry } from '../../../../dev/testing/readZip';
import {
  addFolder,
  addPhoto,
  createSignedInPhone,
  deleteOriginalFile,
  getUser,
  listPhotos,
  syncPhones,
} from '../../../../dev/testing/testPhone';
import { DEFAULT_EXPORT_OPTIONS } from '../../../domain/export/exportOptions';
import { createExport } from '../createExport';

/** The second phone of one user, on which the first phone's photos are cloud-only. */
async function createSecondPhone(photoCount: number) {
  const firstPhone = await createSignedInPhone();
  const folderId = await addFolder(firstPhone, 'Job');
  const photos = [];
  while (photos.length < photoCount) {
    photos.push(await addPhoto(firstPhone, folderId));
  }
  const phone = await createSignedInPhone(getUser(firstPhone).email);
  await syncPhones(firstPhone, phone);

  async function exportZip() {
    const result = await createExport(
      phone.context,
      { source: { folderId }, options: { ...DEFAULT_EXPORT_OPTIONS, format: 'zip' }, title: '' },
      { signal: new AbortController().signal, onProgress: () => undefined },
    );
    return { ...result, file: await phone.device.platform.files.readFile(result.path) };
  }
  const downloadFile = jest.spyOn(phone.device.platform.fileTransfer, 'downloadFile');
  return { firstPhone, phone, photos, exportZip, downloadFile };
}

it('downloads a cloud-only photo first', async () => {
  const { firstPhone, photos, exportZip } = await createSecondPhone(1);

  const { file } = await exportZip();

  const expectedBytes = firstPhone.device.readFile(`Documents/${photos[0].localPath}`);
  expect(readZipEntry(file, `Job/${photos[0].fileName}`).equals(expectedBytes)).toBe(true);
});

it('downloads a synced photo whose file is missing from the phone', async () => {
  const { phone, exportZip } = await createSecondPhone(1);
  await exportZip();
  await deleteOriginalFile(phone, (await listPhotos(phone))[0]);

  expect(await exportZip()).toMatchObject({ photoCount: 1, skippedPhotos: [] });
});

it('skips and lists a photo whose download fails, and continues', async () => {
  const { photos, exportZip, downloadFile } = await createSecondPhone(2);
  downloadFile.mockRejectedValueOnce(new Error('Connection reset'));

  const { file, skippedPhotos } = await exportZip();

  expect(listZipEntries(file)).toEqual(['Job/', `Job/${photos[1].fileName}`]);
  expect(skippedPhotos).toMatchObject([{ photo: { id: photos[0].id }, reason: 'notDownloaded' }]);
});

it('stops downloading after two consecutive connection failures', async () => {
  const { exportZip, downloadFile } = await createSecondPhone(3);
  downloadFile.mockRejectedValue(new Error('Connection timed out'));

  await expect(exportZip()).rejects.toMatchObject({ code: 'export_photos_unavailable' });
  expect(downloadFile).toHaveBeenCalledTimes(2);
});

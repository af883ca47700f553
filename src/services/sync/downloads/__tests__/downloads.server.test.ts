import { millisecondsInDay } from 'date-fns/constants';

import {
  addPhoto,
  createSignedInPhone,
  deleteOriginalFile,
  getUser,
  listOriginalFiles,
  listPhotos,
  syncPhones,
} from '../../../../../dev/testing/testPhone';
import { deletePhotos } from '../../../library/deletePhotos';
import { freeUpSpace, getFreeableSpace, getStorageTotals } from '../../storage/storage';
import { downloadOriginal } from '../downloadOriginal';
import { requestThumbnail } from '../thumbnails';

const { signal } = new AbortController();

let phone;
let secondPhone;
let photo;

beforeEach(async () => {
  phone = await createSignedInPhone();
  secondPhone = await createSignedInPhone(getUser(phone).email);
  photo = await addPhoto(phone);
  await syncPhones(phone);
});

function answerDownloadWithWebPage({ context: { platform } }) {
  jest.spyOn(platform.fileTransfer, 'downloadFile').mockImplementationOnce(async ({ path }) => {
    await platform.files.writeFile(path, new TextEncoder().encode('<html></html>'));
    return { status: 200 };
  });
}

describe('downloadOriginal', () => {
  beforeEach(() => syncPhones(secondPhone));

  it('stores the same bytes and makes the photo synced', async () => {
    const localPath = await downloadOriginal(secondPhone.context, photo.id, signal);

    expect(secondPhone.device.readFile(`Documents/${localPath}`)).toEqual(
      phone.device.readFile(`Documents/${photo.localPath}`),
    );
    expect(await listPhotos(secondPhone)).toMatchObject([{ syncState: 'synced', localPath }]);
  });

  it('rejects a file with another SHA-256 and leaves nothing behind', async () => {
    const previousFiles = secondPhone.device.listFiles();
    answerDownloadWithWebPage(secondPhone);

    await expect(downloadOriginal(secondPhone.context, photo.id, signal)).rejects.toMatchObject({
      code: 'download_damaged',
    });

    expect(secondPhone.device.listFiles()).toEqual(previousFiles);
  });

  it('keeps one file when two callers download at once', async () => {
    const [firstPath, secondPath] = await Promise.all([
      downloadOriginal(secondPhone.context, photo.id, signal),
      downloadOriginal(secondPhone.context, photo.id, signal),
    ]);

    expect(firstPath).toBe(secondPath);
    expect(listOriginalFiles(secondPhone)).toEqual([`Documents/${firstPath}`]);
  });

  it.each([
    [{ connectionType: 'offline' }, 'needs_connection'],
    [{ isDiskFull: true }, 'download_storage_full'],
  ])('names the cause with %o', async (state, code) => {
    secondPhone.device.state.setState(state);

    await expect(downloadOriginal(secondPhone.context, photo.id, signal)).rejects.toMatchObject({
      code,
    });
  });

  it('refuses a download that would leave no space for the camera', async () => {
    const { files } = secondPhone.context.platform;
    jest.spyOn(files, 'getFreeBytes').mockResolvedValue(photo.bytes + 1);

    await expect(downloadOriginal(secondPhone.context, photo.id, signal)).rejects.toMatchObject({
      code: 'download_storage_full',
    });
  });

  it('replaces the missing file of a synced photo', async () => {
    await deleteOriginalFile(phone, photo);

    const localPath = await downloadOriginal(phone.context, photo.id, signal);

    expect(listOriginalFiles(phone)).toEqual([`Documents/${localPath}`]);
  });

  it('reuses an original that has not been released yet', async () => {
    await deletePhotos(phone.context, [photo.id], 'device');

    await downloadOriginal(phone.context, photo.id, signal);
    await syncPhones(phone);

    expect(listOriginalFiles(phone)).toEqual([`Documents/${photo.localPath}`]);
  });
});

describe('thumbnails', () => {
  it('are downloaded again after a web page answered', async () => {
    answerDownloadWithWebPage(secondPhone);
    await syncPhones(secondPhone);
    expect(await listPhotos(secondPhone)).toMatchObject([{ thumbnailPath: null }]);

    await syncPhones(secondPhone);

    expect(await listPhotos(secondPhone)).toMatchObject([{ thumbnailPath: expect.any(String) }]);
  });

  it('are downloaded only for the photos on screen while Wi-Fi is awaited', async () => {
    await addPhoto(phone);
    await secondPhone.context.settingsStore.saveSettings({ uploadOnWifiOnly: true });
    secondPhone.device.state.setState({ connectionType: 'cellular' });

    requestThumbnail(secondPhone.context, photo.id);
    await syncPhones(phone, secondPhone);

    expect(await listPhotos(secondPhone)).toMatchObject([
      { id: photo.id, thumbnailPath: expect.any(String) },
      { thumbnailPath: null },
    ]);
  });
});

describe('freeUpSpace', () => {
  beforeEach(() => phone.device.state.setState({ clockOffsetMs: 31 * millisecondsInDay }));

  it('removes the originals of older synced photos only', async () => {
    const recentPhoto = await addPhoto(phone);
    await syncPhones(phone);
    const expectedVolume = { photoCount: 1, bytes: photo.bytes };

    expect(await getFreeableSpace(phone.context, 30)).toEqual(expectedVolume);
    expect(await freeUpSpace(phone.context, 30)).toEqual(expectedVolume);

    expect(listOriginalFiles(phone)).toEqual([`Documents/${recentPhoto.localPath}`]);
    expect(await getStorageTotals(phone.context)).toMatchObject({
      onDevice: { photoCount: 1, bytes: recentPhoto.bytes },
      cloudOnly: expectedVolume,
    });
  });

  it('changes nothing without a connection', async () => {
    phone.device.state.setState({ connectionType: 'offline' });

    await expect(freeUpSpace(phone.context, 30)).rejects.toMatchObject({
      code: 'needs_connection',
    });

    expect(await listPhotos(phone)).toMatchObject([{ syncState: 'synced' }]);
  });
});

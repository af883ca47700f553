import {
  addFolder,
  addPhoto,
  createSignedInPhone,
  deleteOriginalFile,
  getUser,
  listFolders,
  listOriginalFiles,
  listPhotos,
  syncPhones,
} from '../../../../dev/testing/testPhone';
import { selectSyncNoticeTotals } from '../../../database/syncNoticeQueries';
import { getAccountUsage } from '../../account/profile';
import { backUpPhotos } from '../../library/backUpPhotos';
import { deleteFolder } from '../../library/deleteFolder';
import { deletePhotos } from '../../library/deletePhotos';
import { movePhotos } from '../../library/editPhotos';
import { pairPhotos } from '../../library/pairPhotos';
import { interceptRequests } from './networkFaults';

let phone;
let secondPhone;
let jobId;
let photo;

beforeEach(async () => {
  phone = await createSignedInPhone();
  secondPhone = await createSignedInPhone(getUser(phone).email);
  jobId = await addFolder(phone, 'Job');
  photo = await addPhoto(phone, await addFolder(phone, 'Tiling', jobId));
  await syncPhones(phone, secondPhone);
});

function deleteJobFolder(scope) {
  return deleteFolder(phone.context, { folderId: jobId, scope, confirmedPhotoIds: [photo.id] });
}

describe('a photo', () => {
  it('leaves only this phone with "This device only"', async () => {
    await deletePhotos(phone.context, [photo.id], 'device');
    await syncPhones(phone, secondPhone);

    expect(await listPhotos(phone)).toMatchObject([{ syncState: 'cloudOnly', localPath: null }]);
    expect(phone.device.listFiles()).toEqual([`Documents/${photo.thumbnailPath}`]);
    expect(await listPhotos(secondPhone)).toHaveLength(1);
  });

  it('keeps its file after "This device only" until the server can confirm its copy', async () => {
    phone.device.state.setState({ connectionType: 'offline' });

    await deletePhotos(phone.context, [photo.id], 'device');
    await syncPhones(phone);

    expect(await listPhotos(phone)).toMatchObject([{ syncState: 'cloudOnly' }]);
    expect(listOriginalFiles(phone)).toHaveLength(1);
  });

  it('stays only on this phone with "Cloud only"', async () => {
    await deletePhotos(phone.context, [photo.id], 'cloud');
    await syncPhones(phone, secondPhone);

    expect(await listPhotos(phone)).toMatchObject([{ syncState: 'local' }]);
    expect(listOriginalFiles(phone)).toHaveLength(1);
    expect(await listPhotos(secondPhone)).toEqual([]);
  });

  it('refuses "Cloud only" when its file is missing from the phone', async () => {
    await deleteOriginalFile(phone, photo);

    await expect(deletePhotos(phone.context, [photo.id], 'cloud')).rejects.toMatchObject({
      code: 'file_missing',
    });
  });

  it('leaves every phone and the server with "Both"', async () => {
    await deletePhotos(phone.context, [photo.id], 'both');
    await syncPhones(phone, secondPhone);

    expect(phone.device.listFiles()).toEqual([]);
    expect(secondPhone.device.listFiles()).toEqual([]);
    expect(await getAccountUsage(phone.context)).toMatchObject({ photoCount: 0 });
  });

  it('keeps its file when a web page answers the delete with 200', async () => {
    interceptRequests(phone, async () => ({ status: 200, data: '<html></html>' }));

    await deletePhotos(phone.context, [photo.id], 'both');
    await syncPhones(phone);

    expect(listOriginalFiles(phone)).toHaveLength(1);
  });

  it('does not return with a pull while its delete waits', async () => {
    await phone.context.settingsStore.saveSettings({ uploadOnWifiOnly: true });
    phone.device.state.setState({ connectionType: 'cellular' });
    await deletePhotos(phone.context, [photo.id], 'both');

    await movePhotos(secondPhone.context, [photo.id], jobId);
    await syncPhones(secondPhone, phone);

    expect(await listPhotos(phone)).toEqual([]);
  });

  it('uploads under a new id with "Back up", and keeps its pair', async () => {
    const afterPhoto = await addPhoto(phone, photo.folderId);
    await pairPhotos(phone.context, photo.id, afterPhoto.id);
    await deletePhotos(phone.context, [photo.id], 'cloud');
    await syncPhones(phone);

    await backUpPhotos(phone.context, [photo.id]);
    await syncPhones(phone, secondPhone);

    const [newPhoto, pulledAfterPhoto] = await listPhotos(secondPhone);
    expect(newPhoto.id).not.toBe(photo.id);
    expect(newPhoto.fileName).toBe(photo.fileName);
    expect(pulledAfterPhoto.pairedPhotoId).toBe(newPhoto.id);
  });
});

describe('a folder', () => {
  it('stays without its files with "This device only"', async () => {
    await deleteJobFolder('device');
    await syncPhones(phone);

    expect(await listFolders(phone)).toHaveLength(2);
    expect(listOriginalFiles(phone)).toEqual([]);
  });

  it('becomes a local copy with "Cloud only"', async () => {
    await deleteJobFolder('cloud');
    await syncPhones(phone, secondPhone);

    expect(await listFolders(phone)).toMatchObject([
      { name: 'Job', isLocalOnly: true },
      { name: 'Tiling', isLocalOnly: true },
    ]);
    expect(await listPhotos(phone)).toMatchObject([{ syncState: 'local' }]);
    expect(await listFolders(secondPhone)).toEqual([]);
  });

  it('returns to the server when a photo of its local copy is backed up', async () => {
    await deleteJobFolder('cloud');

    await backUpPhotos(phone.context, [photo.id]);
    await syncPhones(phone, secondPhone);

    expect(await listFolders(secondPhone)).toMatchObject([{ name: 'Job' }, { name: 'Tiling' }]);
    expect(await listPhotos(secondPhone)).toMatchObject([{ fileName: photo.fileName }]);
  });

  it('leaves every phone and the server with "Both"', async () => {
    await deleteJobFolder('both');
    await syncPhones(phone, secondPhone);

    expect(phone.device.listFiles()).toEqual([]);
    expect(await listFolders(secondPhone)).toEqual([]);
    expect(await getAccountUsage(phone.context)).toMatchObject({ folderCount: 0, photoCount: 0 });
  });

  it('is deleted although the photo that was moved out of it is deleted next', async () => {
    const otherId = await addFolder(phone, 'Other');
    await movePhotos(phone.context, [photo.id], otherId);
    await deleteJobFolder('both');
    await deletePhotos(phone.context, [photo.id], 'both');

    await syncPhones(phone);

    expect(await listFolders(phone)).toMatchObject([{ id: otherId }]);
  });

  it('returns with a message when it holds a photo that the user never saw', async () => {
    const unseenPhoto = await addPhoto(secondPhone, jobId);
    await deleteJobFolder('both');

    await syncPhones(secondPhone, phone);

    expect(await listPhotos(phone)).toMatchObject([{ id: unseenPhoto.id, folderId: jobId }]);
    expect(await selectSyncNoticeTotals(phone.context.database.reader)).toMatchObject([
      { kind: 'changeUndone', reason: 'folder_not_empty', name: 'Job' },
    ]);
  });
});

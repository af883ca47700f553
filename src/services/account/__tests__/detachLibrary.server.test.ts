import { signInByMail } from '../../../../dev/signInByMail';
import { getTestServerUrl } from '../../../../dev/testing/getTestServerUrl';
import {
  addFolder,
  addPhoto,
  createSignedInPhone,
  createTestEmail,
  getUser,
  listFolders,
  listOriginalFiles,
  listPhotos,
  shareFolder,
  syncPhones,
} from '../../../../dev/testing/testPhone';
import { deleteFolderRows } from '../../../database/folderQueries';
import { backUpAllPhotos } from '../../library/backUpPhotos';
import { deletePhotos } from '../../library/deletePhotos';
import { downloadOriginal } from '../../sync/downloads/downloadOriginal';
import { deleteAccount, getAccountUsage } from '../profile';
import { signOut } from '../session';
import { cancelSignIn, confirmAccountSwitch } from '../signIn';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

async function verifyOtherAccount() {
  await signOut(phone.context);
  await signInByMail(phone.context, getTestServerUrl(), createTestEmail());
}

async function switchAccount() {
  await verifyOtherAccount();
  await confirmAccountSwitch(phone.context);
  await syncPhones(phone);
}

it("gives the next account none of the previous account's queued photos", async () => {
  await addPhoto(phone);
  await addPhoto(phone);
  await addPhoto(phone);

  await switchAccount();

  expect(await getAccountUsage(phone.context)).toMatchObject({ folderCount: 0, photoCount: 0 });
  expect(await listPhotos(phone)).toMatchObject(Array(3).fill({ syncState: 'local' }));
  expect(listOriginalFiles(phone)).toHaveLength(3);
});

it('changes nothing when the switch is declined', async () => {
  const photo = await addPhoto(phone);
  await verifyOtherAccount();
  await syncPhones(phone);

  await cancelSignIn(phone.context);

  expect(await listPhotos(phone)).toEqual([photo]);
  expect(phone.context.sessionStore.getState().sessionToken).toBeNull();
});

it('asks first when the same user signs in at another server address', async () => {
  const { email } = getUser(phone);
  const serverUrl = getTestServerUrl().replace('127.0.0.1', 'localhost');
  await signOut(phone.context);

  await signInByMail(phone.context, serverUrl, email);

  expect(phone.context.signInStore.getState().accountSwitch).toMatchObject({
    account: { serverUrl },
  });
});

it("drops cloud-only records and other people's photos and folders", async () => {
  const owner = await createSignedInPhone();
  const ownerPhoto = await addPhoto(owner, await addFolder(owner));
  await shareFolder(owner, phone, ownerPhoto.folderId);
  const ownPhoto = await addPhoto(phone);
  await syncPhones(owner, phone);
  await downloadOriginal(phone.context, ownerPhoto.id, new AbortController().signal);
  await deletePhotos(phone.context, [ownPhoto.id], 'device');
  await syncPhones(phone);

  await switchAccount();

  expect(await listFolders(phone)).toEqual([]);
  expect(await listPhotos(phone)).toEqual([]);
  expect(phone.device.listFiles()).toEqual([]);
});

it('keeps an empty folder only if the previous account lacks it', async () => {
  await addFolder(phone, 'Sent');
  await syncPhones(phone);
  await addFolder(phone, 'Unsent');

  await switchAccount();

  expect(await listFolders(phone)).toMatchObject([{ name: 'Unsent' }]);
});

it('backs up a kept photo to the next account on request', async () => {
  await addPhoto(phone);
  await syncPhones(phone);
  await switchAccount();

  await backUpAllPhotos(phone.context);
  await syncPhones(phone);

  expect(await getAccountUsage(phone.context)).toMatchObject({ folderCount: 1, photoCount: 1 });
  expect(await listFolders(phone)).toMatchObject([{ name: 'Unsorted' }]);
});

it('keeps a photo whose folder a pull has not delivered', async () => {
  const { fileName, folderId } = await addPhoto(phone);
  await phone.context.database.runTransaction((transaction) =>
    deleteFolderRows(transaction, [folderId]),
  );

  await switchAccount();

  expect(await listPhotos(phone)).toMatchObject([{ fileName }]);
});

it('keeps the files as local photos when the account is deleted', async () => {
  await addPhoto(phone);
  await syncPhones(phone);

  await deleteAccount(phone.context);

  expect(phone.context.sessionStore.getState()).toEqual({
    account: null,
    sessionToken: null,
    isSessionExpired: false,
  });
  expect(await listPhotos(phone)).toMatchObject([{ syncState: 'local', uploaderId: null }]);
  expect(listOriginalFiles(phone)).toHaveLength(1);
});

import { millisecondsInDay } from 'date-fns/constants';

import { signInByMail } from '../../../../../dev/signInByMail';
import { getTestServerUrl } from '../../../../../dev/testing/getTestServerUrl';
import {
  addFolder,
  addPhoto,
  createSignedInPhone,
  getUser,
  listFolders,
  listPhotos,
  syncPhones,
} from '../../../../../dev/testing/testPhone';
import { updatePhotos } from '../../../../database/photoQueries';
import { syncJobs } from '../../../../database/schema';
import { deletePhotos } from '../../../library/deletePhotos';
import { interceptRequests } from '../../__tests__/networkFaults';

let phone;
let secondPhone;

beforeEach(async () => {
  phone = await createSignedInPhone();
  secondPhone = await createSignedInPhone(getUser(phone).email);
  await syncPhones(phone);
});

/** The state after a restore: the phone takes a photo and its folders for synced. */
async function addPhotoThatServerLacks() {
  const photo = await addPhoto(
    phone,
    await addFolder(phone, 'Tiling', await addFolder(phone, 'Job')),
  );
  await phone.context.database.runTransaction(async (transaction) => {
    await transaction.delete(syncJobs);
    await updatePhotos(transaction, [photo.id], { syncState: 'synced', uploadedAt: photo.takenAt });
  });
  return photo;
}

it.each([
  ['a day later', () => phone.device.state.setState({ clockOffsetMs: millisecondsInDay })],
  ['after a sign-in', () => signInByMail(phone.context, getTestServerUrl(), getUser(phone).email)],
])('uploads a photo that the server lacks, with its folders, %s', async (_, makeCheckDue) => {
  const { id, folderId } = await addPhotoThatServerLacks();

  await makeCheckDue();
  await syncPhones(phone, secondPhone);

  expect(await listFolders(secondPhone)).toMatchObject([{ name: 'Job' }, { name: 'Tiling' }]);
  expect(await listPhotos(secondPhone)).toMatchObject([{ id, folderId }]);
});

it('does not restore a photo that is deleted just before the check', async () => {
  const { id } = await addPhoto(phone);
  await syncPhones(phone, secondPhone);
  await deletePhotos(secondPhone.context, [id], 'both');
  interceptRequests(phone, async ({ url }, sendRequest) => {
    if (url === '/photos/verify') {
      await syncPhones(secondPhone);
    }
    return sendRequest();
  });

  phone.device.state.setState({ clockOffsetMs: millisecondsInDay });
  await syncPhones(phone);

  expect(await listPhotos(phone)).toEqual([]);
});

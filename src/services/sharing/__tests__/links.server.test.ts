import axios from 'axios';

import {
  addFolder,
  addPhoto,
  createSignedInPhone,
  getUser,
  syncPhones,
} from '../../../../dev/testing/testPhone';
import { deleteFolder } from '../../library/deleteFolder';
import { movePhotos } from '../../library/editPhotos';
import { interceptRequests } from '../../sync/__tests__/networkFaults';
import { createLink, listLinks, revokeLink } from '../links';

let phone;
let photo;

beforeEach(async () => {
  phone = await createSignedInPhone();
  photo = await addPhoto(phone);
  await syncPhones(phone);
});

function openLink({ url }) {
  return axios.get(url, { proxy: false, validateStatus: null });
}

it('shows the photos until the link is revoked', async () => {
  const link = await createLink(phone.context, photo.folderId, 7);
  expect((await openLink(link)).data).toContain(photo.fileName);
  expect(await listLinks(phone.context, photo.folderId)).toEqual([link]);

  await revokeLink(phone.context, link.id);

  expect((await openLink(link)).status).toBe(410);
});

it('sends a move that waits for Wi-Fi before it creates the link', async () => {
  await phone.context.settingsStore.saveSettings({ uploadOnWifiOnly: true });
  phone.device.state.setState({ connectionType: 'cellular' });
  await movePhotos(phone.context, [photo.id], await addFolder(phone, 'Private'));

  const link = await createLink(phone.context, photo.folderId, null);

  expect((await openLink(link)).data).not.toContain(photo.fileName);
});

it('creates no link while a waiting move cannot be sent', async () => {
  await movePhotos(phone.context, [photo.id], await addFolder(phone, 'Private'));
  interceptRequests(phone, async ({ url }, sendRequest) =>
    url.startsWith('/photos') ? { status: 503, data: '' } : sendRequest(),
  );

  await expect(createLink(phone.context, photo.folderId, 30)).rejects.toMatchObject({
    code: 'server_error',
  });

  expect(await listLinks(phone.context, photo.folderId)).toEqual([]);
});

it('creates no link when the server refuses a waiting move', async () => {
  const folderId = await addFolder(phone, 'Private');
  const secondPhone = await createSignedInPhone(getUser(phone).email);
  await syncPhones(phone, secondPhone);
  await deleteFolder(secondPhone.context, { folderId, scope: 'both', confirmedPhotoIds: [] });
  await syncPhones(secondPhone);
  await movePhotos(phone.context, [photo.id], folderId);

  await expect(createLink(phone.context, photo.folderId, 30)).rejects.toMatchObject({
    code: 'change_undone',
  });
  expect(await listLinks(phone.context, photo.folderId)).toEqual([]);
});

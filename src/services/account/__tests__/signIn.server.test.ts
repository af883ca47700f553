import axios from 'axios';

import { getSignInCode, getSignInDeepLink } from '../../../../dev/devServerClient';
import { requestSignInMail, signInByMail } from '../../../../dev/signInByMail';
import { getTestServerUrl } from '../../../../dev/testing/getTestServerUrl';
import {
  addPhoto,
  createTestEmail,
  createTestPhone,
  getUser,
  launchApp,
  listFolders,
  listPhotos,
  syncPhones,
} from '../../../../dev/testing/testPhone';
import { waitUntil } from '../../../../dev/testing/waitUntil';
import { findSession } from '../session';
import { verifySignInCode } from '../signIn';
import { openInitialSignInLink, openSignInLink } from '../signInLinks';

const serverUrl = getTestServerUrl();

let phone;
let email;

beforeEach(async () => {
  phone = await createTestPhone();
  email = createTestEmail();
});

async function requestStrangerLink() {
  const stranger = await createTestPhone();
  return getSignInDeepLink(await requestSignInMail(stranger.context, serverUrl, createTestEmail()));
}

it('accepts the code in lower case and with a space', async () => {
  const code = getSignInCode(await requestSignInMail(phone.context, serverUrl, email));

  await verifySignInCode(phone.context, ` ${code.toLowerCase().replace('-', ' ')}`);

  expect(getUser(phone)).toMatchObject({ email, displayName: '' });
});

it('rejects a wrong code', async () => {
  await requestSignInMail(phone.context, serverUrl, email);

  await expect(verifySignInCode(phone.context, 'AAAA-AAAA')).rejects.toMatchObject({
    code: 'sign_in_code_invalid',
  });
});

it('signs in by a link that starts the app', async () => {
  const mail = await requestSignInMail(phone.context, serverUrl, email);
  await launchApp(phone, getSignInDeepLink(mail));

  await openInitialSignInLink(phone.context);

  expect(getUser(phone).email).toBe(email);
});

it('signs in once by a link that the running app receives twice', async () => {
  await launchApp(phone);
  const link = getSignInDeepLink(await requestSignInMail(phone.context, serverUrl, email));

  phone.device.openUrl(link);
  phone.device.openUrl(link);

  await waitUntil(() => expect(getUser(phone).email).toBe(email));
  await openSignInLink(phone.context, link);
  expect(phone.context.signInStore.getState().linkError).toBeNull();
});

it('signs in by a link that a mail scanner has opened', async () => {
  const mail = await requestSignInMail(phone.context, serverUrl, email);
  await axios.get(/http\S+\/auth\/open\S+/.exec(mail.text)[0], { proxy: false });

  await openSignInLink(phone.context, getSignInDeepLink(mail));

  expect(getUser(phone).email).toBe(email);
});

it('refuses a link when this phone requested none', async () => {
  await openSignInLink(phone.context, await requestStrangerLink());

  expect(phone.context.signInStore.getState().linkError.code).toBe('sign_in_not_requested');
  expect(findSession(phone.context)).toBeNull();
});

it('refuses the link of another address', async () => {
  await requestSignInMail(phone.context, serverUrl, email);

  await openSignInLink(phone.context, await requestStrangerLink());

  expect(phone.context.signInStore.getState().linkError.code).toBe('sign_in_wrong_address');
  expect(findSession(phone.context)).toBeNull();
});

it('reports an expired link', async () => {
  await requestSignInMail(phone.context, serverUrl, email);

  await openSignInLink(phone.context, 'jobroll://sign-in?token=expired');

  expect(phone.context.signInStore.getState().linkError.code).toBe('sign_in_link_invalid');
});

it('adopts and uploads the library at the first sign-in', async () => {
  const { id } = await addPhoto(phone);

  await signInByMail(phone.context, serverUrl, email);
  expect(await listFolders(phone)).toMatchObject([{ ownerId: getUser(phone).id }]);
  await syncPhones(phone);

  expect(await listPhotos(phone)).toMatchObject([{ id, syncState: 'synced' }]);
});

import { signInByMail } from '../../../../dev/signInByMail';
import { getTestServerUrl } from '../../../../dev/testing/getTestServerUrl';
import {
  addPhoto,
  createSignedInPhone,
  createTestPhone,
  getUser,
  launchApp,
  listPhotos,
  listSyncItems,
  restartServices,
  syncPhones,
} from '../../../../dev/testing/testPhone';
import { waitUntil } from '../../../../dev/testing/waitUntil';
import { deleteServerSession, fetchUser } from '../../../api/accountApi';
import { setDisplayName } from '../profile';
import { findSession, getApiClient, getSession, signOut, signOutOtherPhones } from '../session';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

it('resumes the queued jobs when the same user signs in again', async () => {
  const { email } = getUser(phone);
  const { id } = await addPhoto(phone);
  await signOut(phone.context);

  await signInByMail(phone.context, getTestServerUrl(), email);
  await syncPhones(phone);

  expect(await listPhotos(phone)).toMatchObject([{ id, syncState: 'synced' }]);
});

it('revokes the session at sign-out', async () => {
  const client = getApiClient(phone.context);

  await signOut(phone.context);

  await expect(fetchUser(client)).rejects.toMatchObject({ status: 401 });
  expect(phone.context.sessionStore.getState().isSessionExpired).toBe(false);
});

it('stays signed out when neither server nor keystore could be told', async () => {
  phone.device.state.setState({ connectionType: 'offline', isKeystoreAvailable: false });
  await signOut(phone.context);
  phone.device.state.setState({ connectionType: 'wifi', isKeystoreAvailable: true });

  await restartServices(phone);

  expect(findSession(phone.context)).toBeNull();
});

it('keeps every job after a 401, and remembers that the session expired', async () => {
  await addPhoto(phone);
  await deleteServerSession(getApiClient(phone.context));

  await syncPhones(phone);
  await restartServices(phone);

  expect(phone.context.sessionStore.getState()).toMatchObject({
    sessionToken: null,
    isSessionExpired: true,
  });
  expect(await listSyncItems(phone)).toMatchObject([{ state: 'queued', attempts: 0 }]);
});

describe('signOutOtherPhones', () => {
  let otherPhone;

  beforeEach(async () => {
    otherPhone = await createSignedInPhone(getUser(phone).email);
  });

  it('keeps later photos from the other phone', async () => {
    await signOutOtherPhones(phone.context);

    await addPhoto(phone);
    await syncPhones(phone, otherPhone);

    expect(await listPhotos(phone)).toMatchObject([{ syncState: 'synced' }]);
    expect(await listPhotos(otherPhone)).toEqual([]);
  });

  it('signs out a phone whose app is open', async () => {
    await launchApp(otherPhone);
    const { connectionStore, sessionStore } = otherPhone.context;
    await waitUntil(() => expect(connectionStore.getState().lastPulledAt).not.toBeNull());

    await signOutOtherPhones(phone.context);

    await waitUntil(() => expect(sessionStore.getState().isSessionExpired).toBe(true));
  });

  it("delivers the other phone's unsent photo after its next sign-in", async () => {
    const { id, sha256 } = await addPhoto(otherPhone);
    await signOutOtherPhones(phone.context);
    await syncPhones(otherPhone);

    await signInByMail(otherPhone.context, getTestServerUrl(), getUser(phone).email);
    await syncPhones(otherPhone, phone);

    expect(await listPhotos(phone)).toMatchObject([{ id, sha256 }]);
  });
});

it('keeps the session when one keystore read throws', async () => {
  phone.device.state.setState({ isKeystoreAvailable: false, isInForeground: false });
  await launchApp(phone);

  phone.device.state.setState({ isKeystoreAvailable: true, isInForeground: true });

  await waitUntil(() => expect(findSession(phone.context)).not.toBeNull());
});

it('deletes the token that a previous install left in the keychain', async () => {
  const reinstalledPhone = await createTestPhone();
  await reinstalledPhone.context.platform.keystore.writeSessionToken(
    getSession(phone.context).sessionToken,
  );

  await restartServices(reinstalledPhone);

  expect(await reinstalledPhone.context.platform.keystore.readSessionToken()).toBeNull();
});

it('reads at launch a display name that another phone set', async () => {
  const secondPhone = await createSignedInPhone(getUser(phone).email);
  await setDisplayName(secondPhone.context, '  Sam\nOkafor ');

  await launchApp(phone);

  await waitUntil(() => expect(getUser(phone).displayName).toBe('Sam Okafor'));
});

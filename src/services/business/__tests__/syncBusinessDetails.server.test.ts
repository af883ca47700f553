import axios from 'axios';

import { signInByMail } from '../../../../dev/signInByMail';
import { getTestServerUrl } from '../../../../dev/testing/getTestServerUrl';
import {
  addFolder,
  createSignedInPhone,
  createTestEmail,
  createTestPhone,
  getUser,
  launchApp,
  type TestPhone,
} from '../../../../dev/testing/testPhone';
import { waitUntil } from '../../../../dev/testing/waitUntil';
import { fetchBusiness } from '../../../api/businessApi';
import { getApiClient, signOut } from '../../account/session';
import { confirmAccountSwitch } from '../../account/signIn';
import { createLink } from '../../sharing/links';
import { getBusinessDetails, removeLogo, saveBusinessText } from '../businessDetails';
import { syncBusinessDetails } from '../syncBusinessDetails';
import { createPng, pickLogo } from './pickLogo';

const TEXT = { name: 'Reyes Kitchens', phone: '0117 496 0123', email: 'sam@example.com' };

const fetchServerDetails = ({ context }: TestPhone) => fetchBusiness(getApiClient(context));

async function createPhoneWithSyncedDetails() {
  const phone = await createSignedInPhone();
  await saveBusinessText(phone.context, TEXT);
  await pickLogo(phone, await createPng(phone));
  await syncBusinessDetails(phone.context);
  return phone;
}

it('sends the details that were entered before sign-in', async () => {
  const phone = await createTestPhone();
  await launchApp(phone);
  await saveBusinessText(phone.context, TEXT);
  await pickLogo(phone, await createPng(phone));

  await signInByMail(phone.context, getTestServerUrl(), createTestEmail());

  await waitUntil(async () =>
    expect(await fetchServerDetails(phone)).toEqual({ text: TEXT, logoSha256: expect.any(String) }),
  );
});

it('sends an offline edit after a restart and a reconnection', async () => {
  const phone = await createSignedInPhone();
  phone.device.state.setState({ connectionType: 'offline' });
  await saveBusinessText(phone.context, TEXT);
  await launchApp(phone);

  phone.device.state.setState({ connectionType: 'cellular' });

  await waitUntil(async () => expect((await fetchServerDetails(phone)).text).toEqual(TEXT));
});

it('restores the details and the logo on a new phone', async () => {
  const oldPhone = await createPhoneWithSyncedDetails();
  const newPhone = await createSignedInPhone(getUser(oldPhone).email);

  await syncBusinessDetails(newPhone.context);

  const details = await getBusinessDetails(newPhone.context);
  expect(details).toMatchObject({ ...TEXT, logo: { width: 60, height: 20 } });
  expect(newPhone.device.listFiles()).toEqual([`Documents/${details.logo?.path}`]);
});

it('commits nothing, so wakes no worker, when the logo download fails again', async () => {
  const oldPhone = await createPhoneWithSyncedDetails();
  const { context } = await createSignedInPhone(getUser(oldPhone).email);
  jest.spyOn(context.platform.fileTransfer, 'downloadFile').mockResolvedValue({ status: 503 });
  await expect(syncBusinessDetails(context)).rejects.toMatchObject({ status: 503 });
  const handleCommit = jest.fn();
  context.database.subscribeToCommits(handleCommit);

  await expect(syncBusinessDetails(context)).rejects.toMatchObject({ status: 503 });

  expect(handleCommit).not.toHaveBeenCalled();
});

it('merges a field entered on a new phone with the fields of the account', async () => {
  const oldPhone = await createPhoneWithSyncedDetails();
  const newPhone = await createSignedInPhone(getUser(oldPhone).email);
  await saveBusinessText(newPhone.context, { name: '', phone: '07700 900123', email: '' });

  await syncBusinessDetails(newPhone.context);

  expect((await fetchServerDetails(oldPhone)).text).toEqual({ ...TEXT, phone: '07700 900123' });
});

it('removes a logo from the other phone', async () => {
  const firstPhone = await createPhoneWithSyncedDetails();
  const secondPhone = await createSignedInPhone(getUser(firstPhone).email);
  await syncBusinessDetails(secondPhone.context);

  await removeLogo(secondPhone.context);
  await syncBusinessDetails(secondPhone.context);
  await syncBusinessDetails(firstPhone.context);

  expect((await getBusinessDetails(firstPhone.context)).logo).toBeNull();
});

it('keeps a logo that was chosen during the upload of the previous one', async () => {
  const phone = await createSignedInPhone();
  await pickLogo(phone, await createPng(phone));
  const { fileTransfer } = phone.device.platform;
  const { uploadMultipart } = fileTransfer;
  jest.spyOn(fileTransfer, 'uploadMultipart').mockImplementationOnce(async (request) => {
    const reply = await uploadMultipart(request);
    await pickLogo(phone, await createPng(phone, { width: 32, height: 32 }));
    return reply;
  });

  await syncBusinessDetails(phone.context);
  const { logoSha256: firstSha256 } = await fetchServerDetails(phone);
  await syncBusinessDetails(phone.context);

  expect((await fetchServerDetails(phone)).logoSha256).not.toBe(firstSha256);
});

it('keeps an address that the server refuses on the phone, and sends the other fields', async () => {
  const phone = await createSignedInPhone();
  await saveBusinessText(phone.context, { ...TEXT, email: 'sam@office.invalid' });

  await syncBusinessDetails(phone.context);

  expect((await fetchServerDetails(phone)).text).toEqual({ ...TEXT, email: '' });
  expect((await getBusinessDetails(phone.context)).email).toBe('sam@office.invalid');
});

it("does not send one person's unsent details to the next person's account", async () => {
  const phone = await createPhoneWithSyncedDetails();
  await saveBusinessText(phone.context, { name: 'Reyes and Daughters' });
  await signOut(phone.context);
  await signInByMail(phone.context, getTestServerUrl(), createTestEmail());
  await confirmAccountSwitch(phone.context);

  await syncBusinessDetails(phone.context);

  expect(await fetchServerDetails(phone)).toEqual({
    text: { name: '', phone: '', email: '' },
    logoSha256: null,
  });
});

it('shows the business name and the logo on a share page', async () => {
  const phone = await createPhoneWithSyncedDetails();
  const link = await createLink(phone.context, await addFolder(phone), 7);

  const { data: html } = await axios.get(link.url);

  expect(html).toMatch(/<img class="business-logo"[^>]+>\s*Reyes Kitchens/);
});

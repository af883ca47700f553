import type { BusinessText, BusinessTextField } from '../domain/account/business';
import { patchUser } from './accountApi';
import { type ApiClient, requestJson, requestNoContent, type Schemas } from './ApiClient';
import { downloadServerFile, readUploadReply } from './fileApi';
import { runTransfer } from './runTransfer';

const LOGO_URL = '/me/logo';

const PROFILE_KEYS: Record<BusinessTextField, keyof Schemas['ProfileUpdate']> = {
  name: 'businessName',
  phone: 'businessPhone',
  email: 'businessEmail',
};

interface ServerBusiness {
  text: BusinessText;
  logoSha256: string | null;
}

export async function fetchBusiness(client: ApiClient): Promise<ServerBusiness> {
  const user = await requestJson<Schemas['UserResponse']>(client, { method: 'GET', url: '/me' });
  return {
    text: { name: user.businessName, phone: user.businessPhone, email: user.businessEmail },
    logoSha256: user.logoSha256,
  };
}

export async function patchBusinessField(
  client: ApiClient,
  field: BusinessTextField,
  value: string,
): Promise<void> {
  await patchUser(client, { [PROFILE_KEYS[field]]: value });
}

/** Resolves to the server's hash of the file. */
export async function uploadLogo(client: ApiClient, path: string): Promise<string | null> {
  const { platform, serverUrl, headers } = client;
  const reply = await runTransfer(platform, {}, (controls) =>
    platform.fileTransfer.uploadMultipart({
      ...controls,
      url: serverUrl + LOGO_URL,
      headers,
      path,
    }),
  );
  return (await readUploadReply<Schemas['UserResponse']>(client, reply)).logoSha256;
}

export function downloadLogo(client: ApiClient, path: string): Promise<void> {
  return downloadServerFile(client, { url: LOGO_URL, path });
}

export function deleteLogo(client: ApiClient): Promise<void> {
  return requestNoContent(client, { method: 'DELETE', url: LOGO_URL });
}

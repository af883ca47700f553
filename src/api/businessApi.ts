import type { BusinessText, BusinessTextField } from '../domain/business';
import { patchUser } from './accountApi';
import { type ApiClient, requestJson, requestNoContent, type Schemas } from './ApiClient';
import { ApiError } from './ApiError';
import { readUploadReply } from './fileApi';
import { runTransfer } from './runTransfer';

const LOGO_PATH = '/me/logo';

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
      url: serverUrl + LOGO_PATH,
      headers,
      path,
    }),
  );
  return (await readUploadReply<Schemas['UserResponse']>(client, reply)).logoSha256;
}

export async function downloadLogo(
  { platform, serverUrl, headers }: ApiClient,
  path: string,
): Promise<void> {
  const { status } = await runTransfer(platform, {}, (controls) =>
    platform.fileTransfer.downloadFile({ ...controls, url: serverUrl + LOGO_PATH, headers, path }),
  );
  if (status !== 200) {
    throw new ApiError('server_error', `Download of the logo got status=${status}`, status);
  }
}

export function deleteLogo(client: ApiClient): Promise<void> {
  return requestNoContent(client, { method: 'DELETE', url: LOGO_PATH });
}

import { requestSignIn, verifySignInCode } from '../src/services/account/signIn';
import type { ServiceContext } from '../src/services/ServiceContext';
import { getSignInCode, listMails, type Mail, waitForMail } from './devServerClient';

export async function requestSignInMail(
  context: ServiceContext,
  serverUrl: string,
  email: string,
): Promise<Mail> {
  const previousMails = await listMails(serverUrl, email);
  await requestSignIn(context, { serverUrl, email });
  return waitForMail(serverUrl, email, previousMails.length + 1);
}

/** Signs in through the real e-mail flow, reading the code from the development mailbox. */
export async function signInByMail(
  context: ServiceContext,
  serverUrl: string,
  email: string,
): Promise<void> {
  const mail = await requestSignInMail(context, serverUrl, email);
  await verifySignInCode(context, getSignInCode(mail) ?? '');
}

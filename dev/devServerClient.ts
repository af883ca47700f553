import axios from 'axios';

import { waitUntil } from './testing/waitUntil';

const client = axios.create({ proxy: false });

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** Faults of the media store. They affect every client of the server. */
export interface ServerFaults {
  shouldFail: boolean;
  delayMs: number;
}

/** Resolves to the mail for `recipient`, or to all mail, newest first. */
export async function listMails(serverUrl: string, recipient?: string): Promise<Mail[]> {
  const url = `${serverUrl}/dev/mailbox`;
  return (await client.get<Mail[]>(url, { params: { to: recipient } })).data;
}

/** Resolves to the newest mail once `recipient` has at least `mailCount`. */
export function waitForMail(serverUrl: string, recipient: string, mailCount = 1): Promise<Mail> {
  return waitUntil(async () => {
    const mails = await listMails(serverUrl, recipient);
    if (mails[0] === undefined || mails.length < mailCount) {
      throw new Error(`recipient=${recipient} did not receive mailCount=${mailCount}`);
    }
    return mails[0];
  });
}

/** Returns the deep link that a sign-in mail's web page opens, or null for any other mail. */
export function getSignInDeepLink(mail: Mail): string | null {
  const token = /\/auth\/open#token=([\w-]+)/.exec(mail.text)?.[1];
  return token === undefined ? null : `jobroll://sign-in?token=${token}`;
}

export function getSignInCode(mail: Mail): string | null {
  return /^\w{4}-\w{4}(?=\r?$)/m.exec(mail.text)?.[0] ?? null;
}

export async function getServerFaults(serverUrl: string): Promise<ServerFaults> {
  return (await client.get<ServerFaults>(`${serverUrl}/dev/faults`)).data;
}

export async function setServerFaults(serverUrl: string, faults: ServerFaults): Promise<void> {
  await client.put(`${serverUrl}/dev/faults`, faults);
}

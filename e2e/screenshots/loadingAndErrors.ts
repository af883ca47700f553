import { createEmail, openAccount } from '../support/account';
import { getButton } from '../support/controls';
import { executeSql } from '../support/database';
import { SERVER_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { createJob, JOB_NAME, openFolder, returnToJobs } from '../support/folders';
import type { Phone } from '../support/Phone';
import { saveScreenshots } from '../support/screenshots';
import { waitForBackup } from '../support/sync';

const SERVER_FAILURE = { status: 500, json: { code: 'internal_error', detail: 'failure' } };

/** Holds each request for `path` until the returned function fails it. */
async function holdRequests({ page }: Phone, path: string): Promise<() => void> {
  let release = (): void => undefined;
  const gate = new Promise<void>((resolve) => (release = resolve));
  await page.route(SERVER_URL + path, (route) => gate.then(() => route.fulfill(SERVER_FAILURE)));
  return release;
}

async function saveBothStates(phone: Phone, name: string, failRequests: () => void): Promise<void> {
  await saveScreenshots(phone, `${name}-loading`);
  failRequests();
  await getButton(phone.page, 'Try again').waitFor();
  await saveScreenshots(phone, `${name}-error`);
}

test('failed start', async ({ phone }) => {
  await phone.page.getByText('Create your first job folder').waitFor();
  await executeSql(phone, ['DROP TABLE app_state']);
  await phone.launchApp();
  await getButton(phone.page, 'Try again').waitFor();
  await saveScreenshots(phone, 'start-error');
});

test('first pull', async ({ phone }) => {
  const failRequests = await holdRequests(phone, '/sync*');
  await phone.signIn(createEmail(), 'Sam Reyes');
  await saveBothStates(phone, 'folder-list-first-pull', failRequests);
});

test('members', async ({ phone }) => {
  const { page } = phone;
  const failRequests = await holdRequests(phone, '/folders/*/members');
  await phone.signIn(createEmail(), 'Sam Reyes');
  await createJob(page, JOB_NAME);
  await returnToJobs(page);
  await waitForBackup(page);
  await openFolder(page, JOB_NAME);
  await getButton(page, 'Invite').click();
  await saveBothStates(phone, 'team', failRequests);
});

test('account usage', async ({ phone }) => {
  const failRequests = await holdRequests(phone, '/me/usage');
  await phone.signIn(createEmail(), 'Sam Reyes');
  await openAccount(phone.page);
  await saveBothStates(phone, 'account', failRequests);
});

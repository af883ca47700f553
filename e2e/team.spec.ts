import type { Page } from '@playwright/test';

import { waitForMail } from '../dev/devServerClient';
import { createEmail, signInNewUser } from './support/account';
import { addPhotos } from './support/camera';
import { getButton, pressSheetButton } from './support/controls';
import { SERVER_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import {
  chooseFolderOption,
  createJob,
  getFolderButton,
  getPhotoTiles,
  JOB_NAME,
  openFolder,
  returnToJobs,
} from './support/folders';
import { waitForBackup } from './support/sync';
import {
  acceptInvite,
  createSharedJob,
  getInviteCard,
  getInviteField,
  inviteCrew,
  openNewTeam,
  removeCrew,
  sendInvites,
} from './support/team';
import { openPhoto } from './support/viewer';

test("acceptance 9: the owner sees a crew member's photo, name and upload time", async ({
  phone: owner,
  openPhone,
}) => {
  const crew = await openPhone('crew');
  await createSharedJob(owner, crew);
  await getButton(owner.page, 'Back').click();

  await openFolder(crew.page, JOB_NAME);
  await addPhotos(crew, 1);

  await expect(getPhotoTiles(owner.page)).toContainText(['DM']);
  await openPhoto(owner.page);
  await expect(owner.page.getByText(/^Dana Moss · \d+ \w+, \d\d:\d\d$/)).toBeVisible();
});

test('several addresses are invited at once', async ({ phone }) => {
  const { page } = phone;
  const [firstEmail, secondEmail] = [createEmail('lee'), createEmail('kim')];
  await openNewTeam(phone);

  await sendInvites(page, `${firstEmail.toUpperCase()} ${secondEmail}`);

  await expect(page.getByRole('button', { name: /Pending$/ })).toContainText([
    firstEmail,
    secondEmail,
  ]);
  expect((await waitForMail(SERVER_URL, secondEmail)).subject).toContain(JOB_NAME);
});

test('a refused address stays in the field with its reason', async ({ phone }) => {
  const { page } = phone;
  await openNewTeam(phone);
  await page.route('**/folders/*/invites', (route) =>
    route.fulfill({ status: 422, json: { code: 'email_refused', detail: 'refused' } }),
  );

  await sendInvites(page, 'lee@example.com');

  await expect(page.getByText("lee@example.com: That address doesn't accept mail")).toBeVisible();
  await expect(getInviteField(page)).toHaveValue('lee@example.com');
});

test("a member's address is reported and leaves the field", async ({ phone }) => {
  const { page } = phone;
  const ownEmail = await signInNewUser(phone);
  await createJob(page, JOB_NAME);
  await getButton(page, 'Invite').click();

  await sendInvites(page, `${ownEmail}, ${createEmail('lee')}`);

  await expect(page.getByText(`${ownEmail}: This person is already a member.`)).toBeVisible();
  await expect(getInviteField(page)).toHaveValue('');
  await expect(page.getByRole('button', { name: /Pending$/ })).toHaveCount(1);
});

test("a cancelled invite leaves the invitee's folder list", async ({ phone: owner, openPhone }) => {
  const crew = await openPhone('crew');
  await openNewTeam(owner);
  const email = await inviteCrew(owner, crew);

  await owner.page.getByRole('button', { name: email }).click();
  await pressSheetButton(owner.page, 'Cancel invite');

  await expect(getInviteCard(crew.page)).toBeHidden();
});

test("a declined invite leaves the owner's member list", async ({ phone: owner, openPhone }) => {
  const crew = await openPhone('crew');
  await openNewTeam(owner);
  const pendingRow = owner.page.getByRole('button', { name: await inviteCrew(owner, crew) });
  await expect(pendingRow).toBeVisible();

  await getButton(crew.page, 'Decline').click();

  await expect(getInviteCard(crew.page)).toBeHidden();
  await expect(pendingRow).toBeHidden();
});

test('crew see a read-only team, and can leave it', async ({ phone: owner, openPhone }) => {
  const crew = await openPhone('crew');
  const { page } = crew;
  await createSharedJob(owner, crew);
  await openFolder(page, JOB_NAME);

  await getButton(page, 'Team').click();
  await expect(page.getByText('Dana Moss (you)')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText(['', 'Leave this folder']);

  await getButton(page, 'Leave this folder').click();
  await pressSheetButton(page, 'Leave');
  await expect(page.getByRole('heading', { name: 'Create your first job folder' })).toBeVisible();
});

test('a removed member is told where their offline photo went', async ({
  phone: owner,
  openPhone,
}) => {
  const crew = await openPhone('crew');
  await createSharedJob(owner, crew);
  await openFolder(crew.page, JOB_NAME);
  await crew.setState({ connectionType: 'offline' });
  await addPhotos(crew, 1);
  await returnToJobs(crew.page);
  await removeCrew(owner.page);

  await crew.setState({ connectionType: 'wifi' });

  await expect(crew.page.getByRole('alert')).toContainText("It's safe in “Recovered photos”.");
  await expect(getFolderButton(crew.page, 'Recovered photos')).toContainText('1 photo');
  await expect(getFolderButton(crew.page, JOB_NAME)).toBeHidden();
});

test('a refused folder deletion is undone with a message', async ({ phone: owner, openPhone }) => {
  const crew = await openPhone('crew');
  await createSharedJob(owner, crew);
  await getButton(owner.page, 'Back').click();
  await owner.setState({ connectionType: 'offline' });
  await openFolder(crew.page, JOB_NAME);
  await addPhotos(crew, 1);
  await returnToJobs(crew.page);
  await waitForBackup(crew.page);
  await chooseFolderOption(owner.page, 'Delete');
  await owner.page
    .getByRole('dialog', { name: /^Delete/ })
    .getByRole('button')
    .last()
    .click();
  await expect(owner.page.getByRole('heading', { name: 'Jobs' })).toBeVisible();

  await owner.setState({ connectionType: 'wifi' });

  await expect(owner.page.getByRole('alert')).toContainText(`“${JOB_NAME}” was kept`);
  await expect(getFolderButton(owner.page, JOB_NAME)).toContainText('1 photo');
});

test('signed out, "Team and share" shows "Sign in to use"', async ({ phone }) => {
  await createJob(phone.page, JOB_NAME);

  await getButton(phone.page, 'Share link').click();

  await expect(phone.page.getByRole('heading', { name: 'Sign in to use' })).toBeVisible();
});

test('"Needs connection" gives way to the members after a reconnect', async ({ phone }) => {
  const { page } = phone;
  await signInNewUser(phone);
  await createJob(page, JOB_NAME);
  await phone.setState({ connectionType: 'offline' });

  await getButton(page, 'Invite').click();
  await expect(page.getByText('Needs connection')).toBeVisible();

  await phone.setState({ connectionType: 'wifi' });
  await expect(page.getByText('Dana Moss (you)')).toBeVisible();
  await expect(page.getByText('Needs connection')).toBeHidden();
});

test.describe('a second job', () => {
  async function openSecondTeam(page: Page) {
    await getButton(page, 'Back').click();
    await returnToJobs(page);
    await createJob(page, 'Gym');
    await getButton(page, 'Invite').click();
  }

  test("offers the first job's crew", async ({ phone: owner, openPhone }) => {
    const crew = await openPhone('crew');
    await createSharedJob(owner, crew);
    await openSecondTeam(owner.page);

    await getButton(owner.page, 'Add Dana Moss').click();
    await getButton(owner.page, 'Invite').click();

    await expect(crew.page.getByRole('group', { name: 'Invite to Gym' })).toBeVisible();
  });

  test('adds one person on a double tap', async ({ phone }) => {
    const { page } = phone;
    await openNewTeam(phone);
    await sendInvites(page, `${createEmail()} ${createEmail()} ${createEmail()}`);
    await expect(page.getByText('3 invites sent')).toBeVisible();
    await openSecondTeam(page);
    const suggestions = page.getByRole('button', { name: /^Add /, disabled: false });
    await suggestions.first().click();

    await suggestions.first().dblclick();

    await expect(suggestions).toHaveCount(1);
  });

  test('keeps a long suggested address on the screen', async ({ phone }) => {
    const email = createEmail('accounts.harbourviewplumbingandheating');
    await openNewTeam(phone);
    await sendInvites(phone.page, email);
    await expect(phone.page.getByText('Invite sent')).toBeVisible();

    await openSecondTeam(phone.page);

    const label = getButton(phone.page, `Add ${email}`).getByText(email);
    await expect(label).toBeInViewport({ ratio: 1 });
  });

  test('removes a person from both jobs at once', async ({ phone: owner, openPhone }) => {
    const crew = await openPhone('crew');
    await openNewTeam(owner);
    const email = await inviteCrew(owner, crew);
    await acceptInvite(crew.page);
    await openSecondTeam(owner.page);
    await sendInvites(owner.page, email);

    await owner.page.getByRole('button', { name: /Pending$/ }).click();
    await owner.page.getByRole('button', { name: 'Remove from all your folders' }).click();
    await pressSheetButton(owner.page, 'Remove');

    await expect(crew.page.getByText('Create your first job folder')).toBeVisible();
  });
});

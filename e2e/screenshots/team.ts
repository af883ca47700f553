import { createEmail, signInNewUser } from '../support/account';
import { addPhotos } from '../support/camera';
import { getButton, getRadio, pressSheetButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { createJob, JOB_NAME, openFolder, returnToJobs } from '../support/folders';
import type { Phone } from '../support/Phone';
import { saveNarrowScreenshot, saveScreenshots } from '../support/screenshots';
import { PHOTO_FILE_URL, QUOTA_REFUSAL, waitForBackup } from '../support/sync';
import {
  acceptInvite,
  createLink,
  createSharedJob,
  inviteCrew,
  openNewTeam,
  removeCrew,
  sendInvites,
} from '../support/team';
import { openPhoto, pairWithCandidate } from '../support/viewer';

/** Adds two photos to the shared job and ends in the viewer. */
async function openSyncedPhoto(phone: Phone) {
  await openFolder(phone.page, JOB_NAME);
  await addPhotos(phone, 2);
  await openPhoto(phone.page);
  await phone.page.getByText('Synced').waitFor();
}

test('owner and crew', async ({ phone: owner, openPhone }) => {
  const { page } = owner;
  const crew = await openPhone('crew');
  await openNewTeam(owner);
  await inviteCrew(owner, crew);
  await saveScreenshots(crew, 'folder-list-invite');

  await acceptInvite(crew.page);
  await sendInvites(page, createEmail('lee'));
  await createLink(owner);
  await expect(page.getByRole('alert')).toBeHidden();
  await saveScreenshots(owner, 'team');
  await saveNarrowScreenshot(owner, 'team');

  await getButton(page, 'Revoke').click();
  await saveScreenshots(owner, 'team-revoke');

  await pressSheetButton(page, 'Cancel');
  await page.getByRole('button', { name: /^Dana Moss/ }).click();
  await pressSheetButton(page, 'Remove from this folder');
  await saveScreenshots(owner, 'team-remove');

  await pressSheetButton(page, 'Cancel');
  await page.getByRole('button', { name: /Pending$/ }).click();
  await saveScreenshots(owner, 'team-invite-options');

  await openFolder(crew.page, JOB_NAME);
  await saveScreenshots(crew, 'folder-detail-crew');

  await getButton(crew.page, 'Team').click();
  await crew.page.getByText('Dana Moss (you)').waitFor();
  await saveScreenshots(crew, 'team-crew');

  await getButton(crew.page, 'Leave this folder').click();
  await saveScreenshots(crew, 'team-leave');
});

test('removed member', async ({ phone: owner, openPhone }) => {
  const crew = await openPhone('crew');
  await createSharedJob(owner, crew);
  await openFolder(crew.page, JOB_NAME);
  await crew.setState({ connectionType: 'offline' });
  await addPhotos(crew, 1);
  await removeCrew(owner.page);
  await crew.setState({ connectionType: 'wifi' });
  await crew.page.getByText('This folder is no longer here').waitFor();
  await saveScreenshots(crew, 'folder-detail-removed');
});

test('removed member in Compare', async ({ phone: owner, openPhone }) => {
  const crew = await openPhone('crew');
  await createSharedJob(owner, crew);
  await openSyncedPhoto(crew);
  await getRadio(crew.page, 'After').click();
  await pairWithCandidate(crew.page);
  await removeCrew(owner.page);
  await crew.page.getByText('These photos are no longer a pair').waitFor();
  await saveScreenshots(crew, 'compare-removed');
});

test('removed member in Mark up', async ({ phone: owner, openPhone }) => {
  const crew = await openPhone('crew');
  await createSharedJob(owner, crew);
  await openSyncedPhoto(crew);
  await getButton(crew.page, 'Mark up').click();
  await removeCrew(owner.page);
  await crew.page.getByText('This photo is no longer here').waitFor();
  await saveScreenshots(crew, 'markup-removed');
});

test('share links', async ({ phone }) => {
  const { page } = phone;
  await createJob(page, JOB_NAME);
  await getButton(page, 'Share link').click();
  await saveScreenshots(phone, 'team-signed-out');

  await getButton(page, 'Back').click();
  await returnToJobs(page);
  await signInNewUser(phone);
  await waitForBackup(page);
  await phone.setState({ connectionType: 'offline' });
  await openFolder(page, JOB_NAME);
  await addPhotos(phone, 1);
  await getButton(page, 'Share link').click();
  await saveScreenshots(phone, 'team-offline');

  await page.route(PHOTO_FILE_URL, (route) => route.fulfill(QUOTA_REFUSAL));
  await phone.setState({ connectionType: 'wifi' });
  await createLink(phone);
  await expect(page.getByRole('alert')).toBeHidden();
  await saveScreenshots(phone, 'team-links');
  await saveNarrowScreenshot(phone, 'team-links');
});

import {
  addFolder,
  addPhoto,
  createSignedInPhone,
  createTestEmail,
  createTestPhone,
  getUser,
  listFolders,
  listPhotos,
  shareFolder,
  syncPhones,
} from '../../../../dev/testing/testPhone';
import { setDisplayName } from '../../account/profile';
import { movePhotos, setPhotoNote } from '../../library/editPhotos';
import { endMembership, inviteMembers, leaveFolder, listMembers, listMyInvites } from '../team';

let owner;
let crew;
let folderId;

beforeEach(async () => {
  owner = await createSignedInPhone();
  crew = await createSignedInPhone();
  folderId = await addFolder(owner, 'Deck');
});

it('shows an invitee nothing before they accept', async () => {
  await addPhoto(owner, folderId);

  await inviteMembers(owner.context, folderId, getUser(crew).email);
  await syncPhones(owner, crew);

  expect(await listMyInvites(crew.context)).toMatchObject([{ folderName: 'Deck' }]);
  expect(await listFolders(crew)).toEqual([]);
});

it("brings a folder's older photos on accept", async () => {
  await addPhoto(owner, folderId);
  await addPhoto(owner, folderId);
  await addPhoto(owner, await addFolder(owner, 'Steps', folderId));
  await addFolder(crew, 'Advances the cursor');
  await syncPhones(owner, crew);

  await shareFolder(owner, crew, folderId);

  expect(await listPhotos(crew)).toHaveLength(3);
});

it('shows crew a shared subfolder as a root', async () => {
  const id = await addFolder(owner, 'Steps', folderId);

  await shareFolder(owner, crew, id);

  expect(await listFolders(crew)).toMatchObject([{ id, parentId: null, hiddenAncestorCount: 1 }]);
});

it("shows the owner a crew member's photo with their name and upload time", async () => {
  await setDisplayName(crew.context, 'Maria Reyes');
  await shareFolder(owner, crew, folderId);

  await addPhoto(crew, folderId);
  await syncPhones(crew, owner);

  expect(await listPhotos(owner)).toMatchObject([
    { uploaderName: 'Maria Reyes', uploadedAt: expect.any(Number) },
  ]);
});

it('takes the folder from a removed member and leaves their photos with the owner', async () => {
  const membershipId = await shareFolder(owner, crew, folderId);
  await addPhoto(crew, folderId);
  await syncPhones(crew);

  await endMembership(owner.context, membershipId);
  await syncPhones(crew);

  expect(await listFolders(crew)).toEqual([]);
  expect(crew.device.listFiles()).toEqual([]);
  expect(await listPhotos(owner)).toMatchObject([{ uploaderId: getUser(crew).id }]);
});

it("sends a member's waiting edits before they leave", async () => {
  const { id } = await addPhoto(owner, folderId);
  await syncPhones(owner);
  const membershipId = await shareFolder(owner, crew, folderId);
  await setPhotoNote(crew.context, id, 'Last word');

  await leaveFolder(crew.context, membershipId);
  await syncPhones(owner);

  expect(await listFolders(crew)).toEqual([]);
  expect(await listPhotos(owner)).toMatchObject([{ note: 'Last word' }]);
});

it('forgets a declined invite, which the owner can still cancel', async () => {
  await inviteMembers(owner.context, folderId, getUser(crew).email);
  const [invite] = await listMyInvites(crew.context);

  await endMembership(crew.context, invite.id);

  expect(await listMembers(owner.context, folderId)).toMatchObject([{ role: 'owner' }]);
  await expect(endMembership(owner.context, invite.id)).resolves.toBeUndefined();
});

it('matches an address that was invited in another case', async () => {
  const { email } = getUser(crew);
  await inviteMembers(owner.context, folderId, `${email.toUpperCase()} `);

  await shareFolder(owner, crew, folderId);

  expect(await listMembers(owner.context, folderId)).toMatchObject([
    { role: 'owner' },
    { email, status: 'active' },
  ]);
});

it('reports the result for each of several addresses', async () => {
  const emails = [getUser(owner).email, createTestEmail()];

  expect(await inviteMembers(owner.context, folderId, emails.join(', '))).toMatchObject([
    { email: emails[0], error: { code: 'already_member' } },
    { email: emails[1], error: null },
  ]);
});

it('sends a waiting move before it invites', async () => {
  const { id } = await addPhoto(owner, folderId);
  await syncPhones(owner);
  await movePhotos(owner.context, [id], await addFolder(owner, 'Private'));

  await shareFolder(owner, crew, folderId);

  expect(await listPhotos(crew)).toEqual([]);
});

it('lists the owner of a folder that the server does not have yet', async () => {
  expect(await listMembers(owner.context, folderId)).toMatchObject([
    { role: 'owner', email: getUser(owner).email },
  ]);
});

it('needs a connection to invite', async () => {
  owner.device.state.setState({ connectionType: 'offline' });

  await expect(inviteMembers(owner.context, folderId, createTestEmail())).rejects.toMatchObject({
    code: 'needs_connection',
  });
});

it('needs a session to list invites', async () => {
  const { context } = await createTestPhone();

  await expect(listMyInvites(context)).rejects.toMatchObject({ code: 'signed_out' });
});

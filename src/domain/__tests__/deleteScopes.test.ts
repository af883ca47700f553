import { buildFolder, buildPhoto } from '../../../dev/testing/builders';
import { DELETE_SCOPES, planDelete, planPhotoDeletes, selectDefaultScope } from '../deleteScopes';
import { buildFolderTree } from '../folders/folderTree';

const OWNER = { userId: 'sam', isSignedIn: true };
const CREW = { userId: 'dana', isSignedIn: true };
const tree = buildFolderTree([buildFolder({ id: 'job', ownerId: 'sam' })]);

function getAllowedScopes(actor, photoOverrides) {
  const photo = buildPhoto({ folderId: 'job', uploaderId: 'sam', ...photoOverrides });
  return DELETE_SCOPES.filter((scope) => planDelete(scope, [photo], tree, actor).photos.length > 0);
}

it.each([
  ['local', ['both']],
  ['queued', ['both']],
  ['uploading', ['both']],
  ['failed', ['both']],
  ['synced', ['device', 'cloud', 'both']],
  ['cloudOnly', ['both']],
])('allows a %s photo the scopes %j', (syncState, expectedScopes) => {
  expect(getAllowedScopes(OWNER, { syncState })).toEqual(expectedScopes);
});

it('refuses the device scope while signed out', () => {
  expect(getAllowedScopes({ ...OWNER, isSignedIn: false }, { syncState: 'synced' })).toEqual([
    'cloud',
    'both',
  ]);
});

it("allows crew only the device scope for another person's photo", () => {
  expect(getAllowedScopes(CREW, { syncState: 'synced' })).toEqual(['device']);
});

it("allows the owner every scope for a crew member's photo", () => {
  expect(getAllowedScopes(OWNER, { syncState: 'synced', uploaderId: 'dana' })).toEqual(
    DELETE_SCOPES,
  );
});

it('applies a scope to the part of a mixed selection that allows it', () => {
  const synced = buildPhoto({ folderId: 'job', syncState: 'synced' });
  const queued = buildPhoto({ folderId: 'job', syncState: 'queued' });

  expect(planDelete('device', [synced, queued], tree, OWNER)).toEqual({
    photos: [synced],
    restriction: 'notUploaded',
  });
});

it.each([
  ['synced', true, 'device'],
  ['queued', true, 'both'],
  ['synced', false, null],
])(
  'preselects for a %s photo, with isSignedIn=%s, the scope %s',
  (syncState, isSignedIn, expectedScope) => {
    const photo = buildPhoto({ folderId: 'job', syncState });

    const plans = planPhotoDeletes([photo], tree, { ...OWNER, isSignedIn });

    expect(selectDefaultScope(plans)).toBe(expectedScope);
  },
);

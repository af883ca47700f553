import type { Actor } from './account';
import { type FolderTree, getFolder } from './folderTree';
import { canRemovePhoto } from './permissions';
import { isStoredOnServer, type Photo } from './photo';

export const DELETE_SCOPES = ['device', 'cloud', 'both'] as const;
export type DeleteScope = (typeof DELETE_SCOPES)[number];

export type DeleteRestriction =
  'notUploader' | 'notUploaded' | 'notOnDevice' | 'onlyCopy' | 'signedOut';

export interface DeletePlan {
  /** The photos that allow the scope. The rest stay as they are. */
  photos: Photo[];
  /** Why the first of the other photos does not allow it. */
  restriction: DeleteRestriction | null;
}

function getDeleteRestriction(
  scope: DeleteScope,
  photo: Photo,
  tree: FolderTree,
  actor: Actor,
): DeleteRestriction | null {
  if (scope !== 'device' && !canRemovePhoto(actor, photo, getFolder(tree, photo.folderId))) {
    return 'notUploader';
  }
  if (scope === 'both') {
    return null;
  }
  if (!isStoredOnServer(photo)) {
    return 'notUploaded';
  }
  if (photo.syncState === 'cloudOnly') {
    return scope === 'device' ? 'notOnDevice' : 'onlyCopy';
  }
  return scope === 'device' && !actor.isSignedIn ? 'signedOut' : null;
}

export function planDelete(
  scope: DeleteScope,
  photos: Photo[],
  tree: FolderTree,
  actor: Actor,
): DeletePlan {
  const plan: DeletePlan = { photos: [], restriction: null };
  for (const photo of photos) {
    const restriction = getDeleteRestriction(scope, photo, tree, actor);
    if (restriction === null) {
      plan.photos.push(photo);
    }
    plan.restriction ??= restriction;
  }
  return plan;
}

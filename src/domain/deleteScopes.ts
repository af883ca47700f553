import type { Actor } from './account/account';
import type { Folder } from './folders/folder';
import { type FolderTree, getFolder } from './folders/folderTree';
import { canEditFolder, canRemovePhoto } from './permissions';
import { isStoredOnServer, type Photo } from './photos/photo';

export const DELETE_SCOPES = ['device', 'cloud', 'both'] as const;
export type DeleteScope = (typeof DELETE_SCOPES)[number];

type DeleteRestriction =
  'notOwner' | 'notUploader' | 'notUploaded' | 'notOnDevice' | 'onlyCopy' | 'signedOut';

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

export type DeletePlans = Record<DeleteScope, DeletePlan>;

export function planPhotoDeletes(photos: Photo[], tree: FolderTree, actor: Actor): DeletePlans {
  // `photos` and `tree` can have been read on either side of a commit.
  const knownPhotos = photos.filter(({ folderId }) => tree.foldersById.has(folderId));
  return {
    device: planDelete('device', knownPhotos, tree, actor),
    cloud: planDelete('cloud', knownPhotos, tree, actor),
    both: planDelete('both', knownPhotos, tree, actor),
  };
}

/** `photos` are those of the folder's subtree. */
export function planFolderDeletes(
  folder: Folder,
  photos: Photo[],
  tree: FolderTree,
  actor: Actor,
): DeletePlans {
  const plans = planPhotoDeletes(photos, tree, actor);
  const refusal: DeletePlan = { photos: [], restriction: 'notOwner' };
  return canEditFolder(actor, folder) ? plans : { ...plans, cloud: refusal, both: refusal };
}

/**
 * True when `plan` leaves a photo that needs the folder. The folder then keeps its members and
 * links. `photos` are those of the folder's subtree.
 */
export function isFolderKept(scope: DeleteScope, plan: DeletePlan, photos: Photo[]): boolean {
  const blockingPhotos =
    scope === 'cloud' ? photos.filter(({ syncState }) => syncState !== 'local') : photos;
  return scope === 'device' || plan.photos.length < blockingPhotos.length;
}

/** The scope that loses nothing, else the only one that applies, else none. */
export function selectDefaultScope(plans: DeletePlans): DeleteScope | null {
  const [firstScope = null, ...otherScopes] = DELETE_SCOPES.filter(
    (scope) => plans[scope].photos.length > 0,
  );
  return firstScope === 'device' || otherScopes.length === 0 ? firstScope : null;
}

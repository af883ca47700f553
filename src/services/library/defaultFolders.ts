import { selectFolderTree, updateFolders } from '../../database/folderQueries';
import type { Executor } from '../../database/openDatabase';
import { findFolderByName } from '../../domain/folderName';
import { getChildren } from '../../domain/folderTree';
import { isFolderOwner } from '../../domain/permissions';
import { getActor, type ServiceContext } from '../ServiceContext';
import { recordNewFolder } from './editFolders';

/** Resolves to the id of the user's own root folder for photos that have no other folder. */
export async function findOrCreateDefaultFolder(
  context: ServiceContext,
  transaction: Executor,
  kind: 'unsorted' | 'recovered',
): Promise<string> {
  const name = context.i18n.t(`folders.defaultNames.${kind}`);
  const ownRoots = getChildren(await selectFolderTree(transaction), null).filter((root) =>
    isFolderOwner(getActor(context), root),
  );
  const folder = findFolderByName(ownRoots, name);
  if (folder === undefined) {
    return recordNewFolder(context, transaction, { parentId: null, name });
  }
  // An archived folder would hide the photos that arrive in it.
  await updateFolders(transaction, [folder.id], { archivedAt: null });
  return folder.id;
}

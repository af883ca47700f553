import { selectFolderTree, updateFolders } from '../../database/folderQueries';
import type { Executor } from '../../database/openDatabase';
import type { Folder } from '../../domain/folders/folder';
import { findFolderByName } from '../../domain/folders/folderName';
import { getChildren } from '../../domain/folders/folderTree';
import { LANGUAGES } from '../../domain/language';
import { isFolderOwner } from '../../domain/permissions';
import { getActor, type ServiceContext } from '../ServiceContext';
import { recordNewFolder } from './editFolders';

/** Resolves to the user's own root folder for photos that have no other folder. */
export async function findOrCreateDefaultFolder(
  context: ServiceContext,
  transaction: Executor,
  kind: 'unsorted' | 'recovered',
): Promise<Pick<Folder, 'id' | 'name'>> {
  const { t } = context.i18n;
  const nameKey = `folders.defaultNames.${kind}` as const;
  const ownRoots = getChildren(await selectFolderTree(transaction), null).filter((root) =>
    isFolderOwner(getActor(context), root),
  );
  // A folder keeps the name that it was created with when the language changes.
  const folder = [t(nameKey), ...LANGUAGES.map((language) => t(nameKey, { lng: language }))]
    .map((name) => findFolderByName(ownRoots, name))
    .find((match) => match !== undefined);
  if (folder === undefined) {
    const name = t(nameKey);
    return { id: await recordNewFolder(context, transaction, { parentId: null, name }), name };
  }
  // An archived folder would hide the photos that arrive in it.
  await updateFolders(transaction, [folder.id], { archivedAt: null });
  return folder;
}

import { readAppState, writeAppState } from '../../database/appStateQueries';
import { selectFolderTree } from '../../database/folderQueries';
import { getFolder } from '../../domain/folders/folderTree';
import { buildFolderChoice, type FolderChoice } from '../../domain/location/autoFolder';
import type { Position } from '../../domain/location/position';
import type { ServiceContext } from '../ServiceContext';

export function getFolderChoice({ database }: ServiceContext): Promise<FolderChoice | null> {
  return readAppState(database.reader, 'folderChoice');
}

export function saveFolderChoice(
  { database }: ServiceContext,
  folderId: string,
  position: Position,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const tree = await selectFolderTree(transaction);
    const choice = buildFolderChoice(tree, getFolder(tree, folderId), position);
    await writeAppState(transaction, 'folderChoice', choice);
  });
}

export function clearFolderChoice({ database }: ServiceContext): Promise<void> {
  return database.runTransaction((transaction) => writeAppState(transaction, 'folderChoice', null));
}

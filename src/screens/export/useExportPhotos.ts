import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ExportPhoto } from '../../domain/export/exportContent';
import { type FolderTree, getDescendants } from '../../domain/folders/folderTree';
import { getIds } from '../../domain/records';
import { queryKeys } from '../../hooks/queryKeys';
import { useServiceContext } from '../../hooks/useServiceContext';
import { listExportPhotos } from '../../services/library/readLibrary';

/** The photos of the folder's subtree, oldest first. */
export function useExportPhotos(
  tree: FolderTree | undefined,
  folderId: string,
): UseQueryResult<ExportPhoto[]> {
  const context = useServiceContext();
  const folderIds = tree && [folderId, ...getIds(getDescendants(tree, folderId))].sort();
  return useQuery({
    queryKey: queryKeys.exportPhotos(folderIds),
    queryFn: folderIds === undefined ? skipToken : () => listExportPhotos(context, folderIds),
    // A subfolder that sync adds changes the key, which must not unmount a running export.
    placeholderData: keepPreviousData,
  });
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { FolderSummary } from '../domain/folders/folderSummary';
import { buildFolderTree, type FolderTree } from '../domain/folders/folderTree';
import { listFolderSummaries } from '../services/library/readLibrary';
import { queryKeys } from './queryKeys';
import { useServiceContext } from './useServiceContext';

/** Every folder with its totals, the most recently active sibling first. */
export function useFolderTree(): UseQueryResult<FolderTree<FolderSummary>> {
  const context = useServiceContext();
  return useQuery({
    queryKey: queryKeys.folderSummaries,
    queryFn: () => listFolderSummaries(context),
    select: buildFolderTree<FolderSummary>,
  });
}

import { partition } from 'es-toolkit';
import FolderSearch from 'lucide-react-native/icons/folder-search';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';

import { getUnarchivedChildren } from '../../domain/folders/folderArchive';
import { type FolderRow, listFolderRows } from '../../domain/folders/folderRows';
import { searchFolders } from '../../domain/folders/folderSearch';
import type { FolderSummary } from '../../domain/folders/folderSummary';
import { type FolderTree, getFolderPath } from '../../domain/folders/folderTree';
import { getIds, toggleId } from '../../domain/records';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../SearchField';
import { FolderPickerRow } from './FolderPickerRow';
import { NewSubfolderRow } from './NewSubfolderRow';

export interface FolderPickerOptions {
  selectedFolderId?: string | null;
  /** Shown above the folders while nothing is searched. */
  header?: ReactNode;
  /** Returns why the folder cannot be chosen, or null when it can. */
  getDisabledReason?: (folder: FolderSummary, tree: FolderTree) => string | null;
  onSelect: (folderId: string) => void;
}

interface FolderPickerListProps extends FolderPickerOptions {
  tree: FolderTree<FolderSummary>;
  onQueryChange: (query: string) => void;
}

function listPickerRows(
  tree: FolderTree<FolderSummary>,
  query: string,
  expandedIds: ReadonlySet<string>,
  selectedJobId: string | undefined,
): FolderRow<FolderSummary>[] {
  if (query === '') {
    const [selectedJobs, otherJobs] = partition(
      getUnarchivedChildren(tree, null),
      ({ id }) => id === selectedJobId,
    );
    return [...selectedJobs, ...otherJobs].flatMap((job) => listFolderRows(tree, job, expandedIds));
  }
  return searchFolders(tree, query).map((folder) => ({
    folder,
    level: 0,
    isExpandable: false,
    isExpanded: false,
  }));
}

export function FolderPickerList({
  tree,
  onQueryChange,
  selectedFolderId,
  header,
  getDisabledReason,
  onSelect,
}: FolderPickerListProps): ReactElement {
  const { t } = useTranslation();
  const [input, setInput] = useState('');
  const selectedFolder = selectedFolderId ? tree.foldersById.get(selectedFolderId) : undefined;
  const selectedPathIds = useMemo(
    () => (selectedFolder ? getIds(getFolderPath(tree, selectedFolder.id)) : []),
    [tree, selectedFolder],
  );
  const [expandedIds, setExpandedIds] = useState<ReadonlySet<string>>(new Set(selectedPathIds));
  const query = input.trim();
  const rows = useMemo(
    () => listPickerRows(tree, query, expandedIds, selectedPathIds[0]),
    [tree, query, expandedIds, selectedPathIds],
  );

  function changeInput(text: string): void {
    setInput(text);
    onQueryChange(text.trim());
  }

  return (
    <>
      <SearchField label={t('folders.picker.search')} query={input} onChange={changeInput} />
      <FlatList
        data={rows}
        keyExtractor={({ folder }) => folder.id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          query === '' ? (
            <>
              {header}
              {selectedFolder && (
                <NewSubfolderRow tree={tree} selectedFolder={selectedFolder} onCreated={onSelect} />
              )}
            </>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={FolderSearch}
            title={t(query === '' ? 'folders.picker.empty' : 'folders.picker.noMatches')}
            message={t('folders.picker.emptyHint')}
          />
        }
        renderItem={({ item: row }) => (
          <FolderPickerRow
            tree={tree}
            row={row}
            isSelected={row.folder.id === selectedFolderId}
            disabledReason={getDisabledReason?.(row.folder, tree) ?? null}
            onSelect={onSelect}
            onToggle={(folderId) => setExpandedIds((ids) => toggleId(ids, folderId))}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { padding: 8 },
});

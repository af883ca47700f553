import { sumBy } from 'es-toolkit';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { NewFolderSheet } from '../../components/sheets/NewFolderSheet';
import { Skeleton } from '../../components/Skeleton';
import { getUnarchivedChildren } from '../../domain/folders/folderArchive';
import { useFolderTree } from '../../hooks/useFolderTree';
import { useAppNavigation } from '../../navigation/routes';
import { GUTTER } from '../../theme/metrics';
import { JobList } from './JobList';
import { SearchResults } from './SearchResults';

export function FolderListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: tree, error, isPending, isLoadingError, refetch } = useFolderTree();
  const [input, setInput] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const query = useDeferredValue(input.trim());

  const hasFolders = tree !== undefined && tree.foldersById.size > 0;
  const isSearching = hasFolders && query !== '';
  const jobs = tree === undefined ? [] : getUnarchivedChildren(tree, null);
  const totals = [
    t('folderList.jobCount', { count: jobs.length }),
    t('common.photoCount', { count: sumBy(jobs, ({ photoCount }) => photoCount) }),
  ];

  function openNewFolder(folderId: string): void {
    setInput('');
    navigation.navigate('FolderDetail', { folderId });
  }

  return (
    <Screen>
      <Header title={t('folderList.title')} subtitle={hasFolders ? totals.join(' · ') : undefined}>
        <IconButton
          icon={FolderPlus}
          label={t('folderList.newFolder')}
          onPress={() => setIsCreating(true)}
        />
      </Header>
      {isPending && <Skeleton rowCount={5} rowHeight={88} style={styles.skeleton} />}
      {isLoadingError && <ErrorState error={error} onRetry={refetch} />}
      {hasFolders && (
        <SearchField label={t('folderList.search.label')} query={input} onChange={setInput} />
      )}
      {tree && (
        <View style={styles.lists}>
          {/* The jobs stay laid out during a search, which keeps their scroll position. */}
          <View
            aria-hidden={isSearching}
            collapsable={false}
            style={[StyleSheet.absoluteFill, isSearching && styles.hidden]}
          >
            <JobList tree={tree} onCreate={() => setIsCreating(true)} />
          </View>
          {isSearching && <SearchResults tree={tree} query={query} />}
        </View>
      )}
      {isCreating && (
        <NewFolderSheet
          parentId={null}
          initialName={input.trim()}
          onCreated={openNewFolder}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  lists: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  skeleton: { marginHorizontal: GUTTER },
});

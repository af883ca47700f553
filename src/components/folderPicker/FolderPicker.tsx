import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFolderTree } from '../../hooks/useFolderTree';
import { GUTTER } from '../../theme/metrics';
import { ErrorState } from '../ErrorState';
import { IconButton } from '../IconButton';
import { NewFolderSheet } from '../sheets/NewFolderSheet';
import { Sheet } from '../sheets/Sheet';
import { Skeleton } from '../Skeleton';
import { FolderPickerList, type FolderPickerOptions } from './FolderPickerList';

interface FolderPickerProps extends FolderPickerOptions {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

/** Stays open after `onSelect`, so that the caller can close it when the work has succeeded. */
export function FolderPicker({
  title,
  subtitle,
  onClose,
  ...options
}: FolderPickerProps): ReactElement {
  const { t } = useTranslation();
  const { data: tree, error, isPending, isLoadingError, refetch } = useFolderTree();
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);

  return (
    <>
      <Sheet
        title={title}
        subtitle={subtitle}
        isScrollable={false}
        hasCloseButton
        accessory={
          <IconButton
            variant="soft"
            icon={FolderPlus}
            label={t('folders.new.job.title')}
            onPress={() => setIsCreating(true)}
          />
        }
        onClose={onClose}
      >
        <View style={styles.body}>
          {isPending && <Skeleton rowCount={5} rowHeight={52} style={styles.skeleton} />}
          {isLoadingError && <ErrorState error={error} onRetry={refetch} />}
          {tree && <FolderPickerList tree={tree} onQueryChange={setQuery} {...options} />}
        </View>
      </Sheet>
      {isCreating && (
        <NewFolderSheet
          parentId={null}
          initialName={query}
          onCreated={options.onSelect}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the search field still while the results change.
  body: { height: 480, flexShrink: 1 },
  skeleton: { marginHorizontal: GUTTER },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExpandButton } from '../../components/ExpandButton';
import { Touchable } from '../../components/Touchable';
import type { FolderRow } from '../../domain/folders/folderRows';
import type { FolderSummary } from '../../domain/folders/folderSummary';
import { useAppNavigation } from '../../navigation/routes';
import { GAP } from '../../theme/metrics';
import { JobSummary } from './JobSummary';
import { SubfolderSummary } from './SubfolderSummary';

interface JobTreeRowProps {
  row: FolderRow<FolderSummary>;
  onToggle: (folderId: string) => void;
}

export function JobTreeRow({ row, onToggle }: JobTreeRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { folder, level } = row;
  return (
    <View style={styles.row}>
      <Touchable
        style={styles.link}
        onPress={() => navigation.navigate('FolderDetail', { folderId: folder.id })}
      >
        {level === 0 ? (
          <JobSummary folder={folder} />
        ) : (
          <SubfolderSummary folder={folder} level={level} />
        )}
      </Touchable>
      <ExpandButton row={row} onToggle={onToggle} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 6 },
  link: {
    flex: 1,
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    padding: 10,
  },
});

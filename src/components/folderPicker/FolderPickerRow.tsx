import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FolderRow } from '../../domain/folders/folderRows';
import type { FolderSummary } from '../../domain/folders/folderSummary';
import type { FolderTree } from '../../domain/folders/folderTree';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/metrics';
import { describeFolder, describeFolderWithPath } from '../describeFolder';
import { ExpandButton } from '../ExpandButton';
import { FolderCover } from '../FolderCover';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

const LEVEL_INDENT = 18;

interface FolderPickerRowProps {
  tree: FolderTree;
  row: FolderRow<FolderSummary>;
  isSelected: boolean;
  disabledReason: string | null;
  onSelect: (folderId: string) => void;
  onToggle: (folderId: string) => void;
}

export function FolderPickerRow({
  tree,
  row,
  isSelected,
  disabledReason,
  onSelect,
  onToggle,
}: FolderPickerRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { folder, level } = row;
  const description =
    level === 0 ? describeFolderWithPath(t, tree, folder) : describeFolder(t, tree, folder);

  return (
    <View
      style={[styles.row, isSelected && styles.selected, { paddingLeft: level * LEVEL_INDENT }]}
    >
      <ListRow
        role="radio"
        aria-checked={isSelected}
        title={folder.name}
        subtitle={disabledReason ?? description}
        isDisabled={disabledReason !== null}
        leading={
          <View style={disabledReason !== null && styles.disabledCover}>
            <FolderCover folder={folder} size={40} />
          </View>
        }
        trailing={isSelected ? <Icon icon={Check} color="primary" /> : null}
        style={styles.choice}
        onPress={() => onSelect(folder.id)}
      />
      <ExpandButton row={row} onToggle={onToggle} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.field },
  selected: { backgroundColor: colors.primarySoft },
  choice: { flex: 1, paddingHorizontal: 10 },
  disabledCover: { opacity: 0.45 },
}));

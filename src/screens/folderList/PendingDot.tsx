import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FolderSummary } from '../../domain/folders/folderSummary';
import { useHasAccount } from '../../hooks/useSession';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/metrics';

interface PendingDotProps {
  folder: FolderSummary;
}

export function PendingDot({
  folder: { pendingUploadCount },
}: PendingDotProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasAccount = useHasAccount();
  if (!hasAccount || pendingUploadCount === 0) {
    return null;
  }
  return (
    <View
      role="img"
      aria-label={t('folderList.pending', { count: pendingUploadCount })}
      style={styles.dot}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  dot: { width: 8, height: 8, borderRadius: RADII.pill, backgroundColor: colors.pending },
}));

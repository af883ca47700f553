import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FolderSummary } from '../../domain/folderSummary';
import { useActor } from '../../hooks/useSession';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/metrics';

interface PendingDotProps {
  folder: FolderSummary;
}

/** Until the first sign-in, uploads wait without being shown. */
export function PendingDot({
  folder: { pendingUploadCount },
}: PendingDotProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { userId } = useActor();
  if (userId === null || pendingUploadCount === 0) {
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

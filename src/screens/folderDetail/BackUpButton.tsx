import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { useBackUp } from '../../hooks/useBackUp';
import { usePhotoEntries } from '../../hooks/usePhotos';
import { useHasAccount } from '../../hooks/useSession';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/metrics';

interface BackUpButtonProps {
  folderId: string;
  photoIds: string[];
  onQueued: () => void;
}

/** Floats above the action bar while the selection has photos that are only on this phone. */
export function BackUpButton({
  folderId,
  photoIds,
  onQueued,
}: BackUpButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasAccount = useHasAccount();
  const backUp = useBackUp();
  const { data: entries = [] } = usePhotoEntries(folderId);
  const selectedIds = new Set(photoIds);
  const count = entries.filter(
    ({ id, syncState }) => syncState === 'local' && selectedIds.has(id),
  ).length;

  if (!hasAccount || count === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Button
        isCompact
        icon={CloudUpload}
        label={t('viewer.backUp.selection', { count })}
        isLoading={backUp.isPending}
        style={styles.button}
        onPress={() => backUp.mutate(photoIds, { onSuccess: onQueued })}
      />
    </View>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  row: { alignItems: 'center', paddingBottom: 10, pointerEvents: 'box-none' },
  button: { borderRadius: RADII.pill, boxShadow: shadows.floating },
}));

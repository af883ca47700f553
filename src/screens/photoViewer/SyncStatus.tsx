import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import type { Photo } from '../../domain/photos/photo';
import { useBackUp } from '../../hooks/useBackUp';
import { useHasAccount } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/routes';

const BADGES = {
  local: { icon: Smartphone, tone: 'neutral' },
  queued: { icon: Clock, tone: 'warning' },
  uploading: { icon: ArrowUp, tone: 'primary' },
  synced: { icon: Check, tone: 'success' },
  failed: { icon: TriangleAlert, tone: 'danger' },
  cloudOnly: { icon: Cloud, tone: 'primary' },
} as const;

interface SyncStatusProps {
  photo: Photo;
}

export function SyncStatus({ photo }: SyncStatusProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const backUp = useBackUp();
  const hasAccount = useHasAccount();
  const syncState = hasAccount ? photo.syncState : 'local';

  return (
    <View style={styles.status}>
      <Badge {...BADGES[syncState]} label={t(`viewer.syncStates.${syncState}`)} />
      {hasAccount && syncState === 'local' && (
        <Button
          variant="link"
          label={t('viewer.backUp.action')}
          isLoading={backUp.isPending}
          onPress={() => backUp.mutate([photo.id])}
        />
      )}
      {syncState === 'failed' && (
        <Button
          variant="link"
          label={t('viewer.seeFailure')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Sync' })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
  },
});

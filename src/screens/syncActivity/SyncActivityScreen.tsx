import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useActor } from '../../hooks/useSession';
import { GUTTER } from '../../theme/metrics';
import { ActivityList } from './ActivityList';
import { ConnectionBadge } from './ConnectionBadge';
import { SignedOutActivity } from './SignedOutActivity';

export function SyncActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const { isSignedIn } = useActor();
  const hasLargeText = useHasLargeText();

  return (
    <Screen>
      <Header title={t('syncActivity.title')}>
        {isSignedIn && !hasLargeText && <ConnectionBadge />}
      </Header>
      {isSignedIn && hasLargeText && (
        <View style={styles.badgeRow}>
          <ConnectionBadge />
        </View>
      )}
      {isSignedIn ? <ActivityList /> : <SignedOutActivity />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  badgeRow: { flexDirection: 'row', paddingHorizontal: GUTTER, paddingBottom: 8 },
});

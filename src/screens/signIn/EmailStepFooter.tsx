import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatServerUrl } from '../../domain/account/serverUrl';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/routes';
import { signOut } from '../../services/account/session';
import { MIN_TARGET_SIZE } from '../../theme/metrics';

interface EmailStepFooterProps {
  /** Null while the form has a field for it. */
  serverUrl: string | null;
  onEditServer: () => void;
}

export function EmailStepFooter({ serverUrl, onEditServer }: EmailStepFooterProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const navigation = useAppNavigation();
  const { isSessionExpired } = useSession();
  const { mutate: dismissExpiredSession } = useMutation({ mutationFn: () => signOut(context) });

  function skipSignIn(): void {
    if (isSessionExpired) {
      dismissExpiredSession();
    }
    navigation.goBack();
  }

  return (
    <View style={styles.footer}>
      <Button variant="link" label={t('signIn.email.skip')} onPress={skipSignIn} />
      {serverUrl !== null && (
        <Touchable style={styles.server} onPress={onEditServer}>
          <Text variant="caption" color="textMuted" align="center">
            {t('signIn.server.summary', { address: formatServerUrl(serverUrl) })}
            {' · '}
            <Text variant="captionStrong" color="primary">
              {t('signIn.server.change')}
            </Text>
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: 'auto' },
  server: { minHeight: MIN_TARGET_SIZE, paddingTop: 4 },
});

import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { SignInRequest } from '../../domain/account/account';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useSession } from '../../hooks/useSession';
import { useShowToast } from '../../hooks/useShowToast';
import type { ScreenProps } from '../../navigation/routes';
import { GAP, GUTTER } from '../../theme/metrics';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { NameStep } from './NameStep';
import { getSignInStep } from './signInStep';
import { VerifyingStep } from './VerifyingStep';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { platform, signInStore } = useServiceContext();
  const showToast = useShowToast();
  const signIn = useStore(signInStore);
  const { account, sessionToken } = useSession();
  // During an account switch the previous session stays active until the new one starts.
  const [previousToken] = useState(route.params?.isSwitchingAccount ? sessionToken : null);
  const isSwitchingAccount = previousToken !== null;
  const [draft, setDraft] = useState<SignInRequest>(
    signIn.request ?? {
      email: isSwitchingAccount ? '' : (account?.user.email ?? ''),
      serverUrl: account?.serverUrl ?? platform.buildConfig.defaultServerUrl ?? '',
    },
  );

  const hasNewSession = account !== null && sessionToken !== null && sessionToken !== previousToken;
  const step = getSignInStep(signIn, hasNewSession ? account.user : null);

  const finishSignIn = useEffectEvent(() => {
    showToast(t('signIn.done', { email: account?.user.email }));
    navigation.popTo('Tabs', { screen: 'Jobs' });
  });
  useEffect(() => {
    if (step === 'done') {
      finishSignIn();
    }
  }, [step]);
  useEffect(
    () => navigation.addListener('beforeRemove', () => signInStore.setState({ linkError: null })),
    [navigation, signInStore],
  );

  return (
    <Screen>
      <IconButton
        icon={X}
        label={t('common.close')}
        style={styles.closeButton}
        onPress={navigation.goBack}
      />
      {/* The key resets the scroll offset for each step. */}
      <ScreenScrollView key={step}>
        <View style={styles.step}>
          {step === 'email' && (
            <EmailStep draft={draft} isSwitchingAccount={isSwitchingAccount} onChange={setDraft} />
          )}
          {step === 'code' && signIn.request && <CodeStep request={signIn.request} />}
          {step === 'name' && <NameStep />}
          {(step === 'verifying' || step === 'done') && <VerifyingStep />}
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  closeButton: { alignSelf: 'flex-end', marginRight: GUTTER, marginVertical: 8 },
  step: { flexGrow: 1, gap: GAP, paddingHorizontal: 8, paddingTop: 8 },
});

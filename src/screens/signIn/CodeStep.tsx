import KeyRound from 'lucide-react-native/icons/key-round';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import type { SignInRequest } from '../../domain/account/account';
import { useGuardedMutation } from '../../hooks/useGuardedMutation';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useSession } from '../../hooks/useSession';
import { useShowToast } from '../../hooks/useShowToast';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { cancelSignIn, requestSignIn, verifySignInCode } from '../../services/account/signIn';
import { AccountSwitchSheet } from './AccountSwitchSheet';
import { StepIntro } from './StepIntro';

const CODE_LENGTH = 8;
const CODE_CHARACTERS = /[a-z\d]/gi;

interface CodeStepProps {
  request: SignInRequest;
}

export function CodeStep({ request }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const showToast = useShowToast();
  const { account } = useSession();
  const { linkError, accountSwitch } = useStore(context.signInStore);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function changeCode(text: string): void {
    setCode(text);
    setErrorMessage(null);
  }

  const verification = useGuardedMutation({
    mutationFn: () => verifySignInCode(context, code),
    onError: (error) => setErrorMessage(getErrorMessage(t, error)),
    meta: { isErrorInline: true },
  });
  const resend = useGuardedMutation({
    mutationFn: () => requestSignIn(context, request),
    onSuccess() {
      changeCode('');
      showToast(t('signIn.code.resent'));
    },
  });
  const cancellation = useGuardedMutation({ mutationFn: () => cancelSignIn(context) });

  function submitCode(): void {
    // The server allows few wrong codes, so an incomplete one is not sent.
    if (code.match(CODE_CHARACTERS)?.length !== CODE_LENGTH) {
      setErrorMessage(t('signIn.code.wrongLength', { length: CODE_LENGTH }));
    } else {
      verification.mutate();
    }
  }

  return (
    <>
      <StepIntro
        illustration={<IconTile icon={MailOpen} size={64} />}
        title={t('signIn.code.title')}
        message={t('signIn.code.message', { email: request.email })}
      />
      {linkError !== null && <ErrorBanner error={linkError} />}
      <TextField
        icon={KeyRound}
        label={t('signIn.code.label')}
        placeholder={t('signIn.code.placeholder')}
        value={code}
        error={errorMessage}
        isMonospace
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        enterKeyHint="go"
        onChangeText={changeCode}
        onSubmitEditing={submitCode}
      />
      <Button label={t('signIn.action')} isLoading={verification.isPending} onPress={submitCode} />
      <View style={styles.footer}>
        <Text variant="caption" color="textMuted" align="center">
          {t('signIn.code.hint')}
        </Text>
        <Button
          variant="link"
          label={t('signIn.code.resend')}
          isLoading={resend.isPending}
          onPress={resend.mutate}
        />
        <Button
          variant="link"
          label={t('signIn.code.changeAddress')}
          onPress={cancellation.mutate}
        />
      </View>
      {account && accountSwitch && (
        <AccountSwitchSheet
          previousAccount={account}
          nextAccount={accountSwitch.account}
          onCancel={cancellation.mutate}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: 'auto' },
});

import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import Server from 'lucide-react-native/icons/server';
import Users from 'lucide-react-native/icons/users';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { IconList } from '../../components/IconList';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import type { SignInRequest } from '../../domain/account/account';
import { useGuardedMutation } from '../../hooks/useGuardedMutation';
import { useServiceContext } from '../../hooks/useServiceContext';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { requestSignIn } from '../../services/account/signIn';
import { AppLogo } from './AppLogo';
import { EmailStepFooter } from './EmailStepFooter';
import { findInvalidField } from './signInErrors';
import { StepIntro } from './StepIntro';

interface EmailStepProps {
  /** Both values as typed. */
  draft: SignInRequest;
  isSwitchingAccount: boolean;
  onChange: (draft: SignInRequest) => void;
}

export function EmailStep({ draft, isSwitchingAccount, onChange }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const { linkError } = useStore(context.signInStore);
  const [isServerFieldRequired] = useState(isSwitchingAccount || draft.serverUrl === '');
  const [isEditingServer, setIsEditingServer] = useState(false);
  const submission = useGuardedMutation({
    mutationFn: () => requestSignIn(context, draft),
    onError(error) {
      if (findInvalidField(error) === 'serverUrl') {
        setIsEditingServer(true);
      }
    },
    meta: { isErrorInline: true },
  });

  const hasServerField = isServerFieldRequired || isEditingServer;
  const error = submission.error ?? linkError;
  const invalidField = findInvalidField(submission.error);

  function getFieldProps(field: keyof SignInRequest): Partial<ComponentProps<typeof TextField>> {
    return {
      value: draft[field],
      error: invalidField === field ? getErrorMessage(t, error) : null,
      autoCapitalize: 'none',
      autoCorrect: false,
      enterKeyHint: 'send',
      onSubmitEditing: () => submission.mutate(),
      onChangeText(text) {
        onChange({ ...draft, [field]: text });
        if (submission.isError) {
          submission.reset();
        }
      },
    };
  }

  return (
    <>
      {isSwitchingAccount ? (
        <StepIntro
          illustration={<AppLogo />}
          title={t('signIn.email.switchTitle')}
          message={t('signIn.email.switchMessage')}
        />
      ) : (
        <StepIntro illustration={<AppLogo />} title={t('signIn.email.title')}>
          {!isEditingServer && (
            <IconList
              items={[
                { icon: CloudUpload, text: t('signIn.email.backup') },
                { icon: Users, text: t('signIn.email.crew') },
                { icon: Link, text: t('signIn.email.links') },
              ]}
            />
          )}
        </StepIntro>
      )}
      {error !== null && invalidField === null && <ErrorBanner error={error} />}
      <TextField
        {...getFieldProps('email')}
        icon={Mail}
        label={t('signIn.email.label')}
        placeholder={t('signIn.email.placeholder')}
        inputMode="email"
        autoComplete="email"
      />
      {hasServerField && (
        <TextField
          {...getFieldProps('serverUrl')}
          icon={Server}
          label={t('signIn.server.label')}
          placeholder={t('signIn.server.placeholder')}
          hint={t('signIn.server.hint')}
          inputMode="url"
          autoFocus={isEditingServer}
        />
      )}
      <Button
        label={t('signIn.email.submit')}
        isLoading={submission.isPending}
        onPress={submission.mutate}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t('signIn.email.hint')}
      </Text>
      {!isSwitchingAccount && (
        <EmailStepFooter
          serverUrl={hasServerField ? null : draft.serverUrl}
          onEditServer={() => setIsEditingServer(true)}
        />
      )}
    </>
  );
}

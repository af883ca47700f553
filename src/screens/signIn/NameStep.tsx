import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { TextField } from '../../components/TextField';
import { useGuardedMutation } from '../../hooks/useGuardedMutation';
import { useServiceContext } from '../../hooks/useServiceContext';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { setDisplayName } from '../../services/account/profile';
import { StepIntro } from './StepIntro';

export function NameStep(): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const [name, setName] = useState('');
  const submission = useGuardedMutation({
    mutationFn: () => setDisplayName(context, name),
    meta: { isErrorInline: true },
  });

  function changeName(text: string): void {
    setName(text);
    if (submission.isError) {
      submission.reset();
    }
  }

  return (
    <>
      <StepIntro
        illustration={<IconTile icon={UserRound} size={64} />}
        title={t('signIn.name.title')}
        message={t('account.name.explanation')}
      />
      <TextField
        label={t('account.name.label')}
        value={name}
        error={submission.isError ? getErrorMessage(t, submission.error) : null}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={changeName}
        onSubmitEditing={() => submission.mutate()}
      />
      <Button
        label={t('signIn.name.submit')}
        isLoading={submission.isPending}
        onPress={submission.mutate}
      />
    </>
  );
}

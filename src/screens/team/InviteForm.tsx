import { useQueryClient } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { UnsavedChangesGuard } from '../../components/sheets/UnsavedChangesGuard';
import { TextField } from '../../components/TextField';
import type { Member } from '../../domain/sharing';
import { MEMBERS_KEY } from '../../hooks/queryKeys';
import { useGuardedMutation } from '../../hooks/useGuardedMutation';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useShowToast } from '../../hooks/useShowToast';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { inviteMembers } from '../../services/sharing/team';
import { RADII } from '../../theme/metrics';
import { CrewSuggestions } from './CrewSuggestions';

interface InviteFormProps {
  folderId: string;
  /** The memberships of the owner's other folders whose people are not in this one. */
  otherCrew: Member[];
}

export function InviteForm({ folderId, otherCrew }: InviteFormProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const hasLargeText = useHasLargeText();
  const [input, setInput] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const submission = useGuardedMutation({
    mutationFn: () => inviteMembers(context, folderId, input),
    onSuccess(results) {
      const failures = results.filter(({ error }) => error !== null);
      const messages = failures.map(({ email, error }) =>
        t('team.invite.failure', { email, reason: getErrorMessage(t, error) }),
      );
      // These addresses stay in the field, to be corrected or sent again.
      const retryable = failures.filter(({ error }) => error?.code !== 'already_member');
      setInput(retryable.map(({ email }) => email).join(', '));
      setErrorMessage(failures.length === 0 ? null : messages.join('\n'));
      if (failures.length < results.length) {
        showToast(t('team.invite.sent', { count: results.length - failures.length }));
      }
      void queryClient.invalidateQueries({ queryKey: [MEMBERS_KEY] });
    },
    onError: (error) => setErrorMessage(getErrorMessage(t, error)),
    meta: { isErrorInline: true },
  });

  function changeInput(text: string): void {
    setInput(text);
    setErrorMessage(null);
  }

  const addedEmails = compact(input.toLowerCase().split(/[\s,;]+/));
  // The hint moves the suggestions down, so a tap on one must not show it.
  const hasTypedEmail = addedEmails.some((added) =>
    otherCrew.every(({ email }) => email !== added),
  );
  const button = (
    <Button
      isCompact
      label={t('team.invite.action')}
      isLoading={submission.isPending}
      style={!hasLargeText && styles.inlineButton}
      onPress={submission.mutate}
    />
  );

  return (
    <View style={styles.form}>
      <TextField
        label={t('team.invite.label')}
        isLabelHidden
        placeholder={t('team.invite.placeholder')}
        value={input}
        error={errorMessage}
        hint={hasTypedEmail ? t('team.invite.hint') : undefined}
        readOnly={submission.isPending}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="send"
        trailing={!hasLargeText && button}
        onChangeText={changeInput}
        onSubmitEditing={() => submission.mutate()}
      />
      {hasLargeText && button}
      {!submission.isPending && (
        <CrewSuggestions
          memberships={otherCrew}
          addedEmails={addedEmails}
          onSelect={(email) => changeInput(`${input} ${email}`.trim())}
        />
      )}
      <UnsavedChangesGuard hasChanges={input.trim() !== ''} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 8, paddingHorizontal: 14, paddingVertical: 12 },
  inlineButton: { margin: 3, marginLeft: -10, borderRadius: RADII.photo },
});

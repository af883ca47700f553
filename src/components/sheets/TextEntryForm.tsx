import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { countCodePoints, normalizeText } from '../../domain/text';
import { useGuardedMutation } from '../../hooks/useGuardedMutation';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { TextField } from '../TextField';
import { SheetButtons } from './SheetButtons';

/** The fraction of `maxLength` from which the character count is shown. */
const COUNTER_THRESHOLD = 0.75;

export interface TextEntryOptions {
  label: string;
  initialText?: string;
  submitLabel?: string;
  /** Only counted: cutting pasted text would lose it. `onSubmit` enforces the limit. */
  maxLength?: number;
  inputProps?: Omit<TextInputProps, 'style' | 'value' | 'onChangeText'>;
  /** A rejection is shown below the field, and the text stays. */
  onSubmit: (text: string) => Promise<unknown>;
}

interface TextEntryFormProps extends TextEntryOptions {
  onDirtyChange: (isDirty: boolean) => void;
  onSaved: () => void;
  onCancel: () => void;
}

export function TextEntryForm({
  label,
  initialText = '',
  submitLabel,
  maxLength = Infinity,
  inputProps,
  onSubmit,
  onDirtyChange,
  onSaved,
  onCancel,
}: TextEntryFormProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const submission = useGuardedMutation({
    mutationFn: () => onSubmit(text),
    onSuccess: () => onSaved(),
    meta: { isErrorInline: true },
  });
  const length = countCodePoints(normalizeText(text));
  const isNearLimit = length >= maxLength * COUNTER_THRESHOLD;

  function changeText(newText: string): void {
    setText(newText);
    onDirtyChange(newText.trim() !== initialText.trim());
    if (submission.isError) {
      submission.reset();
    }
  }

  function submitText(): void {
    // The keyboard's Done key still works while the sheet slides out.
    if (!submission.isSuccess) {
      submission.mutate();
    }
  }

  return (
    <>
      <TextField
        label={label}
        value={text}
        error={submission.isError ? getErrorMessage(t, submission.error) : null}
        hint={isNearLimit ? t('common.characterCount', { length, maxLength }) : undefined}
        autoFocus
        onChangeText={changeText}
        {...(!inputProps?.multiline && {
          enterKeyHint: 'done',
          submitBehavior: 'submit',
          onSubmitEditing: submitText,
        })}
        {...inputProps}
      />
      <SheetButtons
        confirmLabel={submitLabel ?? t('common.save')}
        isLoading={submission.isPending}
        onConfirm={submitText}
        onCancel={onCancel}
      />
    </>
  );
}

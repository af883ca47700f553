import { type ReactElement, useState } from 'react';

import { DiscardSheet } from './DiscardSheet';
import { Sheet } from './Sheet';
import { TextEntryForm, type TextEntryOptions } from './TextEntryForm';

interface TextEntrySheetProps extends TextEntryOptions {
  title: string;
  subtitle?: string;
  /** Called after `onSubmit` has resolved, or when the user leaves. */
  onClose: () => void;
}

export function TextEntrySheet({
  title,
  subtitle,
  onClose,
  ...options
}: TextEntrySheetProps): ReactElement {
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = isDirty ? () => setIsConfirmingDiscard(true) : onClose;

  return (
    <>
      <Sheet title={title} subtitle={subtitle} onClose={requestClose}>
        <TextEntryForm
          {...options}
          onDirtyChange={setIsDirty}
          onSaved={onClose}
          onCancel={requestClose}
        />
      </Sheet>
      {isConfirmingDiscard && (
        <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}

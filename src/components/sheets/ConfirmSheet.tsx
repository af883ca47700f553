import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../Text';
import { Sheet } from './Sheet';
import { SheetButtons, type SheetButtonsProps } from './SheetButtons';

interface ConfirmSheetProps extends Omit<SheetButtonsProps, 'onCancel'> {
  title: string;
  message: string;
  onClose: () => void;
  /** Shown below the message. */
  children?: ReactNode;
}

/** Stays open after `onConfirm`, so that the caller can close it when the work has succeeded. */
export function ConfirmSheet({
  title,
  message,
  onClose,
  children,
  ...buttonProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      title={title}
      footer={<SheetButtons onCancel={onClose} {...buttonProps} />}
      onClose={onClose}
    >
      <Text color="textMuted" style={styles.message}>
        {message}
      </Text>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: 4, paddingBottom: 4 },
});

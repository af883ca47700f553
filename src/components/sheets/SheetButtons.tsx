import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../Button';

export interface SheetButtonsProps {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function SheetButtons({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isDisabled,
  isLoading,
  onConfirm,
  onCancel,
}: SheetButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
      <Button
        variant="neutral"
        label={cancelLabel ?? t('common.cancel')}
        style={styles.button}
        onPress={onCancel}
      />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isDisabled={isDisabled}
        isLoading={isLoading}
        style={styles.button}
        onPress={onConfirm}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 8 },
  button: { flexGrow: 1, maxWidth: '100%' },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../../theme/useTheme';
import { ErrorState } from '../ErrorState';

interface PhotoPlaceholderProps {
  /** Null while the photo's record loads. */
  error: Error | null;
  onRetry: () => unknown;
}

/** Fills a media screen until its photo has been read. */
export function PhotoPlaceholder({ error, onRetry }: PhotoPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (error !== null) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  return (
    <ActivityIndicator
      accessible
      // The native spinner ignores `aria-label`.
      accessibilityLabel={t('common.loading')}
      color={colors.textMuted}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { useTheme } from '../../theme/useTheme';
import { AppLogo } from './AppLogo';

export function VerifyingStep(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <EmptyState illustration={<AppLogo />} title={t('signIn.verifying')}>
      <ActivityIndicator aria-hidden color={colors.primary} />
    </EmptyState>
  );
}

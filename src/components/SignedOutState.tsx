import type { LucideIcon } from 'lucide-react-native';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface SignedOutStateProps {
  icon: LucideIcon;
  /** What an account would give the user here. */
  message: string;
  onSignIn: () => void;
}

export function SignedOutState({ icon, message, onSignIn }: SignedOutStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon={icon} title={t('errors.signed_out')} message={message}>
      <Button icon={LogIn} label={t('signIn.action')} onPress={onSignIn} />
    </EmptyState>
  );
}

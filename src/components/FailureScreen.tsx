import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

interface FailureScreenProps {
  failure: 'startFailure' | 'renderFailure';
  onRetry: () => void;
}

export function FailureScreen({ failure, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title={t(`common.${failure}.title`)}
          message={t(`common.${failure}.message`)}
        >
          <Button label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

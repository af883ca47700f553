import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import type { PermissionStatus } from '../../platform/PermissionStatus';

interface CameraPermissionStateProps {
  permission: Exclude<PermissionStatus, 'granted'>;
  onRequest: () => void;
}

export function CameraPermissionState({
  permission,
  onRequest,
}: CameraPermissionStateProps): ReactElement {
  const { t } = useTranslation();
  const openSystemSettings = useOpenSystemSettings();

  if (permission === 'blocked') {
    return (
      <EmptyState
        icon={CameraOff}
        tone="warning"
        title={t('camera.permission.blocked.title')}
        message={t('camera.permission.blocked.message')}
      >
        <Button label={t('camera.permission.openSettings')} onPress={openSystemSettings} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={Camera}
      title={t('camera.permission.prompt.title')}
      message={t('camera.permission.prompt.message')}
    >
      <Button label={t('camera.permission.prompt.action')} onPress={onRequest} />
      {permission === 'denied' && (
        <Button
          variant="link"
          label={t('camera.permission.openSettings')}
          onPress={openSystemSettings}
        />
      )}
    </EmptyState>
  );
}

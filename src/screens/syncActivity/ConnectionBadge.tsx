import CloudOff from 'lucide-react-native/icons/cloud-off';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Badge } from '../../components/Badge';
import { useServiceContext } from '../../hooks/useServiceContext';

const BADGE_PROPS = {
  wifi: { icon: Wifi, tone: 'success' },
  cellular: { icon: Signal, tone: 'success' },
  offline: { icon: WifiOff, tone: 'warning' },
  serverUnavailable: { icon: CloudOff, tone: 'warning' },
} as const;

export function ConnectionBadge(): ReactElement {
  const { t } = useTranslation();
  const state = useStore(useServiceContext().connectionStore, ({ connectionType, pullError }) =>
    connectionType !== 'offline' && pullError !== null ? 'serverUnavailable' : connectionType,
  );
  return <Badge {...BADGE_PROPS[state]} label={t(`syncActivity.connection.${state}`)} />;
}

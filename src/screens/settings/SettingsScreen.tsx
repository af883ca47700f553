import { useMutation } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import Stamp from 'lucide-react-native/icons/stamp';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../components/Card';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useSettings } from '../../hooks/useSettings';
import { BusinessDetailsRow } from '../businessDetails/BusinessDetailsRow';
import { AccountRow } from './AccountRow';
import { DefaultTagRow } from './DefaultTagRow';
import { LanguageRow } from './LanguageRow';
import { PrivacyRow } from './PrivacyRow';
import { StorageRow } from './StorageRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { platform, settingsStore } = useServiceContext();
  const settings = useSettings();
  const { mutate: saveSettings } = useMutation({ mutationFn: settingsStore.saveSettings });

  return (
    <Screen>
      <Header title={t('settings.title')} />
      <ScreenScrollView hasTabBar>
        <ListCard>
          <AccountRow />
          <BusinessDetailsRow />
        </ListCard>

        <SectionHeader title={t('settings.camera')} />
        <ListCard>
          <SwitchRow
            icon={MapPin}
            tone="success"
            title={t('settings.autoFolder')}
            isOn={settings.autoFolderEnabled}
            onChange={(autoFolderEnabled) => saveSettings({ autoFolderEnabled })}
          />
          <SwitchRow
            icon={Stamp}
            title={t('settings.watermark')}
            isOn={settings.watermarkDefault}
            onChange={(watermarkDefault) => saveSettings({ watermarkDefault })}
          />
          <DefaultTagRow
            tag={settings.defaultTag}
            onChange={(defaultTag) => saveSettings({ defaultTag })}
          />
        </ListCard>

        <SectionHeader title={t('settings.syncAndStorage')} />
        <ListCard>
          <SwitchRow
            icon={Wifi}
            title={t('settings.wifiOnly')}
            isOn={settings.uploadOnWifiOnly}
            onChange={(uploadOnWifiOnly) => saveSettings({ uploadOnWifiOnly })}
          />
          <StorageRow />
        </ListCard>

        <SectionHeader title={t('settings.app')} />
        <ListCard>
          <LanguageRow
            language={settings.language}
            onChange={(language) => saveSettings({ language })}
          />
          <PrivacyRow />
          <ListRow
            icon={Info}
            tone="neutral"
            title={t('settings.version')}
            value={platform.buildConfig.appVersion}
          />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}

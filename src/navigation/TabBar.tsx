import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Folders from 'lucide-react-native/icons/folders';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar, ActionButton } from '../components/ActionBar';
import { CameraButton } from '../components/CameraButton';
import { FloatingBar } from '../components/FloatingBar';
import { Gradient } from '../components/Gradient';
import { useBottomInsets } from '../components/useBottomInsets';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/useTheme';
import { type TabParamList, useAppNavigation } from './routes';

const TABS = {
  Jobs: { icon: Folders, labelKey: 'common.tabs.jobs' },
  Sync: { icon: RefreshCw, labelKey: 'common.tabs.sync' },
  Settings: { icon: Settings, labelKey: 'common.tabs.settings' },
} as const;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { pageEndColor: color } = useTheme();
  const { floatingBarInset } = useBottomInsets();
  const rootNavigation = useAppNavigation();

  return (
    <>
      <View style={[styles.fade, { height: floatingBarInset }]}>
        <Gradient
          direction="vertical"
          stops={[
            { offset: 0, color, opacity: 0 },
            { offset: 0.7, color },
          ]}
        />
      </View>
      <FloatingBar>
        <ActionBar variant="floating" role="tablist">
          {state.routes.map(({ key, name }, index) => {
            const { icon, labelKey } = TABS[name as keyof TabParamList];
            const isSelected = index === state.index;
            return (
              <ActionButton
                key={key}
                role="tab"
                aria-selected={isSelected}
                icon={icon}
                label={t(labelKey)}
                color={isSelected ? 'primary' : 'textMuted'}
                style={isSelected && styles.selectedTab}
                onPress={() => {
                  navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
                  navigation.navigate(name);
                }}
              />
            );
          })}
        </ActionBar>
        <CameraButton onPress={() => rootNavigation.navigate('Camera')} />
      </FloatingBar>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  selectedTab: { backgroundColor: colors.primarySoft },
}));

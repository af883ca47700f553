import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { FolderListScreen } from '../screens/folderList/FolderListScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useSignInLinks } from '../screens/signIn/useSignInLinks';
import { SyncActivityScreen } from '../screens/syncActivity/SyncActivityScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  // The tabs are the stack's first screen, so they are mounted for as long as the app is.
  useSignInLinks();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Jobs" component={FolderListScreen} />
      <Tab.Screen name="Sync" component={SyncActivityScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

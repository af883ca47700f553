import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { BusinessDetailsScreen } from '../screens/businessDetails/BusinessDetailsScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { FolderDetailScreen } from '../screens/folderDetail/FolderDetailScreen';
import type { RootParamList } from './routes';
import { STACK_OPTIONS } from './screenOptions';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootParamList>();

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="FolderDetail"
        component={FolderDetailScreen}
        getId={({ params }) => params.folderId}
      />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="BusinessDetails" component={BusinessDetailsScreen} />
    </Stack.Navigator>
  );
}

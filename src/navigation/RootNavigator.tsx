import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { BusinessDetailsScreen } from '../screens/businessDetails/BusinessDetailsScreen';
import { CameraScreen } from '../screens/camera/CameraScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { FolderDetailScreen } from '../screens/folderDetail/FolderDetailScreen';
import { SiteLocationScreen } from '../screens/siteLocation/SiteLocationScreen';
import type { RootParamList } from './routes';
import { MODAL_OPTIONS, renderMediaLayout, STACK_OPTIONS } from './screenOptions';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootParamList>();

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="Camera"
        component={CameraScreen}
        layout={renderMediaLayout}
        options={MODAL_OPTIONS}
      />
      <Stack.Screen
        name="FolderDetail"
        component={FolderDetailScreen}
        getId={({ params }) => params.folderId}
      />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="BusinessDetails" component={BusinessDetailsScreen} />
      <Stack.Screen name="SiteLocation" component={SiteLocationScreen} />
    </Stack.Navigator>
  );
}

import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { AccountScreen } from '../screens/account/AccountScreen';
import { BusinessDetailsScreen } from '../screens/businessDetails/BusinessDetailsScreen';
import { CameraScreen } from '../screens/camera/CameraScreen';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { FolderDetailScreen } from '../screens/folderDetail/FolderDetailScreen';
import { MarkupScreen } from '../screens/markup/MarkupScreen';
import { PhotoViewerScreen } from '../screens/photoViewer/PhotoViewerScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { SiteLocationScreen } from '../screens/siteLocation/SiteLocationScreen';
import { TeamScreen } from '../screens/team/TeamScreen';
import type { RootParamList } from './routes';
import { MODAL_OPTIONS, renderMediaLayout, STACK_OPTIONS } from './screenOptions';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootParamList>();

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Group screenLayout={renderMediaLayout}>
        <Stack.Screen name="Camera" component={CameraScreen} options={MODAL_OPTIONS} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} options={MODAL_OPTIONS} />
        <Stack.Screen name="Markup" component={MarkupScreen} options={MODAL_OPTIONS} />
      </Stack.Group>
      <Stack.Screen
        name="FolderDetail"
        component={FolderDetailScreen}
        getId={({ params }) => params.folderId}
      />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="BusinessDetails" component={BusinessDetailsScreen} />
      <Stack.Screen name="SiteLocation" component={SiteLocationScreen} />
      <Stack.Screen name="Team" component={TeamScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} options={MODAL_OPTIONS} />
    </Stack.Navigator>
  );
}

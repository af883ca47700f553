import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

import type { TagFilter } from '../domain/photos/photo';

export type TabParamList = {
  Jobs: undefined;
  Sync: undefined;
  Settings: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Account: undefined;
  BusinessDetails: undefined;
  Camera: { folderId?: string } | undefined;
  /** `photoId` is either photo of the pair. */
  Compare: { photoId: string };
  Export: { folderId: string; photoIds?: string[] };
  /** The grid scrolls to `viewedPhotoId`, then clears it. */
  FolderDetail: { folderId: string; viewedPhotoId?: string };
  Markup: { photoId: string };
  /** `gridRouteKey` is the FolderDetail route that receives `viewedPhotoId`. */
  PhotoViewer: { photoId: string; folderId: string; tagFilter: TagFilter; gridRouteKey?: string };
  SignIn: { isSwitchingAccount: boolean } | undefined;
  SiteLocation: { folderId: string };
  Team: { folderId: string; firstSection: 'members' | 'links' };
};

export type ScreenProps<Route extends keyof RootParamList> = StackScreenProps<RootParamList, Route>;

export function useAppNavigation(): StackNavigationProp<RootParamList> {
  return useNavigation<StackNavigationProp<RootParamList>>();
}

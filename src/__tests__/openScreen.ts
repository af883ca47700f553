import { act, screen } from '@testing-library/react-native';

import { TabNavigator } from '../navigation/TabNavigator';
import { renderLibrary } from '../screens/__tests__/renderLibrary';

const LIBRARY = {
  folders: [
    // The members of a local-only folder are listed without a server.
    { id: 'job', name: 'Kitchen Refit', isLocalOnly: true, siteLat: 51.45, siteLng: -2.58 },
    { id: 'empty', name: 'Plumbing', parentId: 'job' },
  ],
  photos: [
    { id: 'before', tag: 'before', note: 'Leak', markup: [{ color: 'red', path: 'M 0 0 L 9 9' }] },
    { id: 'after', tag: 'after', pairedPhotoId: 'before', lat: 0, lng: 0, accuracyM: 0 },
  ],
};

export const FOLDER_PARAMS = { folderId: 'job' };
export const VIEWER_PARAMS = { folderId: 'job', photoId: 'after', tagFilter: 'all' };

/** Jest has no layout pass, and some content renders only once it has a size. */
export function layOutViews() {
  const layout = { x: 0, y: 0, width: 390, height: 700 };
  const views = screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  return act(async () => {
    views.forEach(({ props }) => props.onLayout({ nativeEvent: { layout }, persist: jest.fn() }));
  });
}

/** Renders the app over `LIBRARY` and navigates to `route`. */
export async function openScreen(route, params) {
  const { context } = await renderLibrary(LIBRARY);
  await screen.findAllByText('Kitchen Refit');
  const { navigation } = screen.UNSAFE_getByType(TabNavigator).props;
  await act(async () => navigation.navigate(route, params));
  return context;
}

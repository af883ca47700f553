import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SimulatedSafeArea } from '../../../dev/SimulatedSafeArea';
import { ServicesProvider } from '../../components/ServicesProvider';
import { ToastHost } from '../../components/ToastHost';
import { AppNavigation } from '../../navigation/AppNavigation';
import { createTestLibrary } from '../../services/library/__tests__/testLibrary';

/** Renders the screens over given rows. No background service runs, so the rows stay as given. */
export async function renderLibrary(options) {
  const library = await createTestLibrary(options);
  render(
    <GestureHandlerRootView>
      <ServicesProvider context={library.context}>
        <AppNavigation />
        <ToastHost />
      </ServicesProvider>
    </GestureHandlerRootView>,
    { wrapper: SimulatedSafeArea },
  );
  return library;
}

import { render, type RenderResult } from '@testing-library/react-native';

import { App } from '../../src/App';
import { SimulatedSafeArea } from '../SimulatedSafeArea';
import type { Device } from '../standIns/createDevice';

/** The app starts asynchronously, so the first query must be a `findBy…`. */
export function renderApp(device: Device): RenderResult {
  return render(<App platform={device.platform} />, { wrapper: SimulatedSafeArea });
}

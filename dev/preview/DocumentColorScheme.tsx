import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { DeviceProps } from './previewDevice';

/** Makes the preview's own controls follow the device's colour scheme. */
export function DocumentColorScheme({ device }: DeviceProps): ReactElement {
  const colorScheme = useStore(device.state, (state) => state.colorScheme);
  return <meta name="color-scheme" content={colorScheme} />;
}

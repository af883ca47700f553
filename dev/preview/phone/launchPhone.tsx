import type { ReactElement } from 'react';

import { App } from '../../../src/App';
import { SimulatedSafeArea } from '../../SimulatedSafeArea';
import { DocumentColorScheme } from '../DocumentColorScheme';
import { getDeviceName } from '../launchParameters';
import { DEVICE_READY_EVENT } from '../previewDevice';
import { openPreviewDevice } from './openPreviewDevice';
import { SystemBars } from './SystemBars';
import { SystemDialog } from './SystemDialog';
import './phone.css';

export async function launchPhone(): Promise<ReactElement> {
  // A phone has its fonts before the first layout.
  const fontLoads = [...document.fonts].map((font) => font.load());
  const [device] = await Promise.all([openPreviewDevice(getDeviceName()), ...fontLoads]);

  window.previewDevice = device;
  window.parent.dispatchEvent(new Event(DEVICE_READY_EVENT));

  return (
    <div className="phone-screen">
      <SimulatedSafeArea>
        <App platform={device.platform} />
      </SimulatedSafeArea>
      <DocumentColorScheme device={device} />
      <SystemDialog />
      <SystemBars device={device} />
    </div>
  );
}

import type { ReactElement } from 'react';

import { getDeviceName } from '../launchParameters';
import type { DeviceProps } from '../previewDevice';

export function DeviceSection({ device }: DeviceProps): ReactElement {
  const deviceName = getDeviceName();

  function confirmReset(): void {
    if (window.confirm(`Erase every photo and setting on “${deviceName}”?`)) {
      void device.resetDevice();
    }
  }

  return (
    <section>
      <h2>Device “{deviceName}”</h2>
      <div className="actions">
        <button onClick={() => void device.restartApp()}>Restart app</button>
        <button className="danger" onClick={confirmReset}>
          Reset device
        </button>
      </div>
      <form className="actions" target="_blank">
        <input
          name="device"
          aria-label="Device name"
          placeholder="Another device’s name"
          required
        />
        <button>Open</button>
      </form>
    </section>
  );
}

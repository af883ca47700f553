import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import { useSyncExternalStore, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { SAFE_AREA_INSETS } from '../../SimulatedSafeArea';
import { getDeviceTime, type DeviceState } from '../../standIns/deviceState';
import type { DeviceProps } from '../previewDevice';

export function SystemBars({ device }: DeviceProps): ReactElement {
  const state = useStore(device.state);
  const time = useSyncExternalStore(subscribeToSeconds, () => formatLocalTime(state));

  return (
    <div className="system-bars" aria-hidden>
      <div className="status-bar" style={{ height: SAFE_AREA_INSETS.top }} data-time={time}>
        {state.connectionType === 'offline' ? <Plane size={17} /> : <Signal size={17} />}
        {state.connectionType === 'wifi' && <Wifi size={18} />}
        <BatteryFull size={24} />
      </div>
      <div className="home-bar" />
    </div>
  );
}

function subscribeToSeconds(listener: () => void): () => void {
  const interval = setInterval(listener, 1000);
  return () => clearInterval(interval);
}

function formatLocalTime(state: DeviceState): string {
  const localTime = new Date(getDeviceTime(state) + state.utcOffsetMinutes * 60_000);
  return localTime.toLocaleTimeString('en-GB', { timeStyle: 'short', timeZone: 'UTC' });
}

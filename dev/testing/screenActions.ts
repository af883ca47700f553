import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Device } from '../standIns/createDevice';
import type { DeviceState } from '../standIns/deviceState';

/** Waits until the control is on screen and enabled. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  // A worklet's `scheduleOnRN` sets state in a microtask.
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function setDeviceState(device: Device, changes: Partial<DeviceState>): Promise<void> {
  await act(async () => device.state.setState(changes));
}

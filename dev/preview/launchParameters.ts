import type { DeviceState } from '../standIns/deviceState';

export const SAMPLE_DEVICE_NAME = 'sample';

export function getDeviceName(): string {
  return new URLSearchParams(window.location.search).get('device') || SAMPLE_DEVICE_NAME;
}

/** Reads `?state=JSON` and `?link=URL`, and removes them so that a reload does not repeat them. */
export function consumeLaunchParameters(): { state: Partial<DeviceState>; initialUrl?: string } {
  const url = new URL(window.location.href);
  const state = JSON.parse(url.searchParams.get('state') ?? '{}') as Partial<DeviceState>;
  const initialUrl = url.searchParams.get('link') ?? undefined;
  url.searchParams.delete('state');
  url.searchParams.delete('link');
  window.history.replaceState(null, '', url);
  return { state, initialUrl };
}

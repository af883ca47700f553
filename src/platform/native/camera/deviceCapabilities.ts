import type { CameraDevice } from 'react-native-vision-camera';

import type { CameraCapabilities } from '../../Camera';

/**
 * Returns the device's zoom factor for the main lens. iOS counts from the widest lens, so with an
 * ultra-wide it is the first switch factor. Android counts from the main lens and lists no factors.
 */
export function getMainLensZoom(device: CameraDevice): number {
  const [firstSwitchFactor] = device.zoomLensSwitchFactors;
  if (firstSwitchFactor === undefined) {
    return 1;
  }
  const hasUltraWideLens = device.physicalDevices.some(({ type }) => type === 'ultra-wide-angle');
  return hasUltraWideLens ? firstSwitchFactor : 1;
}

/** Converts a zoom relative to the main lens. The native call rejects a factor outside the range. */
export function getDeviceZoom(device: CameraDevice, zoom: number): number {
  return Math.min(Math.max(zoom * getMainLensZoom(device), device.minZoom), device.maxZoom);
}

/** Android's zoom range is valid only while the session runs. */
export function getCapabilities(device: CameraDevice): CameraCapabilities {
  const mainLensZoom = getMainLensZoom(device);
  return {
    hasFlash: device.hasFlash,
    hasTorch: device.hasTorch,
    minZoom: device.minZoom / mainLensZoom,
    maxZoom: device.maxZoom / mainLensZoom,
  };
}

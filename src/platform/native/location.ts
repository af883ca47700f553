import * as Location from 'expo-location';

import type { Position } from '../../domain/location/position';
import type { LocationAccess, LocationProvider } from '../LocationProvider';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  // With a distance filter a stationary phone gets no readings, and its last one becomes stale.
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

async function resolveAccess(
  permission: Location.LocationPermissionResponse,
): Promise<LocationAccess> {
  // This comes first because iOS reports a denied permission while location services are off.
  if (!(await Location.hasServicesEnabledAsync())) {
    return 'servicesDisabled';
  }
  if (permission.status === Location.PermissionStatus.UNDETERMINED) {
    return 'undetermined';
  }
  if (!permission.granted) {
    return permission.canAskAgain ? 'denied' : 'blocked';
  }
  const isApproximate =
    permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'granted';
}

function convertToPosition({ coords, timestamp }: Location.LocationObject): Position {
  // An unknown accuracy is negative on iOS and 0 on Android.
  const accuracyM = coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null;
  return { lat: coords.latitude, lng: coords.longitude, accuracyM, timestamp };
}

export const location: LocationProvider = {
  getAccess: async () => resolveAccess(await Location.getForegroundPermissionsAsync()),
  requestAccess: async () => resolveAccess(await Location.requestForegroundPermissionsAsync()),

  async getLastKnownPosition(maxAgeMs) {
    const reading = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs });
    return reading === null ? null : convertToPosition(reading);
  },

  async watchPosition(onPosition, onError) {
    const subscription = await Location.watchPositionAsync(
      WATCH_OPTIONS,
      (reading) => onPosition(convertToPosition(reading)),
      (reason) => onError(new Error(`The location watch failed: ${reason}`)),
    );
    return () => subscription.remove();
  },
};

import * as Location from 'expo-location';

import { location } from '../location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };

function buildReading(accuracy) {
  return { coords: { latitude: 0, longitude: -0.31789, accuracy }, timestamp: 1000 };
}

async function startWatch() {
  const watch = { onPosition: jest.fn(), onError: jest.fn(), remove: jest.fn() };
  Location.watchPositionAsync.mockResolvedValue({ remove: watch.remove });
  const unsubscribe = await location.watchPosition(watch.onPosition, watch.onError);
  const [options, emitReading, emitError] = Location.watchPositionAsync.mock.lastCall;
  return { ...watch, unsubscribe, options, emitReading, emitError };
}

describe('getAccess', () => {
  it.each([
    ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
    ['denied', { ...BLOCKED, canAskAgain: true }],
    ['blocked', BLOCKED],
    ['approximate', { ...GRANTED, ios: { accuracy: 'reduced' } }],
    ['approximate', { ...GRANTED, android: { accuracy: 'coarse' } }],
    ['granted', { ...GRANTED, ios: { accuracy: 'full' } }],
    ['granted', { ...GRANTED, android: { accuracy: 'fine' } }],
  ])('returns %s for %j', async (expected, permission) => {
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await location.getAccess()).toBe(expected);
  });

  it('reports disabled services instead of the denial that iOS derives from them', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    Location.getForegroundPermissionsAsync.mockResolvedValue(BLOCKED);

    expect(await location.getAccess()).toBe('servicesDisabled');
  });
});

describe('getLastKnownPosition', () => {
  it('returns null when no reading is within maxAgeMs', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue(null);

    expect(await location.getLastKnownPosition(5000)).toBeNull();
    expect(Location.getLastKnownPositionAsync).toHaveBeenLastCalledWith({ maxAge: 5000 });
  });

  it.each([null, 0, -1])('treats accuracy %p as unknown', async (accuracy) => {
    Location.getLastKnownPositionAsync.mockResolvedValue(buildReading(accuracy));

    expect(await location.getLastKnownPosition(5000)).toMatchObject({ accuracyM: null });
  });
});

describe('watchPosition', () => {
  it('converts a reading to a position', async () => {
    const { emitReading, onPosition } = await startWatch();

    emitReading(buildReading(8));

    expect(onPosition).toHaveBeenCalledWith({
      lat: 0,
      lng: -0.31789,
      accuracyM: 8,
      timestamp: 1000,
    });
  });

  it('requests readings while the phone is stationary', async () => {
    const { options } = await startWatch();

    expect(options.distanceInterval).toBe(0);
  });

  it('converts the reason of a failure to an Error', async () => {
    const { emitError, onError } = await startWatch();

    emitError('kCLErrorDomain error 1');

    expect(onError).toHaveBeenCalledWith(
      new Error('The location watch failed: kCLErrorDomain error 1'),
    );
  });

  it('removes the native watch on unsubscribe', async () => {
    const { unsubscribe, remove } = await startWatch();

    unsubscribe();

    expect(remove).toHaveBeenCalled();
  });
});

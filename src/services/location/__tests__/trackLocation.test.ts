import { DEFAULT_COORDINATES } from '../../../../dev/standIns/deviceState';
import { createTestDevice } from '../../../../dev/testing/createTestDevice';
import { createServiceContext } from '../../ServiceContext';
import { trackLocation } from '../trackLocation';

async function startTracking(state = {}) {
  const device = createTestDevice(state);
  const context = await createServiceContext(device.platform);
  const listener = { onAccess: jest.fn(), onPosition: jest.fn() };
  jest.useFakeTimers();
  return { device, ...listener, stopTracking: trackLocation(context, listener) };
}

afterEach(() => jest.useRealTimers());

it('starts to report positions when location services are switched on', async () => {
  const { device, onPosition } = await startTracking({ locationAccess: 'servicesDisabled' });
  await jest.advanceTimersByTimeAsync(5000);

  device.state.setState({ locationAccess: 'granted' });
  await jest.advanceTimersByTimeAsync(5000);

  expect(onPosition).toHaveBeenCalledWith(expect.objectContaining(DEFAULT_COORDINATES));
});

it('reports the new access after the watch has failed', async () => {
  const { device, onAccess } = await startTracking();
  await jest.advanceTimersByTimeAsync(5000);

  device.state.setState({ locationAccess: 'servicesDisabled' });
  await jest.advanceTimersByTimeAsync(5000);

  expect(onAccess).toHaveBeenLastCalledWith('servicesDisabled');
});

it.each(['granted', 'blocked'])(
  'leaves nothing running when stopped with access=%s',
  async (locationAccess) => {
    const { stopTracking } = await startTracking({ locationAccess });
    await jest.advanceTimersByTimeAsync(5000);

    stopTracking();

    expect(jest.getTimerCount()).toBe(0);
  },
);

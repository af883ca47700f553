import type { Position } from '../../src/domain/location/position';
import type { LocationProvider } from '../../src/platform/LocationProvider';
import type { Unsubscribe } from '../../src/platform/Unsubscribe';
import { getDeviceTime, type DeviceState } from './deviceState';
import type { StandInContext } from './StandInContext';

const READING_INTERVAL_MS = 30_000;
const APPROXIMATE_ACCURACY_M = 3000;

export function createLocationProvider(context: StandInContext): LocationProvider {
  const { host, state, runCall } = context;

  return {
    getAccess: () => runCall(() => state.getState().locationAccess),
    requestAccess: () =>
      runCall(async () => {
        if (['undetermined', 'denied'].includes(state.getState().locationAccess)) {
          state.setState({ locationAccess: await host.systemUi.requestLocationAccess() });
        }
        return state.getState().locationAccess;
      }),
    getLastKnownPosition: (maxAgeMs) =>
      runCall(() => {
        const current = state.getState();
        assertAccess(current);
        return current.positionAgeMs <= maxAgeMs ? readPosition(current) : null;
      }),
    watchPosition: (onPosition, onError) => runCall(() => startWatch(context, onPosition, onError)),
  };
}

function startWatch(
  { state, killSignal, watchState }: StandInContext,
  onPosition: (position: Position) => void,
  onError: (error: Error) => void,
): Unsubscribe {
  assertAccess(state.getState());

  function reportReading(): void {
    const current = state.getState();
    const position = readPosition(current);
    if (!hasAccess(current)) {
      stopWatch();
      onError(new Error(`The watch ended with locationAccess=${current.locationAccess}`));
    } else if (position !== null) {
      onPosition(position);
    }
  }

  function stopWatch(): void {
    clearInterval(interval);
    unsubscribe();
    killSignal.removeEventListener('abort', stopWatch);
  }

  const interval = setInterval(reportReading, READING_INTERVAL_MS);
  const unsubscribe = watchState(
    ['locationAccess', 'coordinates', 'accuracyM', 'positionAgeMs', 'clockOffsetMs', 'fixedTime'],
    reportReading,
  );
  killSignal.addEventListener('abort', stopWatch);
  reportReading();
  return stopWatch;
}

function hasAccess({ locationAccess }: DeviceState): boolean {
  return locationAccess === 'granted' || locationAccess === 'approximate';
}

function assertAccess(state: DeviceState): void {
  if (!hasAccess(state)) {
    throw new Error(`Cannot read the position with locationAccess=${state.locationAccess}`);
  }
}

function readPosition(state: DeviceState): Position | null {
  if (state.coordinates === null) {
    return null;
  }
  return {
    ...state.coordinates,
    accuracyM: state.locationAccess === 'approximate' ? APPROXIMATE_ACCURACY_M : state.accuracyM,
    timestamp: getDeviceTime(state) - state.positionAgeMs,
  };
}

import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { DEFAULT_COORDINATES } from '../../standIns/deviceState';
import { CheckboxField, NumberField } from '../fields';
import type { DeviceProps } from '../previewDevice';

export function LocationSection({ device }: DeviceProps): ReactElement {
  const { coordinates, accuracyM, positionAgeMs } = useStore(device.state);
  const { setState } = device.state;

  return (
    <section>
      <h2>Location</h2>
      <CheckboxField
        label="GPS signal"
        value={coordinates !== null}
        onChange={(hasSignal) => setState({ coordinates: hasSignal ? DEFAULT_COORDINATES : null })}
      />
      {coordinates !== null && (
        <>
          <NumberField
            label="Latitude"
            value={coordinates.lat}
            min={-90}
            max={90}
            onChange={(lat) => setState({ coordinates: { ...coordinates, lat } })}
          />
          <NumberField
            label="Longitude"
            value={coordinates.lng}
            min={-180}
            max={180}
            onChange={(lng) => setState({ coordinates: { ...coordinates, lng } })}
          />
          <NumberField
            label="Accuracy (m)"
            value={accuracyM ?? 0}
            min={0}
            onChange={(value) => setState({ accuracyM: value === 0 ? null : value })}
          />
          <NumberField
            label="Age (min)"
            value={positionAgeMs / 60_000}
            min={0}
            onChange={(minutes) => setState({ positionAgeMs: Math.round(minutes * 60_000) })}
          />
        </>
      )}
    </section>
  );
}

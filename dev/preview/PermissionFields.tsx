import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SelectField } from './fields';
import type { DeviceProps } from './previewDevice';

const PERMISSION_LABELS = {
  undetermined: 'Not asked yet',
  granted: 'Allowed',
  denied: 'Denied once',
  blocked: 'Blocked',
};
const LOCATION_ACCESS_LABELS = {
  ...PERMISSION_LABELS,
  approximate: 'Approximate',
  servicesDisabled: 'Services off',
};

export function PermissionFields({ device }: DeviceProps): ReactElement {
  const state = useStore(device.state);

  return (
    <>
      <SelectField
        label="Camera access"
        value={state.cameraPermission}
        optionLabels={PERMISSION_LABELS}
        onChange={(cameraPermission) => device.setPermissions({ cameraPermission })}
      />
      <SelectField
        label="Location access"
        value={state.locationAccess}
        optionLabels={LOCATION_ACCESS_LABELS}
        onChange={(locationAccess) => device.setPermissions({ locationAccess })}
      />
    </>
  );
}

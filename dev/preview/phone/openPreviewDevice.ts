import { setDisplayName } from '../../../src/services/account/profile';
import { confirmAccountSwitch } from '../../../src/services/account/signIn';
import { startApp } from '../../../src/services/startApp';
import { createSampleJobs } from '../../sampleJobs/createSampleJobs';
import { signInByMail } from '../../signInByMail';
import { createDevice } from '../../standIns/createDevice';
import { DEFAULT_DEVICE_STATE, type DeviceState } from '../../standIns/deviceState';
import type { FileEntry } from '../../standIns/deviceStorage';
import { consumeLaunchParameters, SAMPLE_DEVICE_NAME } from '../launchParameters';
import type { Permissions, PreviewDevice } from '../previewDevice';
import { browserHost } from './browserHost';
import { acquireDeviceLock } from './deviceLock';
import { openIndexedDbTable } from './indexedDbTable';

const STATE_KEY = 'current';
const FRESH_INSTALL_PERMISSIONS: Permissions = {
  cameraPermission: 'undetermined',
  locationAccess: 'undetermined',
};

export async function openPreviewDevice(deviceName: string): Promise<PreviewDevice> {
  const tables = await Promise.all([
    openIndexedDbTable<DeviceState>(deviceName, 'state'),
    openIndexedDbTable<FileEntry>(deviceName, 'files'),
    openIndexedDbTable<string>(deviceName, 'settings'),
    openIndexedDbTable<string>(deviceName, 'keystore'),
    openIndexedDbTable<Uint8Array>(deviceName, 'databases'),
  ]);
  const [stateTable, files, settings, keystore, databases] = tables;
  const savedState = stateTable.entries.get(STATE_KEY);
  const launchParameters = consumeLaunchParameters();

  const device = createDevice({
    host: browserHost,
    storage: { files, settings, keystore, databases },
    initialUrl: launchParameters.initialUrl,
    initialState: {
      ...DEFAULT_DEVICE_STATE,
      utcOffsetMinutes: 0 - new Date().getTimezoneOffset(),
      ...savedState,
      isInForeground: true,
    },
  });
  acquireDeviceLock(deviceName, device.killApp);

  function saveState(): Promise<void> {
    return stateTable.applyChanges([[STATE_KEY, device.state.getState()]]);
  }

  async function clearTables(): Promise<void> {
    for (const table of tables) {
      const keys = [...table.entries.keys()];
      await table.applyChanges(keys.map((key): [string, undefined] => [key, undefined]));
    }
  }

  // The state is first saved after the set-up, so an interrupted set-up starts again.
  if (savedState === undefined) {
    await clearTables();
    if (deviceName === SAMPLE_DEVICE_NAME) {
      await createSampleJobs(device);
    } else {
      device.state.setState(FRESH_INSTALL_PERMISSIONS);
    }
  }
  device.state.setState(launchParameters.state);
  await saveState();
  device.state.subscribe(() => void saveState());

  return Object.assign(device, {
    saveState,
    setPermissions: (changes: Partial<Permissions>) => {
      device.state.setState({ isInForeground: false });
      device.state.setState(changes);
      device.state.setState({ isInForeground: true });
    },
    signIn: async (email: string, displayName: string) => {
      const context = await startApp(device.platform);
      await signInByMail(context, import.meta.env.SERVER_URL, email);
      await confirmAccountSwitch(context);
      await setDisplayName(context, displayName);
    },
    restartApp: async () => {
      device.killApp();
      await saveState();
      window.location.reload();
    },
    resetDevice: async () => {
      device.killApp();
      await clearTables();
      window.location.reload();
    },
  });
}

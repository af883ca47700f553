import { showDialog } from './SystemDialog';

/** Two tabs would overwrite each other's database, so the newest tab takes the device over. */
export function acquireDeviceLock(deviceName: string, onLockLost: () => void): void {
  navigator.locks
    .request(`jobroll/${deviceName}`, { steal: true }, () => new Promise(() => undefined))
    .catch(() => {
      onLockLost();
      return showDialog('This device is open in another tab', 'alert', () => (
        <button onClick={() => window.location.reload()}>Use it here</button>
      ));
    });
}

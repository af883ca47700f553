import type { Page } from '@playwright/test';

import type { Permissions } from '../../dev/preview/previewDevice';
import type { DeviceRecords, NamedFile } from '../../dev/standIns/deviceRecords';
import type { DeviceState } from '../../dev/standIns/deviceState';

const LAUNCH_TIMEOUT_MS = 120_000;

/** One simulated device in its own browser tab. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly deviceName: string,
  ) {}

  /** Kills the app if it is running, then launches it on the same storage. */
  async launchApp(options: { state?: Partial<DeviceState>; initialUrl?: string } = {}) {
    const { cameraScene, ...serializableState } = options.state ?? {};
    const query = new URLSearchParams({
      device: this.deviceName,
      state: JSON.stringify(serializableState),
      ...(options.initialUrl && { link: options.initialUrl }),
    });
    // Navigation would abort a save of the device's state that is still running.
    await this.page.evaluate(() => {
      window.previewDevice?.killApp();
      return window.previewDevice?.saveState();
    });
    await this.page.goto(`/?${query}`);
    await this.page.waitForFunction(() => window.previewDevice !== undefined, null, {
      timeout: LAUNCH_TIMEOUT_MS,
    });
    if (cameraScene !== undefined) {
      await this.setState({ cameraScene });
    }
  }

  setState(changes: Partial<DeviceState>): Promise<void> {
    // Playwright transfers a Uint8Array but not a Buffer, which the clone converts.
    const transferableChanges = structuredClone(changes);
    return this.page.evaluate((state) => {
      window.previewDevice.state.setState(state);
      return window.previewDevice.saveState();
    }, transferableChanges);
  }

  /** Changes permissions as a user would: leaves the app for the system settings and returns. */
  setPermissions(changes: Partial<Permissions>): Promise<void> {
    return this.page.evaluate((permissions) => {
      window.previewDevice.setPermissions(permissions);
      return window.previewDevice.saveState();
    }, changes);
  }

  /** Signs in by e-mail without the sign-in screen. */
  signIn(email: string, displayName: string): Promise<void> {
    return this.page.evaluate(
      (login) => window.previewDevice.signIn(login.email, login.displayName),
      { email, displayName },
    );
  }

  /** Opens a deep link in the running app. */
  openUrl(url: string): Promise<void> {
    return this.page.evaluate((deepLink) => window.previewDevice.openUrl(deepLink), url);
  }

  /** Resolves to sorted paths relative to the storage root, as in `Documents/photos/a.jpg`. */
  listFiles(): Promise<string[]> {
    return this.page.evaluate(() => window.previewDevice.listFiles());
  }

  readFile(relativePath: string): Promise<Uint8Array> {
    return this.page.evaluate((path) => window.previewDevice.readFile(path), relativePath);
  }

  /** Resolves to what the app has asked of the device since its launch. */
  getRecord<Key extends keyof DeviceRecords>(key: Key): Promise<DeviceRecords[Key]> {
    return this.page.evaluate((name) => window.previewDevice.records[name], key);
  }

  /** Waits for the share sheet, closes it, and resolves to the files that it offered. */
  async receiveSharedFiles(): Promise<NamedFile[]> {
    const sheet = this.page.getByRole('dialog', { name: 'System share sheet' });
    await sheet.waitFor();
    const fileCount = await sheet.getByRole('listitem').count();
    await sheet.getByRole('button', { name: 'Done' }).click();
    const sharedFiles = await this.getRecord('sharedFiles');
    return sharedFiles.slice(sharedFiles.length - fileCount);
  }
}

import { expect, test as baseTest } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { SAMPLE_DEVICE_NAME } from '../../dev/preview/launchParameters';
import type { DeviceState } from '../../dev/standIns/deviceState';
import { SERVER_URL } from './environment';
import { Phone } from './Phone';

// react-native-actions-sheet listens for Android's back button, which a browser does not have.
const BACK_HANDLER_ERROR = 'BackHandler is not supported on web and should not be used.';

const SMALL_SCENE = new Uint8Array(readFileSync('dev/testing/small-scene.jpg'));

export interface PhoneOptions {
  /** The scene of a newly opened phone. The default is cheaper to process than a bundled scene. */
  cameraScene: DeviceState['cameraScene'];
}

interface Fixtures {
  /** Opens a device that has granted every permission, unless `state` says otherwise. */
  openPhone: (deviceName: string, state?: Partial<DeviceState>) => Promise<Phone>;
  /** A fresh install. */
  phone: Phone;
  /** The preview's default device. */
  samplePhone: Phone;
  /** Any entry fails the test. */
  consoleErrors: string[];
}

export const test = baseTest.extend<PhoneOptions & Fixtures>({
  cameraScene: [SMALL_SCENE, { option: true }],
  openPhone: async ({ context, cameraScene }, provide) => {
    await provide(async (deviceName, state) => {
      const phone = new Phone(await context.newPage(), deviceName);
      await phone.launchApp({
        state: { cameraPermission: 'granted', locationAccess: 'granted', cameraScene, ...state },
      });
      return phone;
    });
  },

  phone: async ({ openPhone }, provide) => provide(await openPhone('fresh')),

  samplePhone: async ({ openPhone }, provide) => provide(await openPhone(SAMPLE_DEVICE_NAME)),

  consoleErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
      context.on('console', (message) => {
        // Chromium logs each 4xx and 5xx response, also those that the app handles.
        const isServerResponse =
          message.text().startsWith('Failed to load resource') &&
          message.location().url.startsWith(SERVER_URL);
        const isExpected = isServerResponse || message.text() === BACK_HANDLER_ERROR;
        if (message.type() === 'error' && !isExpected) {
          errors.push(message.text());
        }
      });

      await provide(errors);

      expect(errors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

import { once } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createElement, type ReactElement } from 'react';
import { WebSocket as NodeWebSocket } from 'ws';

import { version } from '../../package.json';
import { createDevice, type Device } from '../standIns/createDevice';
import type { DeviceHost, HostImageProps, SystemUi } from '../standIns/DeviceHost';
import { DEFAULT_DEVICE_STATE, type DeviceState } from '../standIns/deviceState';
import { createMemoryStorage } from '../standIns/deviceStorage';
import { addSystemFonts } from '../standIns/systemFonts';
import { runningDevices } from './runningDevices';

// Jest's `require` starts afresh in each test file. Node's own compiles the WebAssembly modules
// once for each worker, and only when a test first uses them.
const requireWithNode = process.getBuiltinModule('node:module').createRequire(__filename);
const wasmModules: Pick<DeviceHost, 'loadSqlJs' | 'loadSkia'> = requireWithNode('./wasmModules');

const SYSTEM_FONT_MODULES = [
  '@fontsource/noto-color-emoji/files/noto-color-emoji-emoji-400-normal.woff2',
  '@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified-400-normal.woff2',
  'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
];

const loadSkia = once(async () =>
  addSystemFonts(await wasmModules.loadSkia(), () =>
    SYSTEM_FONT_MODULES.map((name) => readFileSync(requireWithNode.resolve(name))),
  ),
);

/**
 * Creates a fresh install on a phone that is online, has a GPS position and has granted every
 * permission. Its camera returns a 300 x 400 JPEG, which is cheaper to process than a scene.
 */
export function createTestDevice(stateOverrides: Partial<DeviceState> = {}): Device {
  const host: DeviceHost = {
    loadSqlJs: wasmModules.loadSqlJs,
    loadSkia,
    buildConfig: {
      appVersion: version,
      defaultServerUrl: process.env.JOBROLL_TEST_SERVER_URL ?? null,
      isHttpsRequired: false,
    },
    systemUi: createSystemUi(),
    readFont: async (name) => readBytes(`../../assets/fonts/${name}.ttf`),
    readScene: async (name) => readBytes(`../scenes/${name}.jpg`),
    createWebSocket: (url) => new NodeWebSocket(url) as unknown as WebSocket,
    Image: TestImage,
  };

  const device = createDevice({
    host,
    storage: createMemoryStorage(),
    initialState: {
      ...DEFAULT_DEVICE_STATE,
      cameraScene: readBytes('small-scene.jpg'),
      ...stateOverrides,
    },
  });
  runningDevices.push(device);
  return device;
}

function readBytes(relativePath: string): Uint8Array {
  return new Uint8Array(readFileSync(path.join(__dirname, relativePath)));
}

/** Grants each permission request, cancels the picker and dismisses every sheet. */
function createSystemUi(): SystemUi {
  return {
    requestCameraPermission: async () => 'granted',
    requestLocationAccess: async () => 'granted',
    pickImage: async () => null,
    shareFiles: async () => undefined,
    shareText: async () => undefined,
    viewPdf: async () => 'opened',
    openSettings: () => undefined,
    copyText: () => undefined,
  };
}

/** Renders the host element by name, so that service tests do not load React Native. */
function TestImage({ style, testID, accessibilityLabel }: HostImageProps): ReactElement {
  const accessible = accessibilityLabel !== undefined;
  return createElement('Image', { style, testID, role: 'img', accessible, accessibilityLabel });
}

import { once } from 'es-toolkit';
import initSqlJs from 'sql.js';
import sqlJsWasmUrl from 'sql.js/dist/sql-wasm.wasm?url';

import { version } from '../../../package.json';
import type { DeviceHost } from '../../standIns/DeviceHost';
import { getSceneUrl } from '../sceneUrls';
import { BrowserImage } from './BrowserImage';
import { fetchBytes } from './fetchBytes';
import { systemUi } from './systemUi';

export const browserHost: DeviceHost = {
  buildConfig: {
    appVersion: version,
    defaultServerUrl: import.meta.env.SERVER_URL,
    isHttpsRequired: false,
  },
  systemUi,
  loadSqlJs: () => initSqlJs({ locateFile: () => sqlJsWasmUrl }),
  loadSkia: once(async () => (await import('./loadSkia')).loadSkia()),
  readFont: (name) => fetchBytes(new URL(`../../../assets/fonts/${name}.ttf`, import.meta.url)),
  readScene: (name) => fetchBytes(getSceneUrl(name)),
  createWebSocket: (url) => new WebSocket(url),
  printWarning: console.warn,
  Image: BrowserImage,
};

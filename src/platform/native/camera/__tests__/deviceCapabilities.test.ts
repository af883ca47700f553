import { getCapabilities, getDeviceZoom } from '../deviceCapabilities';

const IOS_TRIPLE_CAMERA = {
  physicalDevices: [{ type: 'ultra-wide-angle' }, { type: 'wide-angle' }, { type: 'telephoto' }],
  zoomLensSwitchFactors: [2, 6],
  minZoom: 1,
  maxZoom: 30,
};
const IOS_TELEPHOTO_CAMERA = {
  physicalDevices: [{ type: 'wide-angle' }, { type: 'telephoto' }],
  zoomLensSwitchFactors: [2],
  minZoom: 1,
  maxZoom: 16,
};
const ANDROID_CAMERA = { zoomLensSwitchFactors: [], minZoom: 0.6, maxZoom: 10 };

it.each([
  ['an iOS triple camera', IOS_TRIPLE_CAMERA, { minZoom: 0.5, maxZoom: 15 }],
  ['an iOS camera without an ultra-wide', IOS_TELEPHOTO_CAMERA, { minZoom: 1, maxZoom: 16 }],
  ['an Android camera', ANDROID_CAMERA, { minZoom: 0.6, maxZoom: 10 }],
])('reports the zoom range of %s relative to the main lens', (_name, device, expected) => {
  expect(getCapabilities(device)).toMatchObject(expected);
});

it.each([
  [0.5, 1],
  [1, 2],
  [3, 6],
])('converts zoom %p to factor %p of an iOS triple camera', (zoom, expected) => {
  expect(getDeviceZoom(IOS_TRIPLE_CAMERA, zoom)).toBe(expected);
});

it.each([
  [0.5, 0.6],
  [20, 10],
])('clamps zoom %p to %p', (zoom, expected) => {
  expect(getDeviceZoom(ANDROID_CAMERA, zoom)).toBe(expected);
});

import { VisionCamera } from 'react-native-vision-camera';

import { camera } from '../camera';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn() },
}));

it.each([
  ['undetermined', 'not-determined'],
  ['granted', 'authorized'],
  ['blocked', 'denied'],
  ['blocked', 'restricted'],
])('returns %s for status %s', async (expected, status) => {
  VisionCamera.cameraPermissionStatus = status;

  expect(await camera.getPermission()).toBe(expected);
});

it.each([
  ['granted', 'authorized'],
  ['denied', 'not-determined'],
  ['blocked', 'denied'],
])('returns %s when a request ends with status %s', async (expected, status) => {
  VisionCamera.cameraPermissionStatus = 'not-determined';
  VisionCamera.requestCameraPermission.mockImplementation(async () => {
    VisionCamera.cameraPermissionStatus = status;
  });

  expect(await camera.requestPermission()).toBe(expected);
});

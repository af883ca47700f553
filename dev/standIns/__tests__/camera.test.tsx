import { render } from '@testing-library/react-native';
import { createRef } from 'react';

import { createTestDevice } from '../../testing/createTestDevice';

function renderPreview(device, overrides = {}) {
  const { Preview } = device.platform.camera;
  const props = {
    ref: createRef(),
    facing: 'back',
    isActive: true,
    zoom: 1,
    onStarted: jest.fn(),
    onStopped: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  render(<Preview {...props} />);
  return props;
}

it('captures the bytes of the scene unchanged', async () => {
  const device = createTestDevice();
  const { ref } = renderPreview(device);

  const path = await ref.current.capturePhoto('off');

  expect(await device.platform.files.readFile(path)).toEqual(device.state.getState().cameraScene);
});

it('rejects a capture while the preview is inactive', async () => {
  const { ref } = renderPreview(createTestDevice(), { isActive: false });

  await expect(ref.current.capturePhoto('off')).rejects.toThrow('stopped');
});

it('reports an error instead of starting when the camera is unavailable', () => {
  const { onStarted, onError } = renderPreview(createTestDevice({ isCameraAvailable: false }));

  expect(onError).toHaveBeenCalledTimes(1);
  expect(onStarted).not.toHaveBeenCalled();
});

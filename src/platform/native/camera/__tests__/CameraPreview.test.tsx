import { act, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  Camera,
  getDefaultCameraDevice,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

import { CameraPreview } from '../CameraPreview';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  getDefaultCameraDevice: jest.fn(),
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

const BACK_CAPABILITIES = { hasFlash: true, hasTorch: true, minZoom: 0.5, maxZoom: 10 };
const FRONT_CAPABILITIES = { hasFlash: false, hasTorch: false, minZoom: 1, maxZoom: 4 };
const capturePhotoToFile = jest.fn();

function mockDevices(devicesByFacing) {
  useCameraDevice.mockImplementation((facing) => devicesByFacing[facing]);
  getDefaultCameraDevice.mockImplementation(async (facing) => devicesByFacing[facing]);
}

function getCameraProps() {
  return Camera.mock.lastCall[0];
}

function emitCameraEvent(name, payload) {
  act(() => getCameraProps()[name](payload));
}

function renderPreview(overrides) {
  const props = {
    ref: createRef(),
    facing: 'back',
    isActive: true,
    isTorchOn: false,
    zoom: 1,
    onStarted: jest.fn(),
    onStopped: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  render(<CameraPreview {...props} />);
  return props;
}

function renderRunningPreview(overrides) {
  const props = renderPreview(overrides);
  emitCameraEvent('onStarted');
  return props;
}

beforeEach(() => {
  mockDevices({
    back: { id: '0', zoomLensSwitchFactors: [], ...BACK_CAPABILITIES },
    front: { id: '1', zoomLensSwitchFactors: [], ...FRONT_CAPABILITIES },
  });
  usePhotoOutput.mockReturnValue({ capturePhotoToFile });
  capturePhotoToFile.mockResolvedValue({ filePath: '/cache/capture.jpg' });
});

describe('session', () => {
  it('reports the capabilities when it starts', () => {
    const { onStarted } = renderRunningPreview();

    expect(onStarted.mock.calls).toEqual([[BACK_CAPABILITIES]]);
  });

  it('reports a stop when an interruption starts', () => {
    const { onStopped } = renderRunningPreview();

    emitCameraEvent('onInterruptionStarted');

    expect(onStopped).toHaveBeenCalledTimes(1);
  });

  it.each(['onInterruptionEnded', 'onStarted'])(
    'recovers from an interruption on %s',
    (eventName) => {
      const { onStarted } = renderRunningPreview();
      emitCameraEvent('onInterruptionStarted');

      emitCameraEvent(eventName);

      expect(onStarted).toHaveBeenCalledTimes(2);
    },
  );

  it('stops and then reports the new capabilities when facing changes', () => {
    const props = renderRunningPreview();

    screen.rerender(<CameraPreview {...props} facing="front" />);
    expect(props.onStopped).toHaveBeenCalledTimes(1);

    emitCameraEvent('onStarted');
    expect(props.onStarted).toHaveBeenLastCalledWith(FRONT_CAPABILITIES);
  });

  it('applies zoom and torch only once it runs', () => {
    renderPreview({ zoom: 2, isTorchOn: true });
    expect(getCameraProps()).toMatchObject({ zoom: 1, torchMode: undefined });

    emitCameraEvent('onStarted');
    expect(getCameraProps()).toMatchObject({ zoom: 2, torchMode: 'on' });
  });

  it('sets no torch mode on a camera without a torch', () => {
    renderRunningPreview({ facing: 'front', isTorchOn: true });

    expect(getCameraProps().torchMode).toBeUndefined();
  });
});

describe('capturePhoto', () => {
  it('returns the path of a JPEG', async () => {
    const { ref } = renderRunningPreview();

    expect(await ref.current.capturePhoto('off')).toBe('/cache/capture.jpg');
    expect(usePhotoOutput).toHaveBeenLastCalledWith({ containerFormat: 'jpeg' });
  });

  it.each([
    ['on', 'back'],
    ['off', 'front'],
  ])('uses flash mode %s when flash is requested on the %s camera', async (expected, facing) => {
    const { ref } = renderRunningPreview({ facing });

    await ref.current.capturePhoto('on');

    expect(capturePhotoToFile).toHaveBeenLastCalledWith({ flashMode: expected }, {});
  });
});

describe('onError', () => {
  it('receives a session error', () => {
    const { onError } = renderRunningPreview();
    const error = new Error('The camera is disabled');

    emitCameraEvent('onError', error);

    expect(onError).toHaveBeenCalledWith(error);
  });

  it('does not receive a zoom change that CameraX cancelled', () => {
    const { onError } = renderPreview();

    emitCameraEvent(
      'onError',
      new Error('CameraControl$OperationCanceledException: Camera is not active.'),
    );

    expect(onError).not.toHaveBeenCalled();
  });

  it('receives an error when the device has no camera', async () => {
    mockDevices({});

    const { onError } = renderPreview();

    await waitFor(() =>
      expect(onError).toHaveBeenCalledWith(new Error('The device has no camera for facing=back')),
    );
  });
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderApp } from '../../../../dev/testing/renderApp';
import { pressButton, pressControl, setDeviceState } from '../../../../dev/testing/screenActions';
import { createTestPhone, launchApp, listPhotos } from '../../../../dev/testing/testPhone';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
  await launchApp(phone);
});

async function openCamera(state = {}) {
  phone.device.state.setState(state);
  renderApp(phone.device);
  await pressButton('Open camera');
}

function waitForPhotos(expectedPhotos) {
  return waitFor(async () => expect(await listPhotos(phone)).toMatchObject(expectedPhotos));
}

it('starts with the default tag and watermark of the settings', async () => {
  await phone.context.settingsStore.saveSettings({ defaultTag: 'before', watermarkDefault: false });
  await openCamera();

  await pressButton('Take photo');

  await waitForPhotos([{ tag: 'before', watermarked: false }]);
});

it('saves the photo with the chosen tag and watermark', async () => {
  await openCamera();

  await pressControl('radio', 'After');
  await pressControl('switch', 'Watermark');
  await pressButton('Take photo');

  await waitForPhotos([{ tag: 'after', watermarked: false }]);
});

it('keeps a whole burst when the camera is closed straight after it', async () => {
  await openCamera();
  const shutter = await screen.findByRole('button', { name: 'Take photo', disabled: false });

  Array.from({ length: 5 }).forEach(() => fireEvent.press(shutter));
  fireEvent.press(screen.getByRole('button', { name: 'Close camera' }));

  expect(await screen.findByText('1 job · 5 photos')).toBeOnTheScreen();
});

it('fires the chosen flash mode', async () => {
  await openCamera();

  await pressButton('Flash: Off');
  await pressControl('radio', 'Auto');
  await pressButton('Take photo');

  await waitFor(() => expect(phone.device.records.captureFlashModes).toEqual(['auto']));
});

it('turns the torch off for a camera that has none', async () => {
  await openCamera();
  await pressButton('Flash: Off');
  await pressControl('radio', 'Torch');

  await pressButton('Switch to the front camera');

  expect(await screen.findByRole('button', { name: 'Flash: Off' })).toBeDisabled();
});

it("zooms with a pinch, up to the camera's limit", async () => {
  await openCamera();
  await screen.findByRole('radio', { name: '1×' });

  act(() =>
    fireGestureHandler(getByGestureTestId('viewfinder-pinch'), [{ scale: 1 }, { scale: 20 }]),
  );

  expect(await screen.findByRole('radio', { name: '8×' })).toBeChecked();
});

it('says that a shot was not saved on a full disk', async () => {
  await openCamera({ isDiskFull: true });

  await pressButton('Take photo');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});

describe('a shot that could not be processed', () => {
  beforeEach(async () => {
    const { imageProcessor } = phone.device.platform;
    jest.spyOn(imageProcessor, 'runSkiaTask').mockRejectedValueOnce(new Error('Out of memory'));
    await openCamera();
    await pressButton('Take photo');
    await screen.findByText("1 photo isn't in its folder yet");
  });

  it('is saved by a retry', async () => {
    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Open the last photo' })).toBeOnTheScreen();
  });

  it('is kept while Delete says what would be lost', async () => {
    await pressButton('Delete');

    expect(await screen.findByText(/^This is the only copy of the photo/)).toBeOnTheScreen();
    expect(phone.device.listFiles()).toHaveLength(1);
  });

  it('is deleted after the confirmation', async () => {
    await pressButton('Delete');

    await pressButton('Delete for good');

    await waitFor(() => expect(phone.device.listFiles()).toEqual([]));
  });
});

it('asks for the camera and then for location on first use', async () => {
  await openCamera({ cameraPermission: 'undetermined', locationAccess: 'undetermined' });

  expect(await screen.findByText('51.45431, -2.58792')).toBeOnTheScreen();
});

it('starts after a denied camera is allowed in the system settings', async () => {
  await openCamera({ cameraPermission: 'blocked' });
  await pressButton('Open settings');
  await waitFor(() => expect(phone.device.records.systemSettingsOpenCount).toBe(1));

  await setDeviceState(phone.device, { isInForeground: false });
  await setDeviceState(phone.device, { isInForeground: true, cameraPermission: 'granted' });

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

it('restarts a camera that has failed', async () => {
  await openCamera({ isCameraAvailable: false });
  await screen.findByText("The camera didn't start");
  await setDeviceState(phone.device, { isCameraAvailable: true });

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeEnabled();
});

it.each([
  ['denied', 'Location is off'],
  ['approximate', 'Precise location is off'],
  ['servicesDisabled', "This phone's location is off"],
])('explains locationAccess=%s', async (locationAccess, expectedTitle) => {
  await openCamera({ locationAccess });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

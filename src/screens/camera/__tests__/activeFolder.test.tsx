import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_COORDINATES } from '../../../../dev/standIns/deviceState';
import { renderApp } from '../../../../dev/testing/renderApp';
import { pressButton, pressControl, setDeviceState } from '../../../../dev/testing/screenActions';
import { addPhoto, createTestPhone, launchApp } from '../../../../dev/testing/testPhone';
import { getFolderChoice } from '../../../services/capture/folderChoice';
import { createFolder } from '../../../services/library/editFolders';

const FENCE_COORDINATES = { ...DEFAULT_COORDINATES, lat: DEFAULT_COORDINATES.lat + 0.03 };

let phone;

// The user is at the kitchen. The fence, 3.3 km away, is the last-used folder.
beforeEach(async () => {
  phone = await createTestPhone();
  await createJob('Kitchen', DEFAULT_COORDINATES);
  await addPhoto(phone, await createJob('Fence', FENCE_COORDINATES));
});

function createJob(name, coordinates) {
  return createFolder(phone.context, {
    parentId: null,
    name,
    site: { ...coordinates, radiusM: 150 },
  });
}

async function launchCamera() {
  await launchApp(phone);
  renderApp(phone.device);
  await pressButton('Open camera');
}

function findHeader(label) {
  return screen.findByRole('button', { name: `${label}. Change folder` });
}

function waitForPickerToClose() {
  return waitFor(() =>
    expect(
      screen.queryAllByText(/^(Save photos to|New job folder)$/, { includeHiddenElements: true })
        .length,
    ).toBe(0),
  );
}

async function chooseFenceAtKitchen() {
  await launchCamera();
  fireEvent.press(await findHeader('Auto: Kitchen'));
  await pressControl('radio', /Fence/);
  await waitForPickerToClose();
  await waitFor(async () => expect(await getFolderChoice(phone.context)).not.toBeNull());
}

it('announces the folder of a site that the user arrives at', async () => {
  await launchCamera();
  await findHeader('Auto: Kitchen');
  phone.device.records.hapticEffects.length = 0;

  await setDeviceState(phone.device, { coordinates: FENCE_COORDINATES });

  expect(screen.getByText('Now saving to Fence')).toBeOnTheScreen();
  expect(phone.device.records.hapticEffects).toEqual(['success']);
});

it("says how far away the last-used folder's site is", async () => {
  await setDeviceState(phone.device, {
    coordinates: { ...FENCE_COORDINATES, lat: FENCE_COORDINATES.lat + 0.02 },
  });

  await launchCamera();

  expect(await screen.findByText("2.2 km from this job's site")).toBeOnTheScreen();
});

it('ignores a 3-hour-old position', async () => {
  await setDeviceState(phone.device, { positionAgeMs: 3 * 3_600_000, accuracyM: 2 });
  await launchCamera();
  await screen.findByText('No GPS');

  await setDeviceState(phone.device, { accuracyM: 1 });

  expect(screen.getByText('No GPS')).toBeOnTheScreen();
  expect(await findHeader('Fence')).toBeOnTheScreen();
});

it('ignores the site while auto-folder is off', async () => {
  await phone.context.settingsStore.saveSettings({ autoFolderEnabled: false });

  await launchCamera();
  await screen.findByText('51.45431, -2.58792');

  expect(await findHeader('Fence')).toBeOnTheScreen();
});

it('forgets the site after hours in the background', async () => {
  await launchCamera();
  await findHeader('Auto: Kitchen');

  await setDeviceState(phone.device, { isInForeground: false });
  await setDeviceState(phone.device, {
    isInForeground: true,
    coordinates: null,
    clockOffsetMs: 3 * 3_600_000,
  });

  expect(await findHeader('Fence')).toBeOnTheScreen();
});

it('keeps a folder chosen by hand over a restart', async () => {
  await chooseFenceAtKitchen();

  screen.unmount();
  await launchCamera();
  await screen.findByText('51.45431, -2.58792');

  expect(await findHeader('Fence')).toBeOnTheScreen();
});

it('ends that choice when the user leaves the site', async () => {
  await chooseFenceAtKitchen();

  await setDeviceState(phone.device, { coordinates: { lat: 50, lng: 0 } });
  await setDeviceState(phone.device, { coordinates: DEFAULT_COORDINATES });

  expect(await findHeader('Auto: Kitchen')).toBeOnTheScreen();
});

it('creates a job with its site from "New job here"', async () => {
  await setDeviceState(phone.device, { coordinates: { lat: 50, lng: 0 } });
  await launchCamera();

  fireEvent.press(await findHeader('Fence'));
  await pressButton(/New job here/);
  fireEvent.changeText(await screen.findByLabelText('Folder name'), 'Roof');
  await pressButton('Create');
  await waitForPickerToClose();

  expect(await findHeader('Auto: Roof')).toBeOnTheScreen();
});

describe('a reading worse than 100 m', () => {
  async function launchCameraWithAccuracy(accuracyM) {
    await setDeviceState(phone.device, { accuracyM });
    await launchCamera();
    await screen.findByText(/^51.45431, -2.58792/);
  }

  it('selects no folder', async () => {
    await launchCameraWithAccuracy(101);

    expect(await findHeader('Fence')).toBeOnTheScreen();
  });

  it("warns when it rules out the folder's site", async () => {
    await launchCameraWithAccuracy(400);

    expect(screen.getByText("3.3 km from this job's site")).toBeOnTheScreen();
  });

  it("does not warn when the folder's site is within its error", async () => {
    await launchCameraWithAccuracy(4000);

    expect(screen.queryByText(/from this job's site/)).toBeNull();
  });

  it('warns when it rules out the site of the last accurate reading', async () => {
    await launchCamera();
    await findHeader('Auto: Kitchen');

    await setDeviceState(phone.device, { coordinates: FENCE_COORDINATES, accuracyM: 400 });

    expect(await findHeader('Kitchen')).toBeOnTheScreen();
    expect(screen.getByText("3.3 km from this job's site")).toBeOnTheScreen();
  });

  it('does not tie a choice to the site that it rules out', async () => {
    await launchCamera();
    await findHeader('Auto: Kitchen');
    await setDeviceState(phone.device, { coordinates: FENCE_COORDINATES, accuracyM: 400 });
    await pressButton('Change');
    await pressControl('radio', /Fence/);
    await waitForPickerToClose();

    await setDeviceState(phone.device, {
      coordinates: DEFAULT_COORDINATES,
      accuracyM: 6,
      clockOffsetMs: 3_600_000,
    });

    expect(await findHeader('Auto: Kitchen')).toBeOnTheScreen();
  });
});

describe('a folder that was chosen without GPS', () => {
  const ONE_HOUR_LATER_AT_FENCE = { coordinates: FENCE_COORDINATES, clockOffsetMs: 3_600_000 };

  beforeEach(async () => {
    await setDeviceState(phone.device, { coordinates: null });
    await launchCamera();
    fireEvent.press(await findHeader('Fence'));
    await pressControl('radio', /Kitchen/);
    await waitForPickerToClose();
  });

  it('stays active when the first reading comes at once from another site', async () => {
    await setDeviceState(phone.device, { coordinates: FENCE_COORDINATES });
    await screen.findByText('51.48431, -2.58792');

    expect(await findHeader('Kitchen')).toBeOnTheScreen();
  });

  it('is replaced when the first reading comes later from another site', async () => {
    await setDeviceState(phone.device, ONE_HOUR_LATER_AT_FENCE);

    expect(await findHeader('Auto: Fence')).toBeOnTheScreen();
  });

  it('gets a warning when that later reading is inaccurate', async () => {
    await setDeviceState(phone.device, { ...ONE_HOUR_LATER_AT_FENCE, accuracyM: 400 });

    expect(await screen.findByText("3.3 km from this job's site")).toBeOnTheScreen();
  });
});

describe("a camera that was opened for one job's folder", () => {
  beforeEach(async () => {
    await launchApp(phone);
    renderApp(phone.device);
    await pressButton(/You're on site/);
    await findHeader('Auto: Kitchen');
  });

  it('follows the user to the next site', async () => {
    await setDeviceState(phone.device, { coordinates: FENCE_COORDINATES });

    expect(await findHeader('Auto: Fence')).toBeOnTheScreen();
  });

  it('does not change to the last-used folder away from every site', async () => {
    await setDeviceState(phone.device, { coordinates: { lat: 50, lng: 0 } });

    expect(await findHeader('Kitchen')).toBeOnTheScreen();
  });
});

describe('the picker', () => {
  beforeEach(async () => {
    await launchCamera();
    fireEvent.press(await findHeader('Auto: Kitchen'));
  });

  it('lists the active job before more recent ones', async () => {
    const [firstRow] = await screen.findAllByRole('radio', { name: /Kitchen|Fence/ });

    expect(firstRow).toHaveTextContent(/^Kitchen/);
  });

  it('creates a subfolder, which the header shows with its job', async () => {
    await pressButton(/New subfolder/);
    fireEvent.changeText(await screen.findByLabelText('Folder name'), 'Sink');
    await pressButton('Create');
    await waitForPickerToClose();

    expect(await findHeader('Sink, Kitchen')).toBeOnTheScreen();
  });

  it("offers the searched text as a new job's name", async () => {
    fireEvent.changeText(await screen.findByLabelText('Search folders'), 'Mill Lane ');

    await pressButton('New job folder');

    expect(await screen.findByLabelText('Folder name')).toHaveDisplayValue('Mill Lane');
  });
});

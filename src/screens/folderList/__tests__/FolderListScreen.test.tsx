import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestDevice } from '../../../../dev/testing/createTestDevice';
import { renderApp } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/screenActions';
import { writeAppState } from '../../../database/appStateQueries';
import { createFolder } from '../../../services/library/editFolders';
import { startApp } from '../../../services/startApp';
import { renderLibrary } from '../../__tests__/renderLibrary';

it('marks a job whose photos wait to upload', async () => {
  await renderLibrary({ photos: [{ syncState: 'queued' }, { syncState: 'synced' }] });

  expect(await screen.findByLabelText('1 waiting to upload')).toBeOnTheScreen();
});

it('shows no pending dot before the first sign-in', async () => {
  await renderLibrary({ userId: null, photos: [{ syncState: 'queued' }] });

  await screen.findByText('job');

  expect(screen.queryByLabelText('1 waiting to upload')).toBeNull();
});

it('does not call an account empty before its first pull', async () => {
  await renderLibrary({ folders: [] });

  expect(await screen.findByText("Your jobs haven't loaded yet")).toBeOnTheScreen();
  expect(screen.queryByText('Create your first job folder')).toBeNull();
});

it('offers the first job after a pull that brings none', async () => {
  const { context } = await renderLibrary({ folders: [] });

  await act(() =>
    context.database.runTransaction((transaction) => writeAppState(transaction, 'syncCursor', '1')),
  );

  expect(await screen.findByText('Create your first job folder')).toBeOnTheScreen();
});

it('marks a shared job', async () => {
  await renderLibrary({ folders: [{ id: 'job', isShared: true, crewCount: 1 }] });

  expect(await screen.findByText('Shared')).toBeOnTheScreen();
});

it('does not ask for location permission, although a job has a site', async () => {
  const device = createTestDevice({ locationAccess: 'undetermined' });
  const site = { lat: 51, lng: -2, radiusM: 150 };
  await createFolder(await startApp(device.platform), { parentId: null, name: 'Roof', site });
  const getAccess = jest.spyOn(device.platform.location, 'getAccess');
  const requestAccess = jest.spyOn(device.platform.location, 'requestAccess');

  renderApp(device);
  await waitFor(() => expect(getAccess).toHaveBeenCalled());
  await screen.findByText('Roof');

  expect(requestAccess).not.toHaveBeenCalled();
});

it("updates a job's day when the app returns to the foreground a day later", async () => {
  const device = createTestDevice({ fixedTime: Date.parse('2026-03-10T17:00Z') });
  await createFolder(await startApp(device.platform), { parentId: null, name: 'Roof' });
  renderApp(device);
  await screen.findByText('0 photos · Today');

  act(() => device.state.setState({ isInForeground: false }));
  device.state.setState({ fixedTime: Date.parse('2026-03-11T08:00Z') });
  act(() => device.state.setState({ isInForeground: true }));

  expect(await screen.findByText('0 photos · Yesterday')).toBeOnTheScreen();
});

describe('the new folder sheet', () => {
  async function typeFolderName(name) {
    const library = await renderLibrary();
    await pressButton('New folder');
    fireEvent.changeText(await screen.findByLabelText('Folder name'), name);
    return library;
  }

  it('keeps a name that is too long, and says why it was refused', async () => {
    await typeFolderName('a'.repeat(81));

    await pressButton('Create');

    expect(await screen.findByRole('alert')).toHaveTextContent('Use 80 characters or fewer.');
    expect(screen.getByLabelText('Folder name')).toHaveDisplayValue('a'.repeat(81));
  });

  it('keeps the text when the user declines to discard it', async () => {
    await typeFolderName('Kitchen');

    await pressButton('Dismiss');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Folder name')).toHaveDisplayValue('Kitchen');
  });

  it('closes without a question when nothing was typed', async () => {
    await typeFolderName('');

    await pressButton('Cancel');

    expect(await screen.findByRole('heading', { name: 'Jobs' })).toBeOnTheScreen();
  });
});

it('returns from a search to the list as it was', async () => {
  await renderLibrary({ folders: [{ id: 'job' }, { id: 'loft', parentId: 'job' }] });
  await pressButton('Subfolders of job');
  fireEvent.changeText(screen.getByLabelText('Search jobs and notes'), 'roof');
  await screen.findByText('Nothing matches');

  await pressButton('Clear search');

  expect(await screen.findByText('loft')).toBeOnTheScreen();
});

it("offers the searched text as a new job's name", async () => {
  await renderLibrary();
  fireEvent.changeText(await screen.findByLabelText('Search jobs and notes'), 'Mill Lane');

  await pressButton('New folder');

  expect(await screen.findByLabelText('Folder name')).toHaveDisplayValue('Mill Lane');
});

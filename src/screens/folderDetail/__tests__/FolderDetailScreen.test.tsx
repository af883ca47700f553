import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../../dev/testing/screenActions';
import { deleteFolder } from '../../../services/library/deleteFolder';
import { renderLibrary } from '../../__tests__/renderLibrary';

const CREW_FOLDERS = [{ id: 'job', ownerId: 'dana', isShared: true, crewCount: 1 }];

async function openJob(options) {
  const library = await renderLibrary(options);
  fireEvent.press(await screen.findByText('job'));
  await screen.findByRole('heading', { name: 'job' });
  return library;
}

async function selectAllPhotos(photoCount) {
  await pressButton('Select photos');
  await screen.findAllByRole('checkbox');
  await pressButton('Select all');
  await screen.findByText(`${photoCount} selected`);
}

const findOption = (name) => screen.findByRole('radio', { name });

describe('"Cloud only" on a folder', () => {
  const CLOUD_ONLY_PHOTO = { syncState: 'cloudOnly', localPath: null };

  async function findCloudOption(otherPhoto) {
    await openJob({ photos: [{ syncState: 'synced' }, otherPhoto] });
    await pressButton('Folder options');
    await pressButton('Delete');
    return findOption(/Cloud only/);
  }

  it('says that sharing ends when every photo becomes local', async () => {
    expect(await findCloudOption({ syncState: 'local' })).toHaveTextContent(/links lose it/);
  });

  it('says that sharing continues when a cloud-only photo remains', async () => {
    expect(await findCloudOption(CLOUD_ONLY_PHOTO)).toHaveTextContent(/keeps its crew and links/);
  });
});

it("labels a tile with the photo's tag, uploader and sync state", async () => {
  await openJob({ photos: [{ tag: 'after', uploaderName: 'Dana Moss', syncState: 'cloudOnly' }] });

  const tile = await screen.findByLabelText(
    'After photo, 10 Mar 2026, 09:00, by Dana Moss, cloud only',
  );

  expect(tile).toHaveTextContent('ADM');
});

it('disables Export for an empty folder', async () => {
  await openJob();

  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
});

it('says so when the open folder is deleted elsewhere', async () => {
  const { context } = await openJob();

  await act(() => deleteFolder(context, { folderId: 'job', scope: 'both', confirmedPhotoIds: [] }));

  expect(await screen.findByText('This folder is no longer here')).toBeOnTheScreen();
});

it('says so when the folder is deleted while Export is open', async () => {
  const { context } = await openJob({ photos: [{ id: 'photo' }] });
  await pressButton('Export');
  await screen.findByLabelText('Report title');

  await act(() =>
    deleteFolder(context, { folderId: 'job', scope: 'both', confirmedPhotoIds: ['photo'] }),
  );

  expect(await screen.findByText('This folder is no longer here')).toBeOnTheScreen();
});

it('leaves the photos that a filter hides out of the selection', async () => {
  await openJob({ photos: [{ tag: 'before' }, { tag: 'after' }] });
  await selectAllPhotos(2);

  fireEvent.press(await findOption('After 1'));

  expect(await screen.findByText('1 selected')).toBeOnTheScreen();
});

it('selects the photos of pages that are not loaded', async () => {
  await openJob({ photos: Array.from({ length: 300 }, () => ({})) });

  await selectAllPhotos(300);

  expect(screen.getByText('Deselect all')).toBeOnTheScreen();
});

describe('the delete sheet', () => {
  async function openDeleteSheet(photos) {
    const library = await openJob({ photos });
    await selectAllPhotos(photos.length);
    await pressButton('Delete');
    return library;
  }

  it('says why a photo that was never uploaded cannot leave the device only', async () => {
    await openDeleteSheet([{ syncState: 'queued' }]);

    const option = await findOption(/This device only/);

    expect(option).toBeDisabled();
    expect(option).toHaveTextContent(/This phone has the only copy/);
  });

  it('counts the photos of a mixed selection that an option applies to', async () => {
    await openDeleteSheet([{ syncState: 'synced' }, { syncState: 'queued' }]);

    expect(await findOption(/This device only/)).toHaveTextContent(/Frees 3.2 MB.*1 of 2/);
  });

  it('leaves the rest of a mixed selection as it is', async () => {
    const { findPhoto } = await openDeleteSheet([
      { syncState: 'synced' },
      { id: 'waiting', syncState: 'queued' },
    ]);

    await pressButton('Delete from device');

    await screen.findByText('Photo deleted from this device');
    expect(await findPhoto('waiting')).toMatchObject({ localPath: 'photos/waiting.jpg' });
  });
});

describe('crew', () => {
  it("see the team but not the owner's actions", async () => {
    await openJob({ folders: CREW_FOLDERS });

    expect(screen.getByRole('button', { name: /Team/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Export|Share link|Invite|Site)$/ })).toBeNull();
  });

  it('are told why they cannot rename the shared folder', async () => {
    await openJob({ folders: CREW_FOLDERS });

    await pressButton('Folder options');

    const option = await screen.findByRole('button', { name: /Rename/ });
    expect(option).toBeDisabled();
    expect(option).toHaveTextContent(/Only the folder's owner/);
  });

  it('can delete the shared folder from their device only', async () => {
    await openJob({ folders: CREW_FOLDERS, photos: [{ syncState: 'synced' }] });

    await pressButton('Folder options');
    await pressButton('Delete');

    expect(await findOption(/This device only/)).toBeChecked();
    expect(await findOption(/Cloud only/)).toBeDisabled();
    expect(await findOption(/Both/)).toBeDisabled();
  });
});

it('marks only the tile of a photo that has a note', async () => {
  await openJob({ photos: [{ note: 'Cracked tile' }, { note: '' }] });

  expect(await screen.findAllByLabelText(/has a note$/)).toHaveLength(1);
});

describe('"Select day"', () => {
  // Both times are on 11 March in UTC. The first day has more photos than one page of the grid.
  const firstDayPhoto = { takenAt: Date.parse('2026-03-11T09:00-07:00'), utcOffsetMinutes: -420 };
  const otherDayPhoto = { takenAt: Date.parse('2026-03-10T23:30-07:00'), utcOffsetMinutes: -420 };

  beforeEach(async () => {
    await openJob({ photos: [...Array(130).fill(firstDayPhoto), otherDayPhoto] });
  });

  it('selects every photo of that day', async () => {
    await pressButton('Select photos');

    await pressButton(/^Select day/);

    expect(await screen.findByText('130 selected')).toBeOnTheScreen();
  });

  it("leaves the other days' photos selected when it deselects", async () => {
    await selectAllPhotos(131);

    await pressButton(/^Deselect day/);

    expect(await screen.findByText('1 selected')).toBeOnTheScreen();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderLibrary } from '../../__tests__/renderLibrary';

it('marks a job whose photos wait to upload', async () => {
  await renderLibrary({ photos: [{ syncState: 'queued' }, { syncState: 'synced' }] });

  expect(await screen.findByLabelText('1 waiting to upload')).toBeOnTheScreen();
});

it('shows no pending dot before the first sign-in', async () => {
  await renderLibrary({ userId: null, photos: [{ syncState: 'queued' }] });

  await screen.findByText('job');

  expect(screen.queryByLabelText('1 waiting to upload')).toBeNull();
});

it('marks a shared job', async () => {
  await renderLibrary({ folders: [{ id: 'job', isShared: true, crewCount: 1 }] });

  expect(await screen.findByText('Shared')).toBeOnTheScreen();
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

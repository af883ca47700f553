import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { pressButton } from '../../dev/testing/screenActions';
import { FOLDER_PARAMS, layOutViews, openScreen, VIEWER_PARAMS } from './openScreen';

async function pressBackButton() {
  // A sheet registers its listener on its first layout.
  await layOutViews();
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

it('ends a selection and stays in the folder', async () => {
  await openScreen('FolderDetail', FOLDER_PARAMS);
  await pressButton('Select photos');

  await pressBackButton();

  expect(await screen.findByRole('button', { name: 'Select photos' })).toBeOnTheScreen();
});

it('closes a sheet and stays on its screen', async () => {
  await openScreen('FolderDetail', FOLDER_PARAMS);
  await pressButton('Folder options');
  await screen.findByText('Rename');

  await pressBackButton();

  await waitFor(() => expect(screen.queryByText('Rename')).toBeNull());
  expect(screen.getByRole('button', { name: 'Folder options' })).toBeOnTheScreen();
});

it('asks before it discards a typed note', async () => {
  await openScreen('PhotoViewer', VIEWER_PARAMS);
  await pressButton('Add a note');
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Cracked tile');

  await pressBackButton();

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

it('asks before it leaves an edited form', async () => {
  await openScreen('BusinessDetails');
  fireEvent.changeText(await screen.findByLabelText('Business name'), 'Sam Plumbing');

  await pressBackButton();

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});

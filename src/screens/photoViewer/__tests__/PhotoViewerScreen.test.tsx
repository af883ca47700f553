import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildFolder, buildPhoto } from '../../../../dev/testing/builders';
import { renderApp } from '../../../../dev/testing/renderApp';
import { createTestPhone } from '../../../../dev/testing/testPhone';
import { SizedArea } from '../../../components/photo/SizedArea';
import { ServicesProvider } from '../../../components/ServicesProvider';
import { writeAppState } from '../../../database/appStateQueries';
import { insertFolder } from '../../../database/folderQueries';
import { deletePhotoRows, insertPhotos } from '../../../database/photoQueries';
import { PhotoPage } from '../PhotoPage';

const USER = { id: 'sam', email: 'sam@example.com', displayName: 'Sam', createdAt: 0 };
const PHOTO_NAME = /^(Before|After|Untagged) photo,/;

async function pressButton(name) {
  const [button] = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

function performAction(element, actionName) {
  return act(async () =>
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}

/** Jest has no layout pass. */
function layOutPhotoAreas() {
  for (const area of screen.UNSAFE_getAllByType(SizedArea)) {
    fireEvent(area.children[0], 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
  }
}

/** Opens the newest photo of a folder in which the user is crew. */
async function openViewer(photos) {
  const { device, context } = await createTestPhone();
  const folder = buildFolder({ ownerId: 'dana', isShared: true });
  await context.database.runTransaction(async (transaction) => {
    await writeAppState(transaction, 'account', { serverUrl: 'http://127.0.0.1', user: USER });
    await insertFolder(transaction, folder);
    await insertPhotos(
      transaction,
      photos.map((photo) => buildPhoto({ folderId: folder.id, ...photo })),
    );
  });
  device.state.setState({ connectionType: 'offline' });
  renderApp(device);
  await pressButton(/Kitchen Refit/);
  await pressButton(PHOTO_NAME);
  await screen.findByText('Taken');
  layOutPhotoAreas();
}

it('mounts only the neighbours of the current photo in a folder of 2,000', async () => {
  await openViewer(Array.from({ length: 2000 }, (_, takenAt) => ({ takenAt })));

  await pressButton('Next photo');

  expect(await screen.findByText('2 of 2,000')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(PhotoPage)).toHaveLength(3);
});

it('announces that sync has removed the photo on screen', async () => {
  await openViewer([{ id: 'shown', takenAt: 2 }, { takenAt: 1 }]);
  const { database } = screen.UNSAFE_getByType(ServicesProvider).props.context;

  await act(() =>
    database.runTransaction((transaction) => deletePhotoRows(transaction, ['shown'])),
  );

  expect(await screen.findByText('That photo is no longer in this folder.')).toBeOnTheScreen();
});

it("tells crew why another person's photo cannot be moved", async () => {
  await openViewer([{ uploaderId: 'dana', syncState: 'synced' }]);

  await pressButton('Move');

  expect(
    await screen.findByText('You can only move or delete photos that you took.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Already here')).toBeNull();
});

it('asks a signed-out user to sign in for a cloud-only photo', async () => {
  await openViewer([{ syncState: 'cloudOnly', localPath: null }]);

  expect(await screen.findByText(/^Sign in from Settings/)).toBeOnTheScreen();
});

it('says when the original cannot be opened', async () => {
  await openViewer([{ localPath: 'photos/missing.jpg' }]);

  expect(await screen.findByText("Can't open the full photo")).toBeOnTheScreen();
});

it("moves Compare's divider with a screen reader's adjust gesture", async () => {
  await openViewer([
    { id: 'before', tag: 'before' },
    { tag: 'after', pairedPhotoId: 'before' },
  ]);
  await pressButton('Compare');
  await screen.findByText('Send as one picture');
  layOutPhotoAreas();

  await performAction(screen.getByRole('slider'), 'increment');

  expect(await screen.findByRole('slider', { value: { now: 60 } })).toBeOnTheScreen();
});

it('refuses a 51st markup shape', async () => {
  await openViewer([{ markup: Array(50).fill({ color: 'red', path: 'M 0 0 L 9 9' }) }]);
  await pressButton('Mark up');
  await screen.findByText('Clear all');
  layOutPhotoAreas();
  const canvas = screen.getByRole('img', { name: /^Photo with/ });

  await performAction(canvas, 'activate');

  expect(await screen.findByText(/^A photo holds up to 50 marks/)).toBeOnTheScreen();
  expect(canvas).toHaveAccessibleName('Photo with 50 marks');
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../../dev/testing/screenActions';
import { deleteOriginalFile } from '../../../../dev/testing/testPhone';
import { SizedArea } from '../../../components/photo/SizedArea';
import { deletePhotoRows } from '../../../database/photoQueries';
import { renderLibrary } from '../../__tests__/renderLibrary';
import { PhotoPage } from '../PhotoPage';

const PHOTO_NAME = /^(Before|After|Untagged) photo,/;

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

async function openNewestPhoto() {
  fireEvent.press(await screen.findByText('job'));
  fireEvent.press((await screen.findAllByLabelText(PHOTO_NAME))[0]);
  await screen.findByText('Taken');
  layOutPhotoAreas();
}

/** The user is crew in the photos' folder. */
async function openViewer(photos) {
  const { context } = await renderLibrary({
    folders: [{ id: 'job', ownerId: 'dana', isShared: true }],
    photos,
  });
  await openNewestPhoto();
  return context;
}

function deleteRowElsewhere({ database }, photoId) {
  return act(() =>
    database.runTransaction((transaction) => deletePhotoRows(transaction, [photoId])),
  );
}

it('mounts only the neighbours of the current photo in a folder of 2,000', async () => {
  await openViewer(Array.from({ length: 2000 }, (_, takenAt) => ({ takenAt })));

  await pressButton('Next photo');

  expect(await screen.findByText('2 of 2,000')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(PhotoPage)).toHaveLength(3);
});

it('announces that sync has removed the photo on screen', async () => {
  const context = await openViewer([{ id: 'shown', takenAt: 2 }, { takenAt: 1 }]);

  await deleteRowElsewhere(context, 'shown');

  expect(await screen.findByText('That photo is no longer in this folder.')).toBeOnTheScreen();
});

it('announces that removal also after the user cancelled a delete', async () => {
  const context = await openViewer([{ id: 'shown', takenAt: 2 }, { takenAt: 1 }]);
  await pressButton('Delete');
  await pressButton('Cancel');

  await deleteRowElsewhere(context, 'shown');

  expect(await screen.findByText('That photo is no longer in this folder.')).toBeOnTheScreen();
});

it("does not announce the user's own delete as a removal", async () => {
  const context = await openViewer([{ takenAt: 2, syncState: 'queued' }, { takenAt: 1 }]);
  const showToast = jest.spyOn(context.toastStore, 'showToast');
  await pressButton('Delete');

  await pressButton('Delete for good');

  await screen.findByText('1 of 1');
  expect(showToast).not.toHaveBeenCalledWith(expect.anything(), 'warning');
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
  await renderLibrary({ userId: null, photos: [{ syncState: 'cloudOnly', localPath: null }] });

  await openNewestPhoto();

  expect(await screen.findByText(/^Sign in from Settings/)).toBeOnTheScreen();
});

it('says when the original cannot be opened', async () => {
  const library = await renderLibrary({ photos: [{ id: 'photo' }] });
  await deleteOriginalFile(library, await library.findPhoto('photo'));

  await openNewestPhoto();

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

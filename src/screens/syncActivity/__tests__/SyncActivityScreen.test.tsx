import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { RefreshControl } from 'react-native';

import { buildPhoto } from '../../../../dev/testing/builders';
import * as listRow from '../../../components/ListRow';
import { updateJobs } from '../../../database/syncJobQueries';
import { recordNewPhotos } from '../../../services/library/photoChanges';
import { renderLibrary } from '../../__tests__/renderLibrary';

async function openSyncTab(uploadCount, state) {
  const { context, listJobs } = await renderLibrary();
  const photos = range(uploadCount).map(() => buildPhoto({ folderId: 'job', bytes: 4_000_000 }));
  await act(async () => {
    await context.database.runTransaction((transaction) => recordNewPhotos(transaction, photos));
    const jobs = (await listJobs()).filter(({ kind }) => kind === 'upload');
    await context.database.runTransaction((transaction) =>
      updateJobs(transaction, jobs, { state }),
    );
  });
  fireEvent.press(await screen.findByRole('tab', { name: 'Sync' }));
  await screen.findByText('In progress');
  return { context, photos };
}

function getActivityList() {
  return screen.UNSAFE_getAllByType(FlashList.type).at(-1);
}

function countLoadedJobs() {
  return getActivityList().props.data.filter(({ type }) => type === 'job').length;
}

it('counts the photos that are not backed up after a sign-out', async () => {
  const { context } = await renderLibrary({ photos: [{ syncState: 'queued' }] });
  fireEvent.press(await screen.findByRole('tab', { name: 'Sync' }));

  act(() => context.sessionStore.setState({ sessionToken: null }));

  expect(await screen.findByText(/^1 photo isn't backed up/)).toBeOnTheScreen();
});

it('shows upload progress without rendering any row again', async () => {
  const renderRow = jest.spyOn(listRow, 'ListRow');
  const { context, photos } = await openSyncTab(2, 'running');
  expect(renderRow).toHaveBeenCalled();
  renderRow.mockClear();

  act(() => context.transferStore.setState({ [photos[0].id]: 0.25 }));

  expect(screen.getByText('1 MB of 4 MB')).toBeOnTheScreen();
  expect(renderRow).not.toHaveBeenCalled();
});

it('loads the next page at the end of the list', async () => {
  await openSyncTab(60, 'queued');
  expect(countLoadedJobs()).toBe(50);

  fireEvent(getActivityList(), 'endReached');

  await waitFor(() => expect(countLoadedJobs()).toBe(60));
});

it('answers pull-to-refresh with "Needs connection" while offline', async () => {
  await openSyncTab(1, 'queued');

  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

  expect(await screen.findByRole('alert')).toHaveTextContent('Needs connection');
});

import { createTestLibrary } from '../../../library/__tests__/testLibrary';
import { getStorageTotals } from '../storage';

it('counts pending and local photos as not backed up', async () => {
  const photos = ['local', 'queued', 'failed', 'synced'].map((syncState) => ({ syncState }));
  const { context } = await createTestLibrary({ photos });

  expect((await getStorageTotals(context)).notBackedUp.photoCount).toBe(3);
});

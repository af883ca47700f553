import { getStorageBreakdown } from '../storageBreakdown';

it('splits the bytes on the phone into backed up and not backed up', () => {
  const breakdown = getStorageBreakdown({
    onDevice: { photoCount: 10, bytes: 1000 },
    notBackedUp: { photoCount: 3, bytes: 300 },
    cloudOnly: { photoCount: 5, bytes: 500 },
  });

  expect(breakdown).toEqual({ backedUp: 700, notBackedUp: 300, cloudOnly: 500 });
});

import { getStorageBreakdown } from '../storageBreakdown';

it('counts neither pending nor local photos as backed up', () => {
  const breakdown = getStorageBreakdown({
    onDevice: { photoCount: 10, bytes: 1000 },
    pendingUpload: { photoCount: 2, bytes: 200 },
    local: { photoCount: 1, bytes: 100 },
    cloudOnly: { photoCount: 5, bytes: 500 },
  });

  expect(breakdown).toEqual({ backedUp: 700, notBackedUp: 300, cloudOnly: 500 });
});

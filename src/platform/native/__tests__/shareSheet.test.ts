import { AppState } from 'react-native';
import Share from 'react-native-share';

import { shareSheet } from '../shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

async function getShareOptions(paths) {
  await shareSheet.shareFiles(paths, 'image/jpeg');
  return Share.open.mock.lastCall[0];
}

it('excludes the iOS action that saves to the gallery', async () => {
  const options = await getShareOptions(['/cache/a.jpg']);

  expect(options.excludedActivityTypes).toEqual(['com.apple.UIKit.activity.SaveToCameraRoll']);
});

it('does not treat a cancellation as a failure', async () => {
  const options = await getShareOptions(['/cache/a.jpg']);

  expect(options.failOnCancel).toBe(false);
});

it('resolves on the return to the foreground when the library reports no result', async () => {
  Share.open.mockReturnValueOnce(new Promise(() => undefined));
  const sharing = shareSheet.shareText('https://example.com/s/link');
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('background');
  emitAppState('active');

  await expect(sharing).resolves.toBeUndefined();
});

it("rejects with the library's error", async () => {
  Share.open.mockRejectedValueOnce(new Error('No activity'));

  await expect(shareSheet.shareText('https://example.com/s/link')).rejects.toThrow('No activity');
});

it('passes one file as url', async () => {
  const options = await getShareOptions(['/cache/a.jpg']);

  expect(options.url).toBe('file:///cache/a.jpg');
  expect(options).not.toHaveProperty('urls');
});

it('passes several files as urls', async () => {
  const options = await getShareOptions(['/cache/a.jpg', '/cache/b.jpg']);

  expect(options.urls).toEqual(['file:///cache/a.jpg', 'file:///cache/b.jpg']);
});

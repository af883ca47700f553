import { waitFor } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../dev/testing/screenActions';
import * as preparePhotosModule from '../services/send/preparePhotos';
import { FOLDER_PARAMS, openScreen, VIEWER_PARAMS } from './openScreen';

let closeShareSheet;

// A pending mutation keeps a timer running, which would keep Jest from exiting.
afterEach(() => closeShareSheet());

function holdShareSheet({ platform }) {
  return jest
    .spyOn(platform.shareSheet, 'shareFiles')
    .mockReturnValue(new Promise((resolve) => (closeShareSheet = resolve)));
}

it('ignores Send while its share sheet is opening', async () => {
  const preparePhotos = jest.spyOn(preparePhotosModule, 'preparePhotos').mockResolvedValue([]);
  const shareFiles = holdShareSheet(await openScreen('PhotoViewer', VIEWER_PARAMS));
  await pressButton('Send');
  await waitFor(() => expect(shareFiles).toHaveBeenCalled());

  await pressButton('Send');

  expect(preparePhotos).toHaveBeenCalledTimes(1);
});

it("ignores Share again while the export's own share sheet is opening", async () => {
  const shareFiles = holdShareSheet(await openScreen('Export', FOLDER_PARAMS));
  await pressControl('radio', 'ZIP of originals');
  await pressButton('Create ZIP');

  await pressButton('Share again');

  expect(shareFiles).toHaveBeenCalledTimes(1);
});

import { waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../../dev/testing/screenActions';
import { FOLDER_PARAMS, openScreen } from '../../../__tests__/openScreen';

it('holds a wake lock until the export ends', async () => {
  const { platform } = await openScreen('Export', FOLDER_PARAMS);
  const releaseWakeLock = jest.fn();
  jest.spyOn(platform.wakeLock, 'acquire').mockReturnValue(releaseWakeLock);
  jest.spyOn(platform.files, 'getFreeBytes').mockReturnValue(new Promise(() => undefined));
  await pressButton('Create PDF');
  await waitFor(() => expect(platform.wakeLock.acquire).toHaveBeenCalledTimes(1));
  expect(releaseWakeLock).not.toHaveBeenCalled();

  await pressButton('Cancel');

  await waitFor(() => expect(releaseWakeLock).toHaveBeenCalledTimes(1));
});

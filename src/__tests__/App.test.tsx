import { fireEvent, screen } from '@testing-library/react-native';

import { captureTestPhoto } from '../../dev/testing/captureTestPhoto';
import { createTestDevice } from '../../dev/testing/createTestDevice';
import { renderApp } from '../../dev/testing/renderApp';
import { startApp } from '../services/startApp';

it('starts on a retry after the database failed to open', async () => {
  const device = createTestDevice();
  jest
    .spyOn(device.platform.sqlConnection, 'execute')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));
  renderApp(device);
  await screen.findByText("Jobroll couldn't start");

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Create your first job folder')).toBeOnTheScreen();
});

it('returns to the jobs on a retry after a component threw', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const device = createTestDevice();
  await captureTestPhoto(device, await startApp(device.platform));
  const imageView = jest.spyOn(device.platform, 'ImageView').mockImplementation(() => {
    throw new Error('ImageView failed');
  });
  renderApp(device);
  await screen.findByText('Something went wrong');
  imageView.mockRestore();
  consoleError.mockRestore();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Unsorted')).toBeOnTheScreen();
});

it('opens a sign-in link that launches the UI after the services have started', async () => {
  const device = createTestDevice();
  await startApp(device.platform);
  jest.spyOn(device.platform.links, 'getInitialUrl').mockResolvedValue('jobroll://sign-in?token=a');

  renderApp(device);

  expect(await screen.findByText('E-mail me a sign-in link')).toBeOnTheScreen();
});

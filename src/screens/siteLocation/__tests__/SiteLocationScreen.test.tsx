import { act, fireEvent, screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import { renderApp } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/screenActions';
import { createTestPhone, launchApp, listFolders } from '../../../../dev/testing/testPhone';
import { createFolder } from '../../../services/library/editFolders';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
  await launchApp(phone);
});

/** Resolves to the coordinates field. */
async function openSiteLocation(site = null) {
  await createFolder(phone.context, { parentId: null, name: 'Kitchen', site });
  renderApp(phone.device);
  fireEvent.press(await screen.findByText('Kitchen'));
  await pressButton('Site');
  return screen.findByLabelText('Or type or paste coordinates');
}

it('shows the parsed result of pasted coordinates', async () => {
  fireEvent.changeText(await openSiteLocation(), '47,3769123, 8,5417456');

  expect(screen.getByText('Latitude 47.37691, longitude 8.54175')).toBeOnTheScreen();
});

it('saves the coordinates and the radius', async () => {
  fireEvent.changeText(await openSiteLocation(), '0, -0.31789');
  fireEvent(screen.getByLabelText('Radius'), 'valueChange', 300);

  await pressButton('Save site');

  await screen.findByText('Site saved');
  expect(await listFolders(phone)).toMatchObject([
    { siteLat: 0, siteLng: -0.31789, siteRadiusM: 300 },
  ]);
});

it.each([
  ['95, 10', /^The latitude must be/],
  ['14 Alder Road', /^Enter a latitude and a longitude/],
])('refuses to save %j and says why', async (text, expectedMessage) => {
  fireEvent.changeText(await openSiteLocation(), text);

  await pressButton('Save site');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('waits for an accurate current position', async () => {
  phone.device.state.setState({ accuracyM: 400 });
  const field = await openSiteLocation();
  await pressButton('Use my current position');
  await screen.findByText(/only accurate to 400 m/);

  await act(async () =>
    phone.device.state.setState({ accuracyM: 8, coordinates: { lat: 1, lng: 2 } }),
  );

  expect(field).toHaveDisplayValue('1.00000, 2.00000');
});

it("takes the coordinates chosen on the platform's map", async () => {
  phone.device.platform.SiteMap = ({ onSelectCoordinates }) => (
    <Button title="Map" onPress={() => onSelectCoordinates({ lat: 3, lng: 4 })} />
  );
  const field = await openSiteLocation({ lat: 1, lng: 2, radiusM: 150 });

  await pressButton('Map');

  expect(field).toHaveDisplayValue('3.00000, 4.00000');
});

it('removes the site after a confirmation', async () => {
  await openSiteLocation({ lat: 1, lng: 2, radiusM: 150 });

  await pressButton('Remove site');
  await screen.findByText('Remove this site?');
  await pressButton('Remove site');

  await screen.findByText('Site removed');
  expect(await listFolders(phone)).toMatchObject([{ siteLat: null, siteLng: null }]);
});

it('asks before it discards typed coordinates', async () => {
  fireEvent.changeText(await openSiteLocation(), '1, 2');

  await pressButton('Back');

  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});

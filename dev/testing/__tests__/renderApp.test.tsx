import { screen } from '@testing-library/react-native';

import { createTestDevice } from '../createTestDevice';
import { renderApp } from '../renderApp';

it('starts the app on a test device', async () => {
  renderApp(createTestDevice());

  expect(await screen.findByRole('tab', { name: 'Jobs' })).toBeSelected();
});

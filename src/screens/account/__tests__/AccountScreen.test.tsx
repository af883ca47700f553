import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../../dev/testing/screenActions';
import { openScreen } from '../../../__tests__/openScreen';

/** Every request gets `status`. */
async function openOnlineAccountScreen(status) {
  const context = await openScreen('Account');
  const httpAdapter = jest.fn().mockResolvedValue({ status });
  context.platform.network.httpAdapter = httpAdapter;
  await act(async () => context.connectionStore.setConnectionType('wifi'));
  return httpAdapter;
}

describe('"Sign out other phones"', () => {
  it('is disabled with "Needs connection" while offline', async () => {
    await openScreen('Account');

    const row = await screen.findByRole('button', { name: /^Sign out other phones/ });

    expect(row).toBeDisabled();
    expect(row).toHaveTextContent(/Needs connection/);
  });

  it('sends nothing when the confirmation is cancelled', async () => {
    const httpAdapter = await openOnlineAccountScreen(204);

    await pressButton(/^Sign out other phones/);
    await pressButton('Cancel');

    expect(httpAdapter).not.toHaveBeenCalledWith(expect.objectContaining({ method: 'delete' }));
  });

  it('reports success and closes the confirmation', async () => {
    await openOnlineAccountScreen(204);

    await pressButton(/^Sign out other phones/);
    await pressButton('Sign them out');

    expect(await screen.findByRole('alert')).toHaveTextContent('Only this phone is signed in');
    expect(screen.queryByText('Sign out other phones?')).toBeNull();
  });

  it('keeps the confirmation open after a server error', async () => {
    await openOnlineAccountScreen(503);

    await pressButton(/^Sign out other phones/);
    await pressButton('Sign them out');

    expect(await screen.findByRole('alert')).toHaveTextContent(/server/);
    expect(screen.getByText('Sign out other phones?')).toBeOnTheScreen();
  });
});

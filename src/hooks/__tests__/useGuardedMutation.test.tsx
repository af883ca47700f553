import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../../theme/metrics';
import { useGuardedMutation } from '../useGuardedMutation';

beforeEach(() => jest.useFakeTimers());

afterEach(() => jest.useRealTimers());

async function mutateTwice(mutationFn, intervalMs) {
  const client = new QueryClient();
  const { result } = renderHook(() => useGuardedMutation({ mutationFn, gcTime: Infinity }), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    ),
  });
  await act(async () => {
    result.current.mutate();
    await jest.advanceTimersByTimeAsync(intervalMs);
    result.current.mutate();
    await jest.advanceTimersByTimeAsync(0);
  });
}

it('ignores a call while the previous one is running', async () => {
  const mutationFn = jest.fn(() => new Promise(() => undefined));

  await mutateTwice(mutationFn, 2 * DOUBLE_TAP_INTERVAL_MS);

  expect(mutationFn).toHaveBeenCalledTimes(1);
});

it('ignores the second half of a double tap after a fast success', async () => {
  const mutationFn = jest.fn().mockResolvedValue(undefined);

  await mutateTwice(mutationFn, DOUBLE_TAP_INTERVAL_MS - 1);

  expect(mutationFn).toHaveBeenCalledTimes(1);
});

it('runs again after the double-tap interval', async () => {
  const mutationFn = jest.fn().mockResolvedValue(undefined);

  await mutateTwice(mutationFn, DOUBLE_TAP_INTERVAL_MS);

  expect(mutationFn).toHaveBeenCalledTimes(2);
});

it('runs again at once after a failure', async () => {
  const mutationFn = jest.fn().mockRejectedValue(new Error('Request failed'));

  await mutateTwice(mutationFn, 1);

  expect(mutationFn).toHaveBeenCalledTimes(2);
});

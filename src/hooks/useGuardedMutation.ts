import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useRef } from 'react';

import { DOUBLE_TAP_INTERVAL_MS } from '../theme/metrics';

/**
 * A mutation that a double tap runs once. `mutate` is ignored while a call is running, and within
 * `DOUBLE_TAP_INTERVAL_MS` of the start of a successful one.
 */
export function useGuardedMutation<Data, Variables = void>(
  options: UseMutationOptions<Data, Error, Variables>,
): UseMutationResult<Data, Error, Variables> {
  const mutation = useMutation(options);
  // `isPending` changes one task after `mutate`, which is too late for a tap that is already queued.
  const unlockTime = useRef(0);

  return {
    ...mutation,
    mutate(...parameters) {
      const startTime = performance.now();
      if (startTime < unlockTime.current) {
        return;
      }
      unlockTime.current = Infinity;
      mutation.mutateAsync(...parameters).then(
        () => (unlockTime.current = startTime + DOUBLE_TAP_INTERVAL_MS),
        // The mutation cache has reported the error.
        () => (unlockTime.current = 0),
      );
    },
  };
}

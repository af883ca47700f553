import { runSequence } from '../runSequence';

// Together they detect each change in docs/testing/sync-model.md. A new weight changes their steps.
const SEEDS = [4, 6, 12, 14, 18, 22];
const TIMEOUT_MS = 120_000;

it.each(SEEDS)(
  'loses no photo, leaks none and converges with seed %i',
  (seed) => expect(runSequence(seed)).resolves.toBeUndefined(),
  TIMEOUT_MS,
);

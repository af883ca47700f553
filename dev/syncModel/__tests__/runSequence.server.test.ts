import { runSequence } from '../runSequence';

const SEEDS = [1, 2, 3, 4, 5, 6];
const TIMEOUT_MS = 120_000;

it.each(SEEDS)(
  'loses no photo, leaks none and converges with seed %i',
  (seed) => expect(runSequence(seed)).resolves.toBeUndefined(),
  TIMEOUT_MS,
);

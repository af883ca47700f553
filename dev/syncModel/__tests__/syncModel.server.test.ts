import { range } from 'es-toolkit';
import { assert, asyncProperty } from 'fast-check';

import { runSequence } from '../runSequence';
import { stepsArbitrary } from '../steps';

const DEFAULT_SEED_RANGE = '1-12';
const TIMEOUT_MS = 180_000;

const [firstSeed, lastSeed = firstSeed] = (process.env.JOBROLL_MODEL_SEEDS ?? DEFAULT_SEED_RANGE)
  .split('-')
  .map(Number);

it.each(range(firstSeed, lastSeed + 1))(
  'loses no photo, leaks none and converges with seed %i',
  // The engines run freely between the steps, so shrinking could not rely on a failure repeating.
  (seed) =>
    assert(asyncProperty(stepsArbitrary, runSequence), {
      seed,
      numRuns: 1,
      unbiased: true,
      endOnFailure: true,
    }),
  TIMEOUT_MS,
);

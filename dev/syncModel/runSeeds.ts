import { range, withTimeout } from 'es-toolkit';

import { runningDevices } from '../testing/runningDevices';
import { spawnTestServer } from '../testing/spawnTestServer';
import { runSequence } from './runSequence';

// One sequence spends about half its time waiting for the server.
const CONCURRENT_SEQUENCE_COUNT = 3;
const SEQUENCE_TIMEOUT_MS = 180_000;

async function runNextSeeds(seeds: IterableIterator<number>): Promise<void> {
  for (const seed of seeds) {
    try {
      await withTimeout(() => runSequence(seed), SEQUENCE_TIMEOUT_MS);
      console.log(`seed=${seed} passed`);
    } catch (error) {
      process.exitCode = 1;
      console.log(`seed=${seed} FAILED`, (error instanceof Error && error.cause) || error);
    }
    runningDevices.length = 0;
  }
}

async function runSeeds(firstSeed = 1, lastSeed = firstSeed): Promise<void> {
  const seeds = range(firstSeed, lastSeed + 1).values();
  const server = await spawnTestServer();
  process.env.JOBROLL_TEST_SERVER_URL = server.url;
  await Promise.all(range(CONCURRENT_SEQUENCE_COUNT).map(() => runNextSeeds(seeds)));
  await server.stop();
}

void runSeeds(...process.argv.slice(2).map(Number));

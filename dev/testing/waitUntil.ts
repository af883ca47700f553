import { delay } from 'es-toolkit';

const POLL_INTERVAL_MS = 20;
const MAX_POLL_COUNT = 1500;

/** Repeats `assertion` until it passes. Rejects with its last error. */
export async function waitUntil(assertion: () => unknown): Promise<void> {
  for (let pollCount = 1; ; pollCount += 1) {
    try {
      await assertion();
      return;
    } catch (error) {
      if (pollCount === MAX_POLL_COUNT) {
        throw error;
      }
      await delay(POLL_INTERVAL_MS);
    }
  }
}

import { retry } from 'es-toolkit';

const POLL_INTERVAL_MS = 20;
const MAX_RETRY_COUNT = 1500;

/** Repeats `assertion` until it passes, and resolves to its result. Rejects with its last error. */
export function waitUntil<Result>(assertion: () => Result | Promise<Result>): Promise<Result> {
  return retry(async () => assertion(), { delay: POLL_INTERVAL_MS, retries: MAX_RETRY_COUNT });
}

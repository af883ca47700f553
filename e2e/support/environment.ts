import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export const PREVIEW_URL = `http://127.0.0.1:${process.env.JOBROLL_PREVIEW_PORT ?? 5174}`;
export const SERVER_URL = `http://127.0.0.1:${process.env.JOBROLL_SERVER_PORT ?? 8001}`;

/** Returns undefined, which selects Playwright's own download, when none is installed. */
export function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  );
  return process.env.JOBROLL_CHROMIUM_PATH ?? candidatePaths.find(existsSync);
}

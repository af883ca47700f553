import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MAX_OUTPUT_BYTES = 64_000_000;

/** Runs `command` on a temporary copy of `bytes`. Throws unless its exit status is 0. */
export function runFileTool(
  bytes: Uint8Array,
  command: string,
  getArguments: (filePath: string) => string[],
): Buffer {
  const directory = mkdtempSync(path.join(tmpdir(), 'jobroll-test-'));
  try {
    const filePath = path.join(directory, 'input');
    writeFileSync(filePath, bytes);
    return execFileSync(command, getArguments(filePath), {
      env: { ...process.env, LC_ALL: 'C.UTF-8' },
      maxBuffer: MAX_OUTPUT_BYTES,
    });
  } finally {
    rmSync(directory, { recursive: true });
  }
}
